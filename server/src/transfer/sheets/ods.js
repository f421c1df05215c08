import { checkColumn, numberToText, textMeter } from "./cells.js";
import { damaged } from "./refusals.js";

const ELEMENTS = ["style", "table-properties", "table", "table-row"];
const CELLS = ["table-cell", "covered-table-cell"];
const MOST_SHEETS = 1000;
const SYNTAX = {
  values: ["p"],
  ignored: ["annotation", "frame", "shapes"],
  spelled: new Map([
    ["p", () => "\n"],
    ["line-break", () => "\n"],
    ["tab", () => "\t"],
    ["s", ({ c }) => " ".repeat(Math.min(countOf(c), 100))],
  ]),
};

function countOf(attribute) {
  const count = Number(attribute);
  return Number.isSafeInteger(count) && count > 0 ? count : 1;
}

function textOf({ attributes, text }) {
  const { value, "date-value": date, "time-value": time } = attributes;
  if (date) return date.replace("T00:00:00", "").replace("T", " ");
  const clock = /^PT(\d+)H(\d+)M(\d+)/.exec(time)?.slice(1);
  if (clock) return clock.map((part) => part.padStart(2, "0")).join(":");
  // A failed formula can have the value 0 beside the text of its error.
  return value && !/^\s*(#|Err:)/.test(text) ? numberToText(Number(value)) : text;
}

function addCell(row, element) {
  const { "number-columns-repeated": repeated, "number-rows-spanned": spanned } =
    element.attributes;
  const text = element.name === "table-cell" ? textOf(element).trim() : "";
  const end = row.column + countOf(repeated);
  if (text) {
    checkColumn(end - 1);
    while (row.cells.length < end) row.cells.push(row.cells.length < row.column ? "" : text);
    if (countOf(spanned) > 1) row.spans.push([row.column, countOf(spanned)]);
  }
  row.column = end;
}

/** All sheets lie in one part, so one pass copies their rows to the scratch database. */
async function copySheets(archive, scratch) {
  scratch.exec("create table odsRows (number, copies, cells, spans)");
  const add = scratch.prepare("insert into odsRows values (?, ?, ?, ?)");
  const meter = textMeter();
  const emptyRow = () => ({ column: 0, cells: [], spans: [] });
  const hiddenStyles = new Set();
  const sheets = [];
  let [row, number, first, last, hides] = [emptyRow(), 1, 1, 0, false];
  function endRow(attributes) {
    const copies = countOf(attributes["number-rows-repeated"]);
    if (meter(row.cells) > 0) {
      const lists = [row.cells, row.spans].map((list) => JSON.stringify(list));
      last = add.run(number, copies, ...lists).lastInsertRowid;
    }
    [row, number] = [emptyRow(), number + copies];
  }
  function endSheet({ name = "", "style-name": style }) {
    if (!hiddenStyles.has(style)) sheets.push({ name, first, last });
    [number, first] = [1, last + 1];
  }
  for await (const elements of archive.read("content.xml", [...ELEMENTS, ...CELLS], SYNTAX)) {
    for (const element of elements) {
      const { name, attributes } = element;
      if (CELLS.includes(name)) addCell(row, element);
      else if (name === "table-row") endRow(attributes);
      else if (name === "table") endSheet(attributes);
      else if (name === "style" && hides) hiddenStyles.add(attributes.name);
      hides = name === "table-properties" && attributes.display === "false";
    }
    if (sheets.length + hiddenStyles.size > MOST_SHEETS) throw damaged();
  }
  return sheets;
}

/** Each visible sheet of an OpenDocument spreadsheet as a reading. */
export async function odsReadings(archive, scratch) {
  const sheets = await copySheets(archive, scratch);
  if (sheets.length === 0) throw damaged();
  const find = scratch.prepare("select * from odsRows where rowid = ?");
  return sheets.map(({ name, first, last }) => ({
    sheet: name,
    *rows() {
      for (let place = first; place <= last; place += 1) {
        const stored = find.get(place);
        const [cells, spans] = [stored.cells, stored.spans].map((list) => JSON.parse(list));
        for (let number = stored.number; number < stored.number + stored.copies; number += 1) {
          const merges = spans.map(([column, rows]) => ({ column, lastRow: number + rows - 1 }));
          yield { number, cells, merges };
        }
      }
    },
  }));
}
