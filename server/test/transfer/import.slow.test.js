import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { onSqlite } from "../support/server.js";
import { exported, sharedServer, upload } from "./register.js";
import { workbook } from "./workbook.js";

/* Every record here is invented. */

const { newPlant } = await sharedServer();

const COLUMNS = { date: "Fecha", area: "Área", text: "Qué pasó", severity: "Nivel" };
const HEADER = "Fecha,Área,Qué pasó,Nivel\n";
const factsOf = (rows) =>
  rows.map((row) => [row.Submitted, row.Area, row.Description, row.Severity].join("|"));

test("imported reports count in analytics, notify nobody and stay out of the Inbox", async () => {
  const { admin, supervisor, warehouse } = await newPlant();
  const file = `d,a,t,s,c,r
2026-05-04,warehouse,Oil on the floor,4,Peligro,2026-05-07
2026-05-05 23:30,Patio,Loose rail,2 - Minor,Near miss,
`;
  const query = { date: "d", area: "a", text: "t", severity: "s", category: "c", resolved: "r" };
  const { body } = await upload(admin, file, query);
  assert.deepEqual([body.imported, body.otherCategories, body.newAreas], [2, 1, ["Patio"]]);

  const overview = await admin.get("/analytics");
  assert.deepEqual([overview.total, overview.avgDaysToClose], [2, 3]);
  assert.equal(overview.byArea.find(({ areaId }) => areaId === warehouse.id).count, 1);
  const [first, second] = await exported(admin);
  assert.deepEqual(
    [first.Category, first.Severity, first.Status, first.Imported, first["Reported by"]],
    ["Hazard", "4", "Closed", "Yes", ""],
  );
  assert.deepEqual(
    [second.Submitted, second.Category, second["Other category"]],
    ["2026-05-05 23:30", "General", "Near miss"],
  );
  assert.deepEqual((await supervisor.get("/reports?inbox=true")).items, []);
  assert.deepEqual((await supervisor.get("/notifications")).items, []);
  assert.equal((await admin.get("/templates")).items.length, 1);
});

test("a severity can be a word of the app's, or a grade of a risk matrix", async () => {
  const { admin } = await newPlant();
  const levels = { "Muy bajo": 1, Leve: 1, BAJA: 2, Medium: 3, Alta: 4, Grave: 4, Crítico: 5 };
  const rows = Object.keys(levels).map((word) => `2026-01-05,Patio,${word},${word}`);
  await upload(admin, HEADER + rows.join("\n"), COLUMNS);
  const read = (await exported(admin)).map((row) => [row.Description, Number(row.Severity)]);
  assert.deepEqual(Object.fromEntries(read), levels);
});

test("no label claims that a converted value is what the file said", async () => {
  const { admin } = await newPlant();
  const query = { ...COLUMNS, category: "Tipo" };
  await upload(admin, "Fecha,Área,Qué pasó,Nivel,Tipo\n2026-01-05,WORKSHOP,x,Low,Hazard", query);
  const [row] = await exported(admin);
  assert.deepEqual(Object.entries(row).slice(-3), [
    ["Other category", ""],
    ["Severity as imported", "2"],
    ["Work area as imported", "Workshop"],
  ]);
});

