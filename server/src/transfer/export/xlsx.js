import { Writable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { isLikeAFormula } from "./csv.js";

// Excel's limits. The heading takes one of a sheet's rows.
const SHEET_ROWS = 1_048_575;
const CELL_CHARACTERS = 32_767;
const ROWS_A_TURN = 20;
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

/** The library has no call for this, so an empty write joins the line that waits to be zipped. */
const zipped = (sheet) =>
  new Promise((resolve) => sheet.stream.pipes[0].write(Buffer.alloc(0), resolve));

/*
 * The library waits neither for the zipping nor for a slow reader. So it writes to a list that takes
 * everything, and gets another page only once the last is zipped and the reader has emptied the list.
 */
async function* write({ title, headings, sheetRows = SHEET_ROWS }, pages) {
  const { default: excel } = await import("exceljs");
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
  for await (const rows of pages) {
    sheet ??= addSheet(workbook, title, headings, rows);
    for (const values of rows) {
      if (written > 0 && written % sheetRows === 0) {
        sheet.commit();
        sheet = addSheet(workbook, `${title} ${written / sheetRows + 1}`, headings, rows);
      }
      addRow(sheet, values);
      written += 1;
      if (written % ROWS_A_TURN === 0) await letOthersRun();
    }
    await zipped(sheet);
    yield* packed.splice(0);
  }
  if (!sheet) addSheet(workbook, title, headings, []);
  await workbook.commit();
  yield* packed;
}

export const xlsx = { pack: (rows) => rows, write };
