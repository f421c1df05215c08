import { posix } from "node:path";
import { checkColumn, numberToText } from "./cells.js";
import { serialToText } from "./dates.js";
import { damaged } from "./refusals.js";

/*
 * The spreadsheet libraries at hand keep a workbook's strings, or all of it, in memory, and none
 * limits what it unpacks to. This reads only values, row by row.
 */

const BUILT_IN_DATE_FORMATS = /^(1[4-9]|2[0-27-9]|3[0-6]|4[5-7]|5[0-8])$/;
const SYNTAX = { values: ["t", "v"], ignored: ["rPh"] };
const DAYS_FROM_1900_TO_1904 = 1462;
// Excel's own limit on cell styles.
const MOST_ELEMENTS = 70_000;

async function readAll(read, part, wanted) {
  const all = [];
  for await (const elements of read(part, wanted)) {
    if (all.push(...elements) > MOST_ELEMENTS) throw damaged();
  }
  return all;
}

const attributesOf = (elements, name) =>
  elements.filter((element) => element.name === name).map((element) => element.attributes);

/** For each cell style, whether it shows a number as a date or a time. */
async function readDateStyles(read, part) {
  const elements = await readAll(read, part, ["numFmt", "cellStyleXfs", "xf"]);
  const codes = new Map(attributesOf(elements, "numFmt").map((f) => [f.numFmtId, f.formatCode]));
  const cellStyles = elements.slice(elements.findIndex(({ name }) => name === "cellStyleXfs") + 1);
  return attributesOf(cellStyles, "xf").map(({ numFmtId }) =>
    codes.has(numFmtId)
      ? /[dyh]/i.test(
          codes
            .get(numFmtId)
            ?.slice(0, 255)
            .replace(/"[^"]*"|\[[^\]]*\]|\\./g, "") ?? "",
        )
      : BUILT_IN_DATE_FORMATS.test(numFmtId),
  );
}

const unescaped = (text) =>
  text.replace(/_x([0-9A-Fa-f]{4})_/g, (match, code) => String.fromCharCode(parseInt(code, 16)));

async function readSharedStrings(read, part, scratch) {
  scratch.exec("create table strings (text text)");
  const add = scratch.prepare("insert into strings values (?)");
  for await (const elements of read(part, ["si"], SYNTAX))
    for (const { text } of elements) add.run(text);
  const find = scratch.prepare("select text from strings where rowid = ?").pluck();
  return (index) => find.get(Number(index) + 1) ?? "";
}

function columnOf(reference) {
  let column = 0;
  for (const letter of /^[A-Z]*/.exec(reference)[0])
    column = column * 26 + letter.charCodeAt(0) - 64;
  return column - 1;
}

/** Gives a function that notes a sheet's merged cells, and gives those that begin in each row. */
function mergeReader(read, scratch) {
  scratch.exec(`create table merges (part, firstRow, column, lastRow,
    primary key (part, firstRow, column)) without rowid`);
  const add = scratch.prepare("insert or ignore into merges values (?, ?, ?, ?)");
  const find = scratch.prepare(
    "select column, lastRow from merges where part = ? and firstRow = ?",
  );
  return async (part) => {
    let any = false;
    for await (const elements of read(part, ["mergeCell"])) {
      for (const { ref = "" } of attributesOf(elements, "mergeCell")) {
        const [firstRow, lastRow] = ref.match(/\d+/g)?.map(Number) ?? [];
        if (!(lastRow > firstRow)) continue;
        add.run(part, firstRow, columnOf(ref), lastRow);
        any = true;
      }
    }
    return (number) => (any ? find.all(part, number) : []);
  };
}

async function* rowsOf(read, part, textOf, mergesAt) {
  let number = 0;
  let cells = [];
  let column = -1;
  for await (const elements of read(part, ["row", "c"], SYNTAX)) {
    for (const element of elements) {
      const { r: reference } = element.attributes;
      if (element.name === "row") {
        number = Number.isSafeInteger(Number(reference)) ? Number(reference) : number + 1;
        yield { number, cells: Array.from(cells, (cell) => cell ?? ""), merges: mergesAt(number) };
        [cells, column] = [[], -1];
        continue;
      }
      column = reference ? columnOf(reference) : column + 1;
      if (element.text === "") continue;
      checkColumn(column);
      cells[column] = textOf(element);
    }
  }
}

/** Each visible sheet of an .xlsx workbook as a reading. */
export async function xlsxReadings({ read }, scratch) {
  const links = await readAll(read, "xl/_rels/workbook.xml.rels", ["Relationship"]);
  const targets = attributesOf(links, "Relationship").map(({ Id, Type, Target = "" }) => ({
    id: Id,
    type: Type,
    part: posix.resolve("/xl", Target).slice(1).toLowerCase(),
  }));
  const partsById = new Map(targets.map(({ id, part }) => [id, part]));
  const partOfType = (name) => targets.find(({ type }) => type?.endsWith(`/${name}`))?.part;
  const workbook = await readAll(read, "xl/workbook.xml", ["workbookPr", "sheet"]);
  const visible = attributesOf(workbook, "sheet").filter(({ state }) => !/hidden/i.test(state));
  const sheets = new Map(visible.map(({ name = "", id }) => [partsById.get(id), name]));
  if (sheets.size === 0) throw damaged();
  const from1904 = /^(1|true)$/.test(attributesOf(workbook, "workbookPr")[0]?.date1904);
  const isDateStyle = await readDateStyles(read, partOfType("styles"));
  const sharedString = await readSharedStrings(read, partOfType("sharedStrings"), scratch);
  const readMerges = mergeReader(read, scratch);

  function textOf({ attributes: { t: type = "n", s: style = 0 }, text }) {
    if (type === "e") return "";
    if (type === "b") return text === "1" ? "TRUE" : "FALSE";
    if (type !== "n") return unescaped(type === "s" ? sharedString(text) : text);
    const number = Number(text);
    if (Number.isNaN(number)) return text;
    const serial = number + (from1904 && number >= 1 ? DAYS_FROM_1900_TO_1904 : 0);
    return (isDateStyle[style] && serialToText(serial)) || numberToText(number);
  }

  return [...sheets].map(([part, name]) => {
    let merges;
    return {
      sheet: name,
      async *rows() {
        // A sheet lists its merged cells after its rows.
        yield* rowsOf(read, part, textOf, await (merges ??= readMerges(part)));
      },
    };
  });
}
