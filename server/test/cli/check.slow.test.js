import assert from "node:assert/strict";
import { closeSync, openSync, statSync, writeSync } from "node:fs";
import { test } from "node:test";
import { sql } from "kysely";
import { withDatabase } from "../../src/cli/storage.js";
import { cutLoose } from "../../src/sign-in/cut-loose.js";
import { createPlant } from "../support/plant.js";
import { inFolder, lastingDatabase, osr } from "../support/process.js";
import { onSqlite, startServer } from "../support/server.js";

async function servePlant(t, { database }) {
  const server = await startServer(t, { database });
  const plant = await createPlant(server);
  const { employee, otherEmployee, supervisor, report } = plant;
  await report(otherEmployee, { text: "Guard missing on saw MC-07", severity: 5, danger: true });
  const { id } = await report(employee, { text: "Oil by the press" });
  await report(employee, { text: "Oil on the stairs", severity: 1 });
  await supervisor.post(`/reports/${id}/status`, { to: "in_review" });
  await supervisor.patch(`/reports/${id}`, { severity: 4 });
  return { server, ...plant };
}

const DERIVED_FAULTS = {
  "totals by area": `update "reportCounts" set submitted = submitted + 1`,
  "totals by author": `delete from "authorCounts"`,
  "analytics facts": `update "reportFacts" set latest = 0`,
  "search vocabulary": `delete from vocabulary where word = 'press'`,
  "Inbox order": `update reports set "inboxKey" = 5 where number = 1`,
  "search words": `update reports set words = 'nothing' where number = 3`,
};

test("check names each kind of derived data that is out of step, and repair restores every reply", async (t) => {
  const place = await lastingDatabase(t);
  const { server, manager, employee } = await servePlant(t, place);
  const replies = () =>
    Promise.all([
      ...["/reports", "/reports/counts", "/analytics", "/reports?q=pre", "/reports?q=oil"].map(
        (path) => manager.get(path),
      ),
      employee.get("/reports/counts?mine=true"),
    ]);
  const before = await replies();
  const sound = await osr(["check"], place);
  assert.equal(sound.code, 0, sound.output);

  for (const statement of Object.values(DERIVED_FAULTS))
    await sql.raw(statement).execute(server.ctx.db);
  const spoilIndex = place.database.url
    ? sql`drop index "reportWords"`
    : sql`delete from "reportWords" where rowid = (select max(rowid) from "reportWords")`;
  await spoilIndex.execute(server.ctx.db);
  const spoilt = await osr(["check"], place);
  assert.equal(spoilt.code, 1);
  for (const name of [...Object.keys(DERIVED_FAULTS), "word index"]) {
    assert.ok(spoilt.output.includes(`Out of step with the reports: ${name}\n`), spoilt.output);
  }

  const repaired = await osr(["check", "--repair"], place);
  assert.equal(repaired.code, 0, repaired.output);
  assert.deepEqual(await replies(), before);
  await server.close();
});

test("the data stays sound through an undone import and a report parted from its author", async (t) => {
  const place = await lastingDatabase(t);
  const { server, org, admin, employee, report } = await servePlant(t, place);
  const file = Buffer.from("Date,What\n2026-01-05,Loose rail\n2026-01-06,Dim lamp\n");
  const { importId } = await admin.post("/imports/reports?date=Date&text=What&openRows=true", file);
  const hidden = await report(employee, { confidential: true });
  await employee.post(`/reports/${hidden.id}/comments`, { text: "Still there" });
  await admin.delete(`/imports/${importId}`);
  await server.ctx.write(org.id, (tx) => cutLoose(tx, employee.user));
  const allowances = await server.ctx.db.selectFrom("allowances").select("key").execute();
  assert.deepEqual(
    allowances.filter(({ key }) => key.includes(employee.user.id)),
    [],
  );
  await server.close();
  const { code, output } = await osr(["check"], place);
  assert.equal(code, 0, output);
});

test("a lost report fails the check, with or without repair", async (t) => {
  const place = await lastingDatabase(t);
  await (await servePlant(t, place)).server.close();
  await withDatabase(place.database, (db) =>
    db.deleteFrom("reports").where("number", "=", 2).execute(),
  );
  const { code, output } = await osr(["check", "--repair"], place);
  assert.equal(code, 1);
  assert.match(output, /Timeline entries whose report is missing: 3\nRestore the last backup/);
});

test("a missing or damaged file fails the check with a plain message", onSqlite, async (t) => {
  const place = inFolder();
  assert.deepEqual(await osr(["check"], place), {
    code: 1,
    output: `${place.database.file} does not exist.\n`,
  });
  await (await servePlant(t, place)).server.close();
  const { size } = statSync(place.database.file);
  const descriptor = openSync(place.database.file, "r+");
  writeSync(descriptor, Buffer.alloc(size / 4, 0xff), 0, size / 4, size / 2);
  closeSync(descriptor);
  const { code, output } = await osr(["check"], place);
  assert.equal(code, 1);
  assert.match(output, /damaged|malformed/);
  assert.doesNotMatch(output, /\n\s+at /);
});
