import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { startWithSites } from "./support.js";

const file = (...lines) => Buffer.from(lines.join("\n"));
const labels = async (client) => (await client.get("/areas")).items.map(({ label }) => label);
const rowsOf = (csv) => parse(csv, { bom: true, columns: true });
const places = async (client, kind = "reports") =>
  rowsOf(await client.get(`/exports/${kind}.csv`)).map(({ Site, Area }) => `${Site}: ${Area}`);

test("a register's rows go to the area of their site, and a name that repeats is never guessed", async (t) => {
  const { admin } = await startWithSites(t);
  const register = file(
    "Date,Site,Area,Text",
    "2026-01-20,south,Ware house,One",
    "2026-01-21,South,Workshop,Two",
    "2026-01-22,,Workshop,Three",
    "2026-01-23,,Warehouse (North),Four",
    "2026-01-24,,Warehouse,Five",
    "2026-01-25,East,Yard,Six",
  );
  const { suggested } = await admin.post("/imports/columns", register);
  assert.deepEqual([suggested.site, suggested.area], ["Site", "Area"]);
  const path = "/imports/reports?date=Date&site=Site&area=Area&text=Text";
  const { importId, skipped, newAreas } = await admin.post(path, register);
  assert.deepEqual(newAreas, ["Workshop (South)"]);
  assert.deepEqual(
    skipped.map(({ row }) => row),
    [6, 7],
  );
  assert.match(skipped[0].reason, /Several sites have a work area called “Warehouse”/);
  assert.match(skipped[1].reason, /No site is called “East”/);
  assert.deepEqual(await places(admin), [
    "South: Warehouse (South)",
    "South: Workshop (South)",
    "North: Workshop (North)",
    "North: Warehouse (North)",
  ]);

  const exported = Buffer.from(await admin.get("/exports/reports.csv"));
  const again = "/imports/reports?date=Submitted&site=Site&area=Area&dryRun=true";
  const reread = await admin.post(again, exported);
  assert.deepEqual([reread.newAreas, reread.skipped], [[], []]);

  await admin.delete(`/imports/${importId}`);
  assert.deepEqual(await labels(admin), ["Warehouse (North)", "Warehouse (South)", "Workshop"]);
});

test("a payroll places people by site", async (t) => {
  const { admin, southStore, south } = await startWithSites(t);
  const payroll = file("Id,Site,Area", "1,South,Warehouse;Yard", "2,,Warehouse", "3,East,Yard");
  const path = "/imports/people?workerId=Id&site=Site&area=Area";
  for (const query of ["&dryRun=true", ""]) {
    const { imported, skipped, newAreas } = await admin.post(path + query, payroll);
    assert.deepEqual([imported, skipped.map(({ row }) => row)], [1, [3, 4]]);
    assert.deepEqual(newAreas, ["Yard (South)"]);
  }
  const yard = (await admin.get("/areas")).items.find(({ name }) => name === "Yard");
  const worker = (await admin.get("/users")).items.find(({ workerId }) => workerId === "1");
  assert.deepEqual([yard.siteId, worker.areaIds], [south.id, [southStore.id, yard.id]]);
});

test("exports have a site column only in an organisation with sites", async (t) => {
  const { admin, employee, southStore, report, createForeign } = await startWithSites(t);
  const { id } = await report(employee, { area: southStore });
  await admin.post(`/reports/${id}/spot-fix`, { title: "Wiped up" });
  assert.deepEqual(await places(admin, "actions"), ["South: Warehouse (South)"]);
  const plain = await createForeign();
  await plain.report(plain.employee);
  const [row] = rowsOf(await plain.admin.get("/exports/reports.csv"));
  assert.deepEqual([row.Area, "Site" in row], ["Warehouse", false]);
});
