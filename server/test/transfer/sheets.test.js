import assert from "node:assert/strict";
import { Readable } from "node:stream";
import { test } from "node:test";
import { withTable } from "../../src/transfer/sheets/table.js";
import { oldWorkbook, workbook, zipped } from "./workbook.js";

/* Every record here is invented. */

/** A file's heading and rows, each as its cells with bars between them. */
function linesOf(file) {
  const body = Readable.from([Buffer.from(file)]);
  return withTable({ headers: {}, query: { encoding: "utf-8" }, body }, [], async (table) => {
    const lines = [table.names.join("|")];
    for await (const { cells } of table.rows()) lines.push(cells.join("|"));
    return lines;
  });
}

const odsCell = (text, attributes = "") =>
  `<table:table-cell ${attributes}><text:p>${text}</text:p></table:table-cell>`;
const odsRow = (cells, attributes = "") =>
  `<table:table-row ${attributes}>${cells.join("")}</table:table-row>`;
const ods = (rows, before = "") =>
  zipped({
    "content.xml": `<office:document-content>${before}
      <table:table table:name="Hoja">${rows.join("")}</table:table></office:document-content>`,
  });

test("two heading rows and a merged area read alike in every kind of workbook", async () => {
  const rows = [
    ["INSPECCIONES"],
    ["Fecha", "Sede", "HALLAZGO", null, "CIERRE", null],
    [null, null, "Detalle", "Clase", "Fecha", "Hora"],
    [{ serial: 45782 }, "Muelle", "Rampa rota", 1.1, { serial: 45783 }, { serial: 0.25 }],
    [{ serial: 45784 }, null, "Sin luz", 2],
    [{ serial: 45785 }, null, "Goteo", 3],
  ];
  const expected = [
    "Fecha|Sede|Detalle|Clase|CIERRE / Fecha|Hora",
    "2025-05-05|Muelle|Rampa rota|1.1|2025-05-06|06:00:00",
    "2025-05-07|Muelle|Sin luz|2",
    "2025-05-08||Goteo|3",
  ];
  const merges = ["A1:F1", "A2:A3", "B2:B3", "C2:D2", "E2:F2", "B4:B5"];
  assert.deepEqual(await linesOf(workbook({ Hoja: rows }, { merges })), expected);
  assert.deepEqual(await linesOf(oldWorkbook(rows, [[3, 4, 1, 1]])), expected);

  const day = (date) => odsCell("shown otherwise", `office:date-value="${date}"`);
  const covered = "<table:covered-table-cell/>";
  const texts = (cells) => cells.map((text) => (text ? odsCell(text) : covered));
  const file = ods([
    ...rows.slice(0, 3).map((cells) => odsRow(texts(cells))),
    odsRow([
      day("2025-05-05"),
      odsCell("Muelle", 'table:number-rows-spanned="2"'),
      odsCell("Rampa<text:s/><text:span>rota</text:span>"),
      odsCell("1,10", 'office:value="1.1"'),
      day("2025-05-06T00:00:00"),
      odsCell("6 am", 'office:time-value="PT06H00M00S"'),
    ]),
    odsRow([day("2025-05-07"), ...texts([null, "Sin luz", "2"])]),
    odsRow([day("2025-05-08"), "<table:table-cell/>", ...texts(["Goteo", "3"])]),
    odsRow(
      ['<table:table-cell table:number-columns-repeated="16384"/>'],
      'table:number-rows-repeated="1048000"',
    ),
  ]);
  assert.deepEqual(await linesOf(file), expected);
});

test("a sheet with no dates has its true headings, under any separator", async () => {
  const matrix = "Sitio;RIESGO;;Nota\n;Fuente;Efecto;\nMina;Polvo, ruido;Tos;4\nPatio;Sol;Sed;1";
  assert.deepEqual((await linesOf(matrix)).slice(0, 2), [
    "Sitio|Fuente|Efecto|Nota",
    "Mina|Polvo, ruido|Tos|4",
  ]);
  assert.deepEqual(await linesOf("Nómina\nNombre;Cargo\nRuiz, Ana;Soldadora"), [
    "Nombre|Cargo",
    "Ruiz, Ana|Soldadora",
  ]);
});

test("a workbook's cells read as the spreadsheet shows them", async () => {
  const inline = (text) => ({ xml: `t="inlineStr"><is><t>${text}</t></is>` });
  const cells = [
    { xml: 't="e"><v>#REF!</v>' },
    { xml: "><v>1.1000000000000001</v>" },
    inline("&#128293; &#x1F525;"),
    inline("a_x000b_b_x005F_x000b_"),
  ];
  const sheets = { Hoja: [["a", "b", "c", "d"], cells] };
  const file = workbook(sheets, { partName: (name) => name.toUpperCase() });
  assert.equal((await linesOf(file))[1], "|1.1|🔥 🔥|a\vb_x000b_");
  assert.equal((await linesOf("a,b,c\n#¡REF!,#DIV/0!,#3"))[1], "||#3");
});

test("an .ods file's comments and hidden sheets are not read", async () => {
  const note = "<office:annotation><text:p>private</text:p></office:annotation>";
  const hidden = `<style:style style:name="h"><style:table-properties table:display="false"/></style:style>
    <table:table table:name="Old" table:style-name="h">
    ${odsRow([odsCell("Fecha")])}${odsRow([odsCell("2025-01-01")])}</table:table>`;
  const twoLines = `<table:table-cell>${note}<text:p>one</text:p><text:p>two</text:p></table:table-cell>`;
  const file = ods(
    [odsRow([odsCell("Nota")]), odsRow([twoLines], 'table:number-rows-repeated="2"')],
    hidden,
  );
  assert.deepEqual(await linesOf(file), ["Nota", "one\ntwo", "one\ntwo"]);
});

test("a small file that expands past a limit, or is of another format, is refused by name", async () => {
  const long = "x".repeat(32_767);
  const sharing = (columns, rows) =>
    workbook(
      { Hoja: [] },
      {
        parts: {
          "xl/sharedStrings.xml": `<sst><si><t>${long}</t></si></sst>`,
          "xl/sheet0.xml": `<s>${`<row>${'<c t="s"><v>0</v></c>'.repeat(columns)}</row>`.repeat(rows)}</s>`,
        },
      },
    );
  const repeated = (attribute, count) => `table:number-${attribute}-repeated="${count}"`;
  const wide = Array.from({ length: 501 }, (_, at) => `c${at}`).join();
  const cases = [
    [sharing(498, 100), 413, "row_too_large"],
    [ods([odsRow([odsCell(long)], repeated("rows", 400_000))]), 413, "too_much_text"],
    [ods([odsRow([odsCell("x", repeated("columns", 1e9))])]), 413, "too_many_columns"],
    [`${wide}\n${wide}`, 413, "too_many_columns"],
    [`${"a,b\n".repeat(70)}${wide}`, 413, "too_many_columns"],
    [oldWorkbook([["a"]]).subarray(0, 600), 422, "not_an_xls"],
    [zipped({ "xl/workbook.bin": "" }), 422, "other_format"],
    ["<html><table><tr><td>Fecha", 422, "other_format"],
  ];
  for (const [file, status, code] of cases) await assert.rejects(linesOf(file), { status, code });
});