test("a category can be plural or short, and the preview names those that are unknown", async () => {
  const { admin } = await newPlant();
  const wordings = {
    "Unsafe condition": ["unsafe conditions", "CONDICIONES INSEGURAS", "Condición"],
    Hazard: ["Hazards", "Peligros"],
    "Training need": ["Training", "Capacitaciones", "Necesidades de capacitación"],
    Incident: ["incidents", "Incidentes"],
    General: ["Generales", "Near miss", "near-miss", "Unsafe act"],
  };
  const fileOf = (words) => ["d,c", ...words.map((word) => `2026-01-05,${word}`)].join("\n");
  const query = { date: "d", category: "c" };
  const { body } = await upload(admin, fileOf(Object.values(wordings).flat()), query);
  assert.deepEqual(
    (await exported(admin)).map((row) => row.Category),
    Object.entries(wordings).flatMap(([category, words]) => words.map(() => category)),
  );
  assert.deepEqual([body.otherCategories, body.otherWordings], [3, ["Near miss", "Unsafe act"]]);

  const many = fileOf(Array.from({ length: 300 }, (_, at) => `Kind ${at} ${"x".repeat(99)}`));
  const { body: preview } = await upload(admin, many, { ...query, dryRun: true });
  assert.deepEqual(
    [preview.otherCategories, preview.otherWordings.length, preview.otherWordings[0].length],
    [300, 20, 40],
  );
});

test("an area is matched despite spaces and punctuation, unless that would be a guess", async () => {
  const { admin } = await newPlant();
  for (const name of ["Línea 11", "Piso 1", "Car park", "Carpark"]) {
    await admin.post("/areas", { name });
  }
  const filedUnder = {
    "Work shop": "Workshop",
    "ware-house": "Warehouse",
    "Warehouse.": "Warehouse",
    LINEA11: "Línea 11",
    "Línea 1-1": "Línea 1-1",
    "Piso-1": "Piso 1",
    "Piso -1": "Piso -1",
    carpark: "Carpark",
    "Car-park": "Car-park",
    "Paint shop": "Paint shop",
    Paintshop: "Paint shop",
  };
  const file =
    HEADER +
    Object.keys(filedUnder)
      .map((name) => `2026-01-05,${name},${name},1\n`)
      .join("");
  for (const dryRun of [true, false]) {
    const { body } = await upload(admin, file, { ...COLUMNS, dryRun });
    assert.deepEqual(body.newAreas, ["Línea 1-1", "Piso -1", "Car-park", "Paint shop"]);
    assert.equal(body.preview[0].area, "Workshop");
  }
  const filed = (await exported(admin)).map((row) => [row.Description, row.Area]);
  assert.deepEqual(Object.fromEntries(filed), filedUnder);
  const { body: again } = await upload(admin, file, COLUMNS);
  assert.deepEqual([again.imported, again.newAreas], [0, []]);
});

test("identical rows stay separate, and a repeated or mended file adds only what is new", async () => {
  const { admin } = await newPlant();
  const twins = `${HEADER}2026-01-05,Patio,Hueco,2\n2026-01-05,Patio,Hueco,2\n`;
  const counts = async (file) => {
    const { body } = await upload(admin, file, COLUMNS);
    return [body.imported, body.alreadyImported, body.skipped.length];
  };
  assert.deepEqual(await counts(`${twins}ayer,Patio,Cable,3`), [2, 0, 1]);
  assert.deepEqual(await counts(`${twins}ayer,Patio,Cable,3`), [0, 2, 1]);
  assert.deepEqual(await counts(`${twins}2026-01-06,Patio,Cable,3`), [1, 2, 0]);
  const savedByExcel = `${twins.replaceAll("2026-01-05", "5/01/2026")}16/01/2026,Patio,Goteo,1`;
  assert.deepEqual(await counts(savedByExcel.replaceAll(",", ";")), [1, 2, 0]);
  assert.equal((await exported(admin)).length, 4);
  assert.equal((await upload((await newPlant()).admin, twins, COLUMNS)).body.imported, 2);
});

test("one file imported three times at once is stored once, with its progress", async () => {
  const { admin } = await newPlant();
  const file = HEADER + "2026-01-05,Patio,Hueco,2\n".repeat(450);
  const importId = randomUUID();
  const replies = await Promise.all(
    [{ importId }, {}, {}].map((more) => upload(admin, file, { ...COLUMNS, ...more })),
  );
  assert.equal(
    replies.reduce((sum, { body }) => sum + body.imported, 0),
    450,
  );
  assert.deepEqual(await admin.get(`/imports/${importId}`), { rows: 450, done: 450 });
  const stranger = (await newPlant()).admin;
  assert.equal((await stranger.send("GET", `/imports/${importId}`)).status, 404);
});

