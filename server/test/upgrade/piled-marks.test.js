import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { sql } from "kysely";
import { withDatabase } from "../../src/cli/storage.js";
import { up as boundText } from "../../src/db/migrations/018-bounded-text.js";
import { createPlant } from "../support/plant.js";
import { inFolder } from "../support/process.js";
import { startServer } from "../support/server.js";
import { FIXTURES } from "./record.js";

const textWith = (pairs) => `Válvula MC-07 a${"\u0301\u0316".repeat(pairs)} suelta`;

async function storePile(db) {
  const { id, answers } = await db
    .selectFrom("reports")
    .selectAll()
    .where("number", "=", 1)
    .executeTakeFirst();
  answers.find(({ value }) => typeof value === "string" && value.includes(" ")).value =
    textWith(15_950);
  await sql`update reports set summary = ${textWith(15_950)}, answers = ${JSON.stringify(answers)}
    where id = ${id}`.execute(db);
  return id;
}

async function assertCut(reader, id) {
  const { summary, answers } = await reader.get(`/reports/${id}`);
  assert.equal(summary, textWith(4));
  assert.ok(answers.some(({ value }) => value === textWith(4)));
}

test("an upgrade cuts a stored pile of marks, and finds stored codes without their gaps", async (t) => {
  const { database } = inFolder();
  writeFileSync(
    database.file,
    gunzipSync(readFileSync(new URL("1.1.0/database.sqlite.gz", FIXTURES))),
  );
  const id = await withDatabase(database, storePile);
  const admin = await (await startServer(t, { database })).signIn("admin@demo.example");
  await assertCut(admin, id);
  assert.deepEqual(
    (await admin.get("/reports?q=mc07")).items.map((item) => item.id),
    [id],
  );
});

test("the same step cuts a pile on the database that the tests run on", async (t) => {
  const server = await startServer(t);
  const { employee, report } = await createPlant(server);
  await report(employee);
  const id = await storePile(server.ctx.db);
  await boundText(server.ctx.db);
  await assertCut(employee, id);
});
