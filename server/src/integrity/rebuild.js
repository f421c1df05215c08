import { CHECK_TOTALS, recountChecks } from "../checklists/totals.js";
import { bytesOf, runsByBytes } from "../db/by-bytes.js";
import { dialectOf } from "../db/dialect.js";
import { DERIVED_TABLES, derivedColumns, recordDerived } from "../reports/derived.js";

const REPORTS_A_READ = 1024;

/** Every table that `derive` fills. */
export const REBUILT_TABLES = [...DERIVED_TABLES, CHECK_TOTALS];

const everyOrg = (db) => db.selectFrom("orgs").selectAll().orderBy("id");

async function* reportsOf(db, org) {
  const after = (number) =>
    db
      .selectFrom("reports")
      .where("orgId", "=", org.id)
      .where("number", ">", number)
      .orderBy("number");
  for (let last = 0; ;) {
    const sizes = await after(last)
      .select(["number", bytesOf("answers").as("bytes")])
      .limit(REPORTS_A_READ)
      .execute();
    if (sizes.length === 0) return;
    for (const run of runsByBytes(sizes)) {
      yield await after(last).selectAll().limit(run.length).execute();
      last = run.at(-1).number;
    }
  }
}

/**
 * Works out the derived tables from the reports and checks in `source`, into the empty ones of `target`.
 * Calls `onStale(report, columns)` for each report whose own derived columns should be otherwise.
 */
export async function derive(source, target, onStale) {
  for (const org of await everyOrg(source).execute()) {
    for await (const reports of reportsOf(source, org)) {
      for (const report of reports) {
        const columns = Object.entries(await derivedColumns(source, report));
        const stale = Object.fromEntries(columns.filter(([name, value]) => report[name] !== value));
        if (Object.keys(stale).length > 0) await onStale(Object.assign(report, stale), stale);
      }
      const changes = reports.map((after) => ({ before: null, after }));
      await recordDerived({ db: target, source, org }, changes);
    }
  }
  await recountChecks(source, target);
}

/** Makes everything that is derived from reports anew. `db` is a transaction. */
export async function rebuildDerived(db) {
  // Takes every organisation's turn to write, so that a running server waits.
  await dialectOf(db).lockRows(everyOrg(db)).execute();
  await dialectOf(db).dropWordIndex(db);
  for (const { table } of REBUILT_TABLES) await db.deleteFrom(table).execute();
  await derive(db, db, ({ seq }, columns) =>
    db.updateTable("reports").set(columns).where("seq", "=", seq).execute(),
  );
  await dialectOf(db).createWordIndex(db);
}
