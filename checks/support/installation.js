import assert from "node:assert/strict";
import { join } from "node:path";
import { connect } from "../../server/src/db/connect.js";
import { temporaryFolder } from "../../server/test/support/process.js";
import { emptyDatabase } from "../../server/test/support/server.js";

export const onPostgres = {
  skip: !process.env.TEST_DATABASE_URL && "NOT RUN: it needs TEST_DATABASE_URL",
};

/** Opens a database beside the server that uses it. */
export async function inspect(database, work) {
  const db = await connect(database);
  return work(db).finally(() => db.destroy());
}

/** Fails unless each acknowledged submission is stored once, and every stored report is whole. */
export async function assertStoredOnce(database, acknowledged) {
  const reports = await inspect(database, (db) =>
    db
      .selectFrom("reports")
      .leftJoin("reportEvents", "reportId", "reports.id")
      .select(["clientId", "number", "answers", "to"])
      .orderBy("number")
      .execute(),
  );
  const stored = new Map(reports.map((report) => [report.clientId, report]));
  assert.equal(stored.size, reports.length, "a report or its event is there twice");
  assert.ok(reports.every(({ number, to }, at) => number === at + 1 && to === "submitted"));
  for (const { clientId, answers } of acknowledged) {
    assert.deepEqual(stored.get(clientId)?.answers, answers, `report ${clientId}`);
  }
  return reports.length;
}

/** An empty database that outlives a process, and the variables that point `osr` to it. */
export async function lastingDatabase(test) {
  const { database, drop } = await emptyDatabase();
  test.after(drop);
  if (database.url) return { database, env: { DATABASE_URL: database.url } };
  const folder = temporaryFolder();
  return { database: { file: join(folder, "osr.sqlite") }, env: { OSR_DATA: folder } };
}
