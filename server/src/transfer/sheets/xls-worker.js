import { readFileSync } from "node:fs";
import { parentPort, workerData } from "node:worker_threads";
import { IMPORT_LIMITS } from "@osr/domain/transfer";
import CFB from "cfb";
import { CellError, readXls } from "xls-reader";
import { DAY } from "../../time.js";
import { numberToText, textMeter } from "./cells.js";
import { SERIAL_OF_1970, serialToText } from "./dates.js";

const RECORDS = { sheet: 0x85, merges: 0xe5, begin: 0x809, end: 0x0a, password: 0x2f };
const EXCEL_97 = 0x600;
// The two calendars of Excel begin on these days, on which a time without a date therefore falls.
const FIRST_DAY = /^(1899-12-30|1904-01-01)T/;

/** The records of the part of a workbook that begins at `offset`, without those of its charts. */
function* recordsFrom(stream, offset) {
  for (let depth = 0; offset < stream.length;) {
    const [type, length] = [stream.readUInt16LE(offset), stream.readUInt16LE(offset + 2)];
    const data = stream.subarray(offset + 4, (offset += 4 + length));
    if (type === RECORDS.begin) depth += 1;
    if (type === RECORDS.end && (depth -= 1) === 0) return;
    if (depth === 1) yield { type, data };
  }
}

function mergesFrom(stream, offset) {
  const byFirstRow = [];
  for (const { type, data } of recordsFrom(stream, offset)) {
    for (let at = 2; type === RECORDS.merges && at < data.length; at += 8) {
      const [top, bottom, column] = [0, 2, 4].map((field) => data.readUInt16LE(at + field));
      (byFirstRow[top] ??= []).push({ column, lastRow: bottom + 1 });
    }
  }
  return byFirstRow;
}

/** Each worksheet's merged cells, which xls-reader leaves out. */
function mergesOf(file) {
  const stream = Buffer.from(CFB.find(CFB.read(file, { type: "buffer" }), "/Workbook").content);
  const records = [...recordsFrom(stream, 0)];
  const locked = records.some(({ type }) => type === RECORDS.password);
  if (locked || records[0].data.readUInt16LE(0) !== EXCEL_97) throw new Error("Not readable");
  return records
    .filter(({ type, data }) => type === RECORDS.sheet && data[5] === 0)
    .map(({ data }) => mergesFrom(stream, data.readUInt32LE(0)));
}

function textOf(cell) {
  if (cell === null || cell instanceof CellError) return "";
  if (typeof cell === "number") return numberToText(cell);
  if (typeof cell === "boolean") return cell ? "TRUE" : "FALSE";
  if (!(cell instanceof Date)) return cell;
  const serial = cell / DAY + SERIAL_OF_1970;
  return serialToText(FIRST_DAY.test(cell.toJSON()) ? serial % 1 : serial) ?? "";
}

const file = readFileSync(workerData);
const merges = mergesOf(file);
const meter = textMeter(2 * IMPORT_LIMITS.xlsMegabytes);

function rowsOf({ rows }, mergesByRow) {
  return rows.flatMap((row, at) => {
    const cells = row.slice(0, row.findLastIndex((cell) => cell !== null) + 1).map(textOf);
    return meter(cells) > 0 ? { number: at + 1, cells, merges: mergesByRow[at] } : [];
  });
}

parentPort.postMessage(
  readXls(file).sheets.flatMap((sheet, at) =>
    sheet.visibility === "visible" ? { name: sheet.name, rows: rowsOf(sheet, merges[at]) } : [],
  ),
);