test("each row that cannot be taken is listed with its number and reason", async () => {
  const { admin } = await newPlant();
  const rows = [
    ['2026-01-05,Patio,"Two\nlines",1,', null],
    ["", null],
    [",Patio,x,1,", /no date/],
    ["2026-02-30,Patio,x,1,", /“2026-02-30” is not a date.*Check that the day exists/],
    ["1969-05-01,Patio,x,1,", /from 1970/],
    ["2026-06-16,Patio,x,1,", /future/],
    [`2026-01-05,${"a".repeat(61)},x,1,`, /work area/],
    [`2026-01-05,Patio,${"x".repeat(2001)},1,`, /2,000 characters/],
    [`2026-01-05,Patio,${"👷🏽".repeat(2000)},1,`, null],
    ["2026-01-05,Patio,a\0b,1,", null],
    ["2026-01-05,Patio,x,1,2026-01-04", /before/],
    ["2026-01-05,Patio,oil, water, sand,1,", /more cells/],
  ];
  const file = ["Fecha,Área,Qué pasó,Nivel,Cierre", ...rows.map(([row]) => row)].join("\n");
  const { body } = await upload(admin, file, { ...COLUMNS, resolved: "Cierre" });
  const expected = rows.map(([, reason], at) => ({ row: at + 2, reason })).filter((r) => r.reason);
  assert.equal(body.imported, 3);
  assert.deepEqual(
    body.skipped.map(({ row }) => row),
    expected.map(({ row }) => row),
  );
  expected.forEach(({ reason }, at) => assert.match(body.skipped[at].reason, reason));
});

test("an ambiguous date order is asked for, and a dry run stores nothing", async () => {
  const { admin } = await newPlant();
  const file = `${HEADER}03/04/2026,Patio,Hueco,2`;
  const asked = await upload(admin, file, COLUMNS);
  assert.equal(asked.status, 422);
  assert.match(asked.body.error.fields.dateOrder, /03\/04\/2026/);
  for (const [dateOrder, day] of Object.entries({ dmy: "2026-04-03", mdy: "2026-03-04" })) {
    const { body } = await upload(admin, file, { ...COLUMNS, dateOrder, dryRun: true });
    assert.deepEqual([body.imported, body.preview[0].day], [1, day]);
  }
  assert.deepEqual(await exported(admin), []);
  assert.equal((await admin.get("/areas")).items.length, 2);
});

test("the same table gives the same reports however it was saved", async () => {
  const text = 'Baño: 5" de agua; “urgente”';
  const csv = `${HEADER}2026-03-14,Taller eléctrico,"${text.replace('"', '""')}",3\n`;
  const semicolons = `Registro de 2026;;;\r\n\r\nFECHA;area;Que paso;Nivel\r\n;;;\r\n14/3/26;Taller eléctrico;"${text.replace('"', '""')}";3,0\r\n`;
  const table = (serial) => [
    ["Registro"],
    [],
    [null, ...Object.values(COLUMNS)],
    [null, { serial }, "Taller eléctrico", text, 3],
  ];
  const files = [
    [`\uFEFF${csv}`],
    [semicolons],
    [Buffer.from(csv.replace("“", "\x93").replace("”", "\x94"), "latin1"), "windows-1252"],
    [Buffer.from(`\uFEFF${csv.replaceAll(",", "\t")}`, "utf16le"), "utf-16le"],
    [workbook({ Portada: [["Registro"]], Datos: table(46095) })],
    [workbook({ Datos: table(46095 - 1462) }, { properties: 'date1904="1"' })],
  ];
  for (const [file, encoding] of files) {
    const { admin } = await newPlant();
    if (encoding) assert.ok((await upload(admin, file, COLUMNS)).body.error.fields.encoding);
    await upload(admin, file, { ...COLUMNS, ...(encoding && { encoding }) });
    assert.deepEqual(factsOf(await exported(admin)), [
      `2026-03-14 12:00|Taller eléctrico|${text}|3`,
    ]);
  }
});

