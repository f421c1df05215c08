import assert from "node:assert/strict";
import { withDatabase } from "../../server/src/cli/storage.js";

/** Fails unless each acknowledged submission is stored once, and every stored report is whole. */
export async function assertStoredOnce(database, acknowledged) {
  const reports = await withDatabase(database, (db) =>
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
