import assert from "node:assert/strict";
import { test } from "node:test";
import { exported, imported, sharedServer, upload } from "./register.js";
import { workbook } from "./workbook.js";

/* Every record here is invented. The organisation is in Colombia, where the day comes first. */

const { newPlant } = await sharedServer();
const { admin: previewer } = await newPlant();

const preview = (file, query) => imported(previewer, file, { ...query, dryRun: true });
async function questionsOn(file, query) {
  const { status, body } = await upload(previewer, file, { ...query, dryRun: true });
  assert.equal(status, 422);
  return body.error.fields;
}
const post = (path, file, query = {}) =>
  previewer.post(`/imports/${path}?${new URLSearchParams(query)}`, Buffer.from(file));

test("each date column has its own order", async () => {
  const query = { date: "In", resolved: "Out" };
  const doubtful = "In,Out\n20/05/2025,05/22/2025\n01/07/2025,07/05/2025\n";
  for (const more of [{}, { dateOrder: "dmy" }]) {
    const asked = await questionsOn(doubtful, { ...query, ...more });
    assert.deepEqual(Object.keys(asked), ["resolvedOrder"]);
  }
  assert.equal((await preview(doubtful, { ...query, resolvedOrder: "mdy" })).avgDaysToClose, 3);

  const settled = await preview(`${doubtful}10/08/2025,08/19/2025`, query);
  assert.deepEqual(
    [settled.avgDaysToClose, settled.range],
    [5, { from: "2025-05-20", to: "2025-08-10" }],
  );
  assert.deepEqual(
    settled.dates.map(({ column, order, example }) => [column, order, example[order]]),
    [
      ["In", "dmy", "2025-07-01"],
      ["Out", "mdy", "2025-07-05"],
    ],
  );
});

test("one row against the usual order is asked about, and so is a given order that cannot be", async () => {
  const file = "d\n2/09/2025\n6/09/2025\n9/17/2025";
  assert.match((await questionsOn(file, { date: "d" })).dateOrder, /9\/17\/2025 in row 4/);
  const { range, skipped } = await preview(file, { date: "d", dateOrder: "dmy" });
  assert.deepEqual(
    [range, skipped.map(({ row }) => row)],
    [{ from: "2025-09-02", to: "2025-09-06" }, [4]],
  );

  const contradicted = await questionsOn(`${file}\n9/18/2025`, { date: "d", dateOrder: "dmy" });
  assert.match(contradicted.dateOrder, /do not fit the chosen order/);
});

test("an hour is read from its own column, and from a form's timestamp", async () => {
  const hours =
    "d,h,c\n2025-04-01,6:00,2025-04-01 18:00\n2025-04-02,2 p. m.,2025-04-03 02:00\n2025-04-03,0.25,\n2025-04-03,tarde,";
  const result = await preview(hours, { date: "d", time: "h", resolved: "c" });
  assert.deepEqual(
    result.preview.map(({ time }) => time),
    ["06:00", "14:00", "06:00"],
  );
  assert.deepEqual([result.avgDaysToClose, result.skipped.length], [0.5, 1]);

  const stamps = [
    "2025/04/01 1:05:00 p. m. GMT-5",
    "2025/04/01 11:05:00 PM GMT+5:30",
    "2025/04/01 12:10:00 AM EDT",
  ];
  const { preview: rows } = await preview(`d\n${stamps.join("\n")}`, { date: "d" });
  assert.deepEqual(
    rows.map(({ day, time }) => `${day} ${time}`),
    ["2025-04-01 13:05", "2025-04-01 12:35", "2025-03-31 23:10"],
  );
});

test("Roman numerals with no V are read from the end that is named as the worst", async () => {
  const query = { date: "d", severity: "s" };
  const file = "d,s\n2025-01-02,I\n2025-01-03,III - Mejorable\n2025-01-04,IV\n";
  const levels = async (...given) => (await preview(...given)).preview.map((row) => row.severity);
  assert.deepEqual(Object.keys(await questionsOn(file, query)), ["worstLevel"]);
  assert.deepEqual(await levels(file, { ...query, worstLevel: "I" }), [5, 3, 2]);
  assert.deepEqual(await levels(file, { ...query, worstLevel: "highest" }), [1, 3, 4]);
  const words = JSON.stringify({ severity: { I: 5, "III - Mejorable": 2, IV: 1 } });
  assert.deepEqual(await levels(file, { ...query, words }), [5, 2, 1]);
  assert.deepEqual(await levels(`${file}2025-01-05,V`, query), [1, 3, 4, 5]);
});

