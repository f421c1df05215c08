import { strToU8, zipSync } from "fflate";

const RELATION = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";
const escaped = (text) => text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");

/**
 * An xlsx file laid out as Excel saves one, from `{ sheetName: rows }`. A cell is a text, a number,
 * `{ serial }` for a date, or null. `parts` replaces or adds files in it.
 */
export function workbook(sheets, { properties = "", parts = {} } = {}) {
  const strings = [];
  function cellXml(value, column, row) {
    const at = `r="${String.fromCharCode(65 + column)}${row}"`;
    if (value === null) return "";
    if (typeof value === "number") return `<c ${at}><v>${value}</v></c>`;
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
  const names = Object.keys(sheets);
  const files = {
    ...Object.fromEntries(
      names.map((name, at) => [
        `xl/sheet${at}.xml`,
        `<worksheet><sheetData>${sheets[name].map(rowXml).join("")}</sheetData></worksheet>`,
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
  const entries = Object.entries(files).map(([name, xml]) => [name, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}
