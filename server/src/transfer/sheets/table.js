import { open } from "node:fs/promises";
import { shorten } from "@osr/domain/text";
import { IMPORT_LIMITS } from "@osr/domain/transfer";
import { Refusal } from "../../refusal.js";
import { withArchive } from "./archive.js";
import { filledRows, textMeter } from "./cells.js";
import { csvReadings } from "./csv.js";
import { readDate } from "./dates.js";
import { best, findColumn, findHeading } from "./heading.js";
import { odsReadings } from "./ods.js";
import { askFor, overLimit, unreadable } from "./refusals.js";
import { withUpload } from "./upload.js";
import { xlsReadings } from "./xls.js";
import { xlsxReadings } from "./xlsx.js";

const SAMPLE_ROWS = 60;
const LONGEST_SAMPLE = 200;
const SIGNATURES = { zip: "504b0304", oldOffice: "d0cf11e0" };
const MARKUP = /^\s*<(\?xml|!doctype|html|table)/i;
/** Zipped formats that are not read, by a part that each has. */
const OTHER_FORMATS = { "xl/workbook.bin": ".xlsb", "Index/Document.iwa": ".numbers" };

const sampleOf = (cells) => cells.map((cell) => shorten(cell, LONGEST_SAMPLE));

/** Looks at a reading's first rows for its heading, and scores it against the other readings. */
async function examine(reading, wanted, meter) {
  const rows = [];
  let refusal;
  try {
    for await (const { number, cells, own } of filledRows(reading, meter)) {
      const row = { number, cells: sampleOf(cells), own: sampleOf(own), dated: own.some(readDate) };
      if (rows.push(row) === SAMPLE_ROWS) break;
    }
  } catch (error) {
    // Under the wrong separator a sound file can look broken.
    if (!(error instanceof Refusal)) throw error;
    refusal = error;
  }
  const heading = findHeading(rows, wanted);
  const sample = rows.filter((row) => row.number > heading.lastRow);
  const width = heading?.names.length ?? 0;
  const isCsv = reading.sheet === null;
  const regular = rows.filter(({ cells }) => isCsv && width > 1 && cells.length === width);
  const scores = [heading?.matches ?? -1, sample.filter((row) => row.dated).length, regular.length];
  return { reading, heading, width, sample, refusal, scores };
}

async function chooseTable(readings, { sheet }, wanted) {
  const sheets = readings.map((reading) => reading.sheet).filter((name) => name !== null);
  const isChosen = (reading) => !sheet || reading.sheet === null || reading.sheet.trim() === sheet;
  const meter = textMeter();
  let chosen, tooLarge;
  for (const reading of readings.filter(isChosen)) {
    const examined = await examine(reading, wanted, meter);
    if (examined.refusal?.status === 413) tooLarge ??= examined.refusal;
    chosen = best([chosen ?? examined, examined], ({ scores }) => scores);
  }
  if (!chosen) throw askFor("sheet", "no_such_sheet", { sheet });
  const { reading, heading, width, sample, refusal, scores } = chosen;
  if (refusal) throw refusal;
  // The reading that went over a limit never showed its heading, and no other looks like a table.
  if (tooLarge && (width <= 1 || (scores[0] === 0 && scores[1] === 0))) throw tooLarge;
  if (!heading) throw unreadable("empty_file");
  return {
    sheet: reading.sheet,
    sheets,
    names: heading.names,
    sample,
    async *rows() {
      let count = 0;
      for await (const row of filledRows(reading)) {
        if (row.number <= heading.lastRow) continue;
        if ((count += 1) > IMPORT_LIMITS.rows) throw overLimit("too_many_rows", IMPORT_LIMITS.rows);
        yield row;
      }
    },
  };
}

async function beginningOf(path) {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(64)).finally(() => file.close());
  return buffer;
}

function zippedReadings(archive, scratch) {
  const [, format] = Object.entries(OTHER_FORMATS).find(([part]) => archive.has(part)) ?? [];
  if (format) throw unreadable("other_format", { format });
  return (archive.has("content.xml") ? odsReadings : xlsxReadings)(archive, scratch);
}

/**
 * Gives `work` the uploaded CSV, .xlsx, .xls or .ods file as a table, and a scratch database. The
 * table has the columns' `names`, a `sample` and `rows()`, each row `{ number, cells }` as a
 * spreadsheet numbers it. `wanted` are names that its heading should have. The request's query has
 * passed `fileQuery`.
 */
export const withTable = (request, wanted, work) =>
  withUpload(request, async (upload) => {
    const use = async (readings) =>
      work(await chooseTable(await readings, request.query, wanted), upload.scratch);
    const beginning = await beginningOf(upload.path);
    const signature = beginning.toString("hex", 0, 4);
    if (signature === SIGNATURES.oldOffice) return use(xlsReadings(upload));
    if (signature === SIGNATURES.zip) {
      return withArchive(upload.path, (archive) => use(zippedReadings(archive, upload.scratch)));
    }
    // Some programs save a web page under a name that ends in .xls.
    if (MARKUP.test(beginning)) throw unreadable("other_format", { format: "HTML/XML" });
    return use(csvReadings(upload, request.query));
  });

/** The position of the column `name`, or a refusal of the query's `field` that lists the columns. */
export function requireColumn({ names }, field, name) {
  const position = findColumn(names, name);
  if (position >= 0) return position;
  const offered = names.filter(Boolean).slice(0, 20).join(", ");
  throw askFor(field, "no_such_column", { name, offered });
}

/** Lets the routes of a Fastify plugin take a file: the body stays a stream, whatever its type. */
export function takeFiles(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", (request, body, done) => done(null, body));
}

/** What the schema of such a route says of its body. */
export const FILE_BODY = {
  description: "The body is the bytes of a CSV, .xlsx, .xls or .ods file.",
  consumes: ["application/octet-stream"],
};