test("each wording is listed with its count and can be matched, and none drops a row", async () => {
  const { admin, workshop } = await newPlant();
  const file = `d,s,c,a
2025-01-02,Huge,Near miss,Shop
2025-01-03,HUGE,Hazard,Shop
2025-01-04,Odd,Visit,Roof
2025-01-05,1 - Critical,Hazard,Pending
2025-01-06,Low,Hazard,Warehouse`;
  const query = { date: "d", severity: "s", category: "c", area: "a" };
  assert.match((await questionsOn(file, query)).words, /“Huge”, “Odd”, “1 - Critical”/);
  const { words: listed } = await post("review", file, query);
  assert.deepEqual(
    listed.severity.map(({ word, count, value }) => [word, count, value]),
    [
      ["Huge", 2, null],
      ["Odd", 1, null],
      ["1 - Critical", 1, null],
      ["Low", 1, 2],
    ],
  );

  const words = JSON.stringify({
    severity: { huge: 4, Odd: null, "1 - Critical": 5 },
    category: { "Near miss": "incident" },
    area: { Shop: workshop.id, Roof: "Roofs", Pending: null },
  });
  assert.deepEqual((await imported(admin, file, { ...query, words })).newAreas, ["Roofs"]);
  assert.deepEqual(
    (await exported(admin)).map((row) => [row.Severity, row.s, row.Category, row.Area].join()),
    [
      "4,,Incident,Workshop",
      "4,,Hazard,Workshop",
      ",Odd,General,Roofs",
      "5,,Hazard,No area",
      "2,,Hazard,Warehouse",
    ],
  );
  for (const wrong of ["{", '{"severity":{"Huge":9}}']) {
    assert.equal(
      (await upload(admin, file, { ...query, words: wrong })).body.error.code,
      "invalid",
    );
  }
});

test("a rare number off the scale is no question, but another scale is", async () => {
  const query = { date: "d", severity: "s" };
  const result = await preview(`d,s\n2025-01-02,44\n${"2025-01-03,4\n".repeat(99)}`, query);
  assert.deepEqual(
    [result.imported, result.preview[0].details],
    [100, [{ label: "s", text: "44" }]],
  );
  assert.equal((await preview("d,s\n2025-01-02,4\nTotal,14", query)).imported, 1);
  assert.ok((await questionsOn("d,s\n2025-01-02,8\n2025-01-03,4", query)).words);
});

test("a column is suggested by its values as well as its heading, or not at all", async () => {
  const columns = {
    "Tipo de vinculación": "Contratista",
    Zona: "Sur",
    "Área o proceso": "Empaque",
    "Fecha de nacimiento": "1990-04-01",
    "Plazo de cierre": "2025-06-30",
    "Fecha de cierre": "2025-05-09",
    Fecha: "2025-05-02",
    "Hazard desc. and location": "Belt has no cover",
    "Nivel de escolaridad": "3",
    "Nivel de riesgo": "600",
    "Tipo de reporte": "Peligro",
    "Responsable del cierre": "Ana",
  };
  const file = `${Object.keys(columns)}\n${Object.values(columns)}`;
  assert.deepEqual((await post("columns", file)).suggested, {
    date: "Fecha",
    resolved: "Fecha de cierre",
    due: "Plazo de cierre",
    area: "Área o proceso",
    text: "Hazard desc. and location",
    category: "Tipo de reporte",
    owner: "Responsable del cierre",
  });
});

test("a sheet with no dates says so", async () => {
  const file = workbook({
    Matriz: [
      ["Proceso", "Peligro", "Nivel"],
      ["Corte", "Ruido", 2],
    ],
  });
  const { notice, suggested } = await post("columns", file);
  assert.match(notice, /no dates/);
  assert.equal(suggested.date, undefined);
  assert.match((await questionsOn(file, { date: "Proceso" })).date, /“Proceso” has no dates/);
});
