import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { findLosses, findStaleDerived } from "../../src/integrity/verify.js";
import { createPlant } from "../support/plant.js";
import { temporaryFolder } from "../support/process.js";
import { startServer } from "../support/server.js";
import { exported, imported } from "./register.js";

/* Every record here is invented. */

async function setUp(t) {
  const server = await startServer(t, { at: "2026-06-15T15:00:00Z" });
  return { server, ...(await createPlant(server)) };
}

const QUERY = { date: "d", area: "a", text: "t", resolved: "c", action: "x", openRows: true };
const fileOf = (...rows) => ["d,a,t,c,x", ...rows].join("\n");
const undo = (admin, { importId }) => admin.send("DELETE", `/imports/${importId}`);
const areaNames = async (admin) => (await admin.get("/areas")).items.map(({ name }) => name);

const READS = [
  "/analytics",
  "/reports",
  "/reports?q=rail",
  "/reports/counts",
  "/actions",
  "/areas",
];
const everything = (admin) => Promise.all(READS.map((path) => admin.get(path)));

async function assertWhole({ ctx }) {
  assert.deepEqual([...(await findLosses(ctx.db)), ...(await findStaleDerived(ctx.db))], []);
}

test("an import is listed, and Undo leaves every list and figure as it was", async (t) => {
  const plant = await setUp(t);
  const { admin } = plant;
  await plant.report(plant.employee);
  const before = await everything(admin);
  const closed = Array.from({ length: 600 }, (_, at) => `2026-05-04,Yard,Rail ${at},2026-05-06,`);
  const file = fileOf(...closed, "2026-05-05,Warehouse,Open rail,,Weld it", "never,Kiln,x,,");
  const result = await imported(admin, file, { ...QUERY, fileName: "log.csv" });
  assert.deepEqual((await admin.get("/imports")).items, [
    {
      id: result.importId,
      at: "2026-06-15T15:00:00.000Z",
      by: { id: admin.user.id, displayName: admin.user.displayName },
      fileName: "log.csv",
      imported: 601,
      updated: 0,
      skipped: 1,
      finished: true,
    },
  ]);

  assert.equal((await undo(admin, result)).status, 204);
  assert.deepEqual(await everything(admin), before);
  assert.deepEqual((await admin.get("/imports")).items, []);
  assert.equal((await undo(admin, result)).status, 404);
  await plant.report(plant.employee);
  await assertWhole(plant.server);
});

test("undoing a newer copy puts back what it changed, the latest copy first", async (t) => {
  const { admin, server } = await setUp(t);
  await imported(
    admin,
    fileOf("2026-05-04,Yard,Lose rail,,Weld it", "2026-05-04,Yard,Pothole,,"),
    QUERY,
  );
  const before = await everything(admin);
  const second = await imported(
    admin,
    fileOf("2026-05-04,Yard,Loose rail,2026-05-08,", "2026-05-04,Yard,Pothole,,Fill it"),
    QUERY,
  );
  const { items: actions } = await admin.get("/actions");
  assert.deepEqual(
    actions.map(({ title, status }) => [title, status]),
    [
      ["Fill it", "open"],
      ["Weld it", "done"],
    ],
  );
  const third = await imported(admin, fileOf("2026-05-04,Yard,Loose rail,2026-05-09,"), QUERY);

  const refused = await undo(admin, second);
  assert.deepEqual([refused.status, refused.body.error.code], [409, "changed_again"]);
  for (const each of [third, second]) assert.equal((await undo(admin, each)).status, 204);
  assert.deepEqual(await everything(admin), before);
  await assertWhole(server);
});

test("Undo refuses by name, and removes nothing, once people have worked on reports", async (t) => {
  const plant = await setUp(t);
  const { admin, supervisor } = plant;
  const rows = ["One,2026-05-05", "Two,", "Three,", "Four,"].map(
    (row) => `2026-05-04,Warehouse,${row},`,
  );
  const result = await imported(admin, fileOf(...rows), QUERY);
  const idOf = async (number) => (await admin.get(`/reports?q=${number}`)).items[0].id;
  await supervisor.post(`/reports/${await idOf(1)}/comments`, { text: "It is back" });
  await supervisor.post(`/reports/${await idOf(2)}/status`, { to: "in_review" });
  const { id } = await plant.report(plant.employee);
  await supervisor.post(`/reports/${id}/duplicate`, { originalId: await idOf(4) });

  const { status, body } = await undo(admin, result);
  assert.equal(status, 409);
  assert.match(body.error.message, /3 of its reports: #1, #2, #4\./);
  assert.equal((await exported(admin)).length, 5);
});

test("an area goes with the last import that used it, unless something else does", async (t) => {
  const plant = await setUp(t);
  const { admin } = plant;
  const rowsIn = (text, ...areas) => fileOf(...areas.map((area) => `2026-05-04,${area},${text},,`));
  const first = await imported(admin, rowsIn("Oil", "Own", "Shared", "Staffed", "Workshop"), QUERY);
  const second = await imported(admin, rowsIn("Smoke", "Shared"), QUERY);
  const staffed = (await admin.get("/areas")).items.find(({ name }) => name === "Staffed");
  await admin.patch(`/users/${plant.employee.user.id}`, { areaIds: [staffed.id] });
  await undo(admin, first);
  assert.deepEqual(await areaNames(admin), ["Shared", "Staffed", "Warehouse", "Workshop"]);
  await undo(admin, second);
  assert.deepEqual(await areaNames(admin), ["Staffed", "Warehouse", "Workshop"]);
});

test("what version 1.1.0 imported is recognised, listed and can be undone", async (t) => {
  // It holds one sent report, an import of the first two rows below, and one of the third's date and area.
  const file = join(temporaryFolder(), "osr.sqlite");
  writeFileSync(
    file,
    gunzipSync(readFileSync(new URL("imported-by-1.1.0.sqlite.gz", import.meta.url))),
  );
  const upgraded = await startServer(t, { at: "2027-02-01T15:00:00Z", database: { file } });
  const admin = await upgraded.signIn("admin@north.example");
  const { items: earlier } = await admin.get("/imports");
  assert.deepEqual(
    earlier.map((one) => [one.imported, one.by]),
    [
      [1, null],
      [2, null],
    ],
  );

  const copy =
    "n;d;a;t\n1;2025-02-03;Warehouse;Loose rail\n2;2025-02-04;Yard;Deep pothole\n3;2025-03-05;Kiln;Hot door";
  const result = await imported(admin, copy, { key: "n", date: "d", area: "a", text: "t" });
  assert.deepEqual([result.imported, result.updated, result.alreadyImported], [0, 1, 2]);

  for (const { id } of earlier) await admin.delete(`/imports/${id}`);
  assert.deepEqual(
    (await exported(admin)).map((row) => row.Imported),
    ["No"],
  );
  assert.deepEqual(await areaNames(admin), ["Warehouse", "Workshop"]);
  assert.deepEqual((await admin.get("/imports")).items, []);
  await assertWhole(upgraded);
});
