import { once } from "node:events";
import { Writable } from "node:stream";
import { parentPort } from "node:worker_threads";
import excel from "exceljs";
import { isLikeAFormula } from "./csv.js";

// Excel's limits. The heading takes one of a sheet's rows.
const SHEET_ROWS = 1_048_575;
const CELL_CHARACTERS = 32_767;
const WIDTH = { least: 12, most: 45 };
const DAY_LENGTH = "YYYY-MM-DD".length;

// The library works a style out once for each object that it is given.
const STYLES = {
  plain: {},
  heading: { font: { bold: true }, numFmt: "@", alignment: { wrapText: true, vertical: "top" } },
  day: { numFmt: "yyyy-mm-dd" },
  moment: { numFmt: "yyyy-mm-dd hh:mm" },
  lines: { alignment: { wrapText: true } },
  // So that it stays text when somebody edits the cell.
  text: { numFmt: "@" },
};

// A workbook reads _x0041_ as a character's code, unless its first underscore is coded too.
const literal = (text) => text.slice(0, CELL_CHARACTERS).replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_");

function cellOf(value) {
  if (typeof value === "number") return { value, style: STYLES.plain };
  if (typeof value === "string") {
    const usual = value.includes("\n") ? STYLES.lines : STYLES.plain;
    return { value: literal(value), style: isLikeAFormula(value) ? STYLES.text : usual };
  }
  // A workbook has no time zones, and the library writes what a clock in UTC shows.
  if (value.date.length === DAY_LENGTH) return { value: new Date(value.date), style: STYLES.day };
  return { value: new Date(`${value.date.replace(" ", "T")}Z`), style: STYLES.moment };
}

function addRow(sheet, values, style) {
  const row = sheet.addRow([]);
  values.forEach((value, index) => {
    if (value == null || value === "") return;
    Object.assign(row.getCell(index + 1), cellOf(value), style && { style });
  });
  row.commit();
}

/** The columns are as wide as the first rows need. */
function addSheet(workbook, name, headings, firstRows) {
  const sheet = workbook.addWorksheet(name, { views: [{ state: "frozen", ySplit: 1 }] });
  sheet.columns = headings.map((heading, index) => {
    const lengths = firstRows.map(
      ({ [index]: value }) => String(value?.date ?? value ?? "").length,
    );
    const needed = Math.max(WIDTH.least, Math.ceil(heading.length / 2), ...lengths);
    return { width: Math.min(needed + 2, WIDTH.most) };
  });
  addRow(sheet, headings, STYLES.heading);
  return sheet;
}

/** The library does not wait for a slow reader, so it writes to the list `packed`, which takes everything. */
function startWorkbook({ title, headings, sheetRows = SHEET_ROWS }) {
  const packed = [];
  const stream = new Writable({
    write(chunk, encoding, done) {
      packed.push(chunk);
      done();
    },
  });
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  let sheet;
  let written = 0;

  function add(rows) {
    sheet ??= addSheet(workbook, title, headings, rows);
    for (const values of rows) {
      if (written > 0 && written % sheetRows === 0) {
        sheet.commit();
        sheet = addSheet(workbook, `${title} ${written / sheetRows + 1}`, headings, rows);
      }
      addRow(sheet, values);
      written += 1;
    }
  }

  function finish() {
    sheet ??= addSheet(workbook, title, headings, []);
    return workbook.commit();
  }

  return { packed, add, finish };
}

/**
 * The library has no call that waits for the zipping. But this thread does nothing else, so the
 * zipping is done when Node finds that the thread has no work left.
 */
async function allZipped() {
  parentPort.unref();
  await once(process, "beforeExit");
  parentPort.ref();
}

const workbooks = new Map();

/** Takes one step for a file: "add", "finish" or "forget". Gives the bytes that it added to the file. */
async function takeStep({ file, step, rows }) {
  if (step === "forget") return workbooks.delete(file.id);
  if (!workbooks.has(file.id)) workbooks.set(file.id, startWorkbook(file));
  const workbook = workbooks.get(file.id);
  await workbook[step](rows);
  await allZipped();
  return Buffer.concat(workbook.packed.splice(0));
}

parentPort.on("message", async (message) => parentPort.postMessage(await takeStep(message)));
