import { open } from "node:fs/promises";
import { fold, shorten } from "@osr/domain/text";
import { IMPORT_LIMITS } from "@osr/domain/transfer";
import { Refusal } from "../../refusal.js";
import { withArchive } from "./archive.js";
import { csvReadings } from "./csv.js";
import { readDate } from "./dates.js";
import { askFor, overLimit, unreadable } from "./refusals.js";
import { withUpload } from "./upload.js";
import { xlsxReadings } from "./xlsx.js";

const SAMPLE_ROWS = 60;
// Excel can save every one of its rows, empty or not.
const ROWS_OF_A_SHEET = 2 ** 20;
const LONGEST_NAME = 200;
const SIGNATURES = { zip: "504b0304", oldOffice: "d0cf11e0" };

/** A name or word without case, accents or punctuation, for comparing. */
export const plain = (text) =>
  fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();

/** The position of the column that a request names, or -1. */
export function findColumn(names, name) {
  const exact = names.indexOf(name);
  return exact >= 0 ? exact : names.findIndex((each) => each && plain(each) === plain(name));
}

/** A reading's rows that hold anything, with their cells trimmed. */
async function* filledRows(reading) {
  let seen = 0;
  for await (const { number, cells } of reading.rows()) {
    if ((seen += 1) > ROWS_OF_A_SHEET) throw overLimit("too_many_rows", IMPORT_LIMITS.rows);
    const trimmed = cells.map((cell) => cell.trim());
    if (trimmed.some(Boolean)) yield { number, cells: trimmed };
  }
}

/** The item with the highest scores, compared in order; the first among equals. */
function best(items, scoresOf) {
  const scored = items.map((item) => ({ item, scores: scoresOf(item) }));
  const difference = (a, b) => b.scores.map((score, at) => score - a.scores[at]).find(Boolean) ?? 0;
  return scored.sort(difference)[0]?.item;
}

/** Header cells as names that can be told apart: a second "Date" becomes "Date (2)". */
function namesOf(cells) {
  const seen = new Map();
  return cells.map((cell) => {
    const name = shorten(cell, LONGEST_NAME);
    seen.set(name, (seen.get(name) ?? 0) + 1);
    return name && seen.get(name) > 1 ? `${name} (${seen.get(name)})` : name;
  });
}

/** Looks at a reading's first rows for its header: titles above it are narrower, data has dates. */
async function examine(reading, wanted) {
  const rows = [];
  let refusal;
  try {
    for await (const row of filledRows(reading)) {
      const { columns } = IMPORT_LIMITS;
      if (row.cells.length > columns) throw overLimit("too_many_columns", columns);
      if (rows.push({ ...row, dated: row.cells.some(readDate) }) === SAMPLE_ROWS) break;
    }
  } catch (error) {
    // Under the wrong separator a sound file can look broken.
    if (!(error instanceof Refusal)) throw error;
    refusal = error;
  }
  const matches = ({ cells }) => {
    const names = namesOf(cells);
    return wanted.filter((name) => findColumn(names, name) >= 0).length;
  };
  const lastDated = rows.findLastIndex((row) => row.dated);
  const header = best(rows, (row) => [
    matches(row),
    !row.dated && rows.indexOf(row) < lastDated,
    row.cells.filter(Boolean).length,
  ]);
  const sample = rows.filter((row) => row.number > header.number);
  const scores = [header ? matches(header) : -1, sample.filter((row) => row.dated).length];
  return { reading, header, sample, refusal, scores };
}

async function chooseTable(readings, { sheet }, wanted) {
  const sheets = readings.map((reading) => reading.sheet).filter((name) => name !== null);
  const isChosen = (reading) => !sheet || reading.sheet === null || reading.sheet.trim() === sheet;
  const examined = [];
  for (const reading of readings.filter(isChosen)) examined.push(await examine(reading, wanted));
  if (examined.length === 0) throw askFor("sheet", "no_such_sheet", { sheet });
  const { reading, header, sample, refusal } = best(examined, ({ scores }) => scores);
  if (refusal) throw refusal;
  if (!header) throw unreadable("empty_file");
  return {
    sheet: reading.sheet,
    sheets,
    names: namesOf(header.cells),
    sample,
    async *rows() {
      for await (const row of filledRows(reading)) if (row.number > header.number) yield row;
    },
  };
}

async function signatureOf(path) {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(4)).finally(() => file.close());
  return buffer.toString("hex");
}

/**
 * Gives `work` the uploaded CSV or xlsx file as a table, and a scratch database. The table has the
 * columns' `names`, a `sample` and `rows()`, each row `{ number, cells }` as a spreadsheet numbers
 * it. `wanted` are names that its header should have.
 */
export const withTable = (request, wanted, work) =>
  withUpload(request, async (upload) => {
    const use = async (readings) =>
      work(await chooseTable(readings, request.query, wanted), upload.scratch);
    const signature = await signatureOf(upload.path);
    if (signature === SIGNATURES.oldOffice) throw unreadable("not_a_workbook");
    if (signature !== SIGNATURES.zip) return use(csvReadings(upload, request.query));
    return withArchive(upload.path, async (read) => use(await xlsxReadings(read, upload)));
  });
