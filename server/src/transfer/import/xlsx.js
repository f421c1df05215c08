import { posix } from "node:path";
import { IMPORT_LIMITS } from "@osr/domain/transfer";
import { damaged } from "./archive.js";
import { serialToText } from "./dates.js";
import { overLimit } from "./refusals.js";

/*
 * The spreadsheet libraries at hand keep a workbook's strings, or all of it, in memory, and none
 * limits what it unpacks to. This reads only values, row by row.
 */

const BUILT_IN_DATE_FORMATS = /^(1[4-7]|22|2[7-9]|3[0-6]|5[0-8])$/;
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

/** For each cell style, whether it shows a number as a date. */
async function readDateStyles(read, part) {
  const elements = await readAll(read, part, ["numFmt", "cellStyleXfs", "xf"]);
  const codes = new Map(attributesOf(elements, "numFmt").map((f) => [f.numFmtId, f.formatCode]));
  const cellStyles = elements.slice(elements.findIndex(({ name }) => name === "cellStyleXfs") + 1);
  return attributesOf(cellStyles, "xf").map(({ numFmtId }) =>
    codes.has(numFmtId)
      ? /[dy]/i.test(
          codes
            .get(numFmtId)
            ?.slice(0, 255)
            .replace(/"[^"]*"|\[[^\]]*\]|\\./g, "") ?? "",
        )
      : BUILT_IN_DATE_FORMATS.test(numFmtId),
  );
}

const unescaped = (text) =>
  text.replace(/_x([0-9A-F]{4})_/g, (match, code) => String.fromCharCode(parseInt(code, 16)));

async function readSharedStrings(read, part, scratch) {
  scratch.exec("create table strings (text text)");
  const add = scratch.prepare("insert into strings values (?)");
  for await (const elements of read(part, ["si"])) for (const { text } of elements) add.run(text);
  const find = scratch.prepare("select text from strings where rowid = ?").pluck();
  return (index) => find.get(Number(index) + 1) ?? "";
}

function columnOf(reference) {
  let column = 0;
  for (const letter of /^[A-Z]*/.exec(reference)[0])
    column = column * 26 + letter.charCodeAt(0) - 64;
  return column - 1;
}

async function* rowsOf(read, part, textOf) {
  let number = 0;
  let cells = [];
  let column = -1;
  for await (const elements of read(part, ["row", "c"])) {
    for (const element of elements) {
      const { r: reference } = element.attributes;
      if (element.name === "row") {
        number = Number.isSafeInteger(Number(reference)) ? Number(reference) : number + 1;
        yield { number, cells: Array.from(cells, (cell) => cell ?? "") };
        [cells, column] = [[], -1];
        continue;
      }
      column = reference ? columnOf(reference) : column + 1;
      if (element.text === "") continue;
      if (column >= IMPORT_LIMITS.columns)
        throw overLimit("too_many_columns", IMPORT_LIMITS.columns);
      cells[column] = textOf(element);
    }
  }
}

/** Each visible sheet of a workbook as a table. */
export async function xlsxReadings(read, { scratch }) {
  const links = await readAll(read, "xl/_rels/workbook.xml.rels", ["Relationship"]);
  function partWhere(test) {
    const target = attributesOf(links, "Relationship").find(test)?.Target;
    return target && posix.resolve("/xl", target).slice(1);
  }
  const partOfType = (type) => partWhere(({ Type }) => Type?.endsWith(`/${type}`));
  const workbook = await readAll(read, "xl/workbook.xml", ["workbookPr", "sheet"]);
  const sheets = attributesOf(workbook, "sheet").filter(({ state }) => !/hidden/i.test(state));
  if (sheets.length === 0) throw damaged();
  const from1904 = /^(1|true)$/.test(attributesOf(workbook, "workbookPr")[0]?.date1904);
  const isDateStyle = await readDateStyles(read, partOfType("styles"));
  const sharedString = await readSharedStrings(read, partOfType("sharedStrings"), scratch);

  function textOf({ attributes: { t: type = "n", s: style = 0 }, text }) {
    if (type === "b") return text === "1" ? "TRUE" : "FALSE";
    if (type !== "n") return unescaped(type === "s" ? sharedString(text) : text);
    const serial = Number(text) + (from1904 ? DAYS_FROM_1900_TO_1904 : 0);
    return (isDateStyle[style] && serialToText(serial)) || text;
  }

  return sheets.map(({ name = "", id }) => ({
    sheet: name,
    rows: () =>
      rowsOf(
        read,
        partWhere(({ Id }) => Id === id),
        textOf,
      ),
  }));
}