test("a file's columns come with samples and a suggested meaning", async () => {
  const { admin } = await newPlant();
  const rows = [
    ["Informe anual"],
    ["Fecha de cierre", "Fecha", "Nota", "Nota", "Sede"],
    [{ serial: 46096 }, { serial: 46095.5 }, "a", "b", "Norte"],
  ];
  const file = workbook({ 2026: rows, Vacía: [] });
  const { columns, suggested, sheets } = await admin.post("/imports/columns", file);
  assert.deepEqual(suggested, { resolved: "Fecha de cierre", date: "Fecha", area: "Sede" });
  assert.deepEqual(columns[1], { name: "Fecha", samples: ["2026-03-14 12:00:00"] });
  assert.deepEqual(columns[3], { name: "Nota (2)", samples: ["b"] });
  assert.deepEqual(sheets, ["2026", "Vacía"]);

  for (const text of ["Novedad", "Descripción"]) {
    const csv = Buffer.from(`Fecha,Tipo de novedad,Novedad,${text}\n2026-01-05,a,b,c`);
    assert.equal((await admin.post("/imports/columns", csv)).suggested.text, text);
  }
});

test("a file that cannot be read is refused whole, with the cause", async () => {
  const { admin, manager } = await newPlant();
  const good = HEADER + "2026-01-05,Patio,Hueco,2\n".repeat(300);
  const sheet = workbook({ a: [Object.values(COLUMNS)] });
  const claimingMore = Buffer.from(sheet);
  const sizeAt = claimingMore.indexOf("PK\x01\x02", 0, "latin1") + 24;
  claimingMore.writeUInt32LE((IMPORT_LIMITS.unpackedMegabytes + 1) * MEGABYTE, sizeAt);
  const manyAreas = Array.from({ length: 501 }, (_, at) => `2026-01-05,Area ${at},x,1`).join("\n");
  const cases = [
    ["", 422, "empty_file"],
    ["Day,Place\n2026-01-05,Patio", 422, "no_such_column"],
    [`${good}2026-01-05,Patio,"never closed,2\n`, 422, "broken_row"],
    [`${good}2026-01-05,Patio,"runs on,2\n2026-01-05,Patio,"next",2\n`, 422, "broken_row"],
    [HEADER + manyAreas, 422, "too_many_areas"],
    [sheet.subarray(0, 200), 422, "not_a_workbook"],
    [workbook({ a: [] }, { parts: { "xl/sheet0.xml": "<row><c" } }), 422, "not_a_workbook"],
    [
      workbook({ a: [] }, { parts: { "xl/sheet0.xml": "<row><c/>".repeat(9) } }),
      422,
      "not_a_workbook",
    ],
    [`${HEADER}2026-01-05${",".repeat(5000)}`, 413, "too_many_columns"],
    [claimingMore, 413, "unpacks_too_large"],
  ];
  for (const [file, status, code] of cases) {
    const reply = await upload(admin, file, COLUMNS);
    assert.deepEqual([reply.status, reply.body.error?.code], [status, code]);
  }
  assert.deepEqual(await exported(admin), []);
  assert.equal((await upload(manager, good, COLUMNS)).status, 403);
});

test("a file with too many rows is refused whole", onSqlite, async () => {
  const { admin } = await newPlant();
  const reply = await upload(admin, HEADER + ",,x,\n".repeat(IMPORT_LIMITS.rows + 1), COLUMNS);
  assert.deepEqual([reply.status, reply.body.error?.code], [413, "too_many_rows"]);
  assert.deepEqual(await exported(admin), []);
});
