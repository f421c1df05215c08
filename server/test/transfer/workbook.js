import CFB from "cfb";
import { strToU8, zipSync } from "fflate";

const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

/**
 * An xlsx file laid out as Excel saves one, from `{ sheetName: rows }`. A cell is a text, a number,
 * `{ serial }` for a date, `{ xml }` for its type and content as stored, or null. `parts` replaces or
 * adds files in it, and `merges` are ranges such as "A1:A2".
 */
export function workbook(
  sheets,
  { properties = "", parts = {}, merges = [], partName = (name) => name } = {},
) {
  const strings = [];
  function cellXml(value, column, row) {
    const at = `r="${String.fromCharCode(65 + column)}${row}"`;
    if (value === null) return "";
    if (typeof value === "number") return `<c ${at}><v>${value}</v></c>`;
    if (value.xml) return `<c ${at} ${value.xml}</c>`;
    if (value.serial) return `<c ${at} s="1"><v>${value.serial}</v></c>`;
    const index = strings.push(`<si><t>${escaped(value)}</t></si>`) - 1;
    return `<c ${at} t="s"><v>${index}</v></c>`;
  }
  const rowXml = (cells, at) =>
    cells.length === 0
      ? ""
      : `<row r="${at + 1}">${cells.map((cell, column) => cellXml(cell, column, at + 1)).join("")}</row>`;
  const link = (id, type) =>
    `<Relationship Id="${id}" Type="${RELATION}/${type}" Target="${id}.xml"/>`;
  const merged = `<mergeCells>${merges.map((ref) => `<mergeCell ref="${ref}"/>`).join("")}</mergeCells>`;
  const names = Object.keys(sheets);
  const files = {
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/sheet${at}.xml`,
        `<worksheet><sheetData>${sheets[name].map(rowXml).join("")}</sheetData>${merged}</worksheet>`,
      ]),
    ),
    "xl/workbook.xml": `<workbook><workbookPr ${properties}/><sheets>
      ${names.map((name, at) => `<sheet name="${name}" r:id="sheet${at}"/>`).join("")}
      </sheets></workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      ${names.map((name, at) => link(`sheet${at}`, "worksheet")).join("")}
      ${link("styles", "styles")}${link("sharedStrings", "sharedStrings")}</Relationships>`,
    "xl/styles.xml": `<styleSheet><cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
    "xl/sharedStrings.xml": `<sst>${strings.join("")}</sst>`,
    ...parts,
  };
  return zipped(files, partName);
}

export function zipped(files, partName = (name) => name) {
  const entries = Object.entries(files).map(([name, xml]) => [partName(name), strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

const shorts = (...values) => Buffer.from(Uint16Array.from(values).buffer);
const record = (type, ...parts) => {
  const data = Buffer.concat(parts);
  return Buffer.concat([shorts(type, data.length), data]);
};

/** An Excel 97 file of one sheet, with cells as above. A merge is `[top, bottom, left, right]` from 0. */
export function oldWorkbook(rows, merges = []) {
  const wide = (text) => Buffer.concat([Buffer.of(1), Buffer.from(text, "utf16le")]);
  function cell(value, row, column) {
    if (value === null) return [];
    if (value.length) return record(0x204, shorts(row, column, 0, value.length), wide(value));
    const number = Buffer.from(Float64Array.of(value.serial ?? value).buffer);
    return record(0x203, shorts(row, column, value.serial ? 1 : 0), number);
  }
  const part = (kind, ...records) =>
    Buffer.concat([record(0x809, shorts(0x600, kind)), ...records, record(0x0a)]);
  const globals = (sheetAt) =>
    part(
      5,
      record(0xe0, shorts(0, 0)),
      record(0xe0, shorts(0, 14)),
      record(0x85, shorts(sheetAt, 0, 0), Buffer.of(4), wide("Hoja")),
    );
  const sheet = part(
    0x10,
    ...rows.flatMap((cells, row) => cells.flatMap((value, column) => cell(value, row, column))),
    record(0xe5, shorts(merges.length, ...merges.flat())),
  );
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, "/Workbook", Buffer.concat([globals(globals(0).length), sheet]));
  return CFB.write(container, { type: "buffer" });
}
