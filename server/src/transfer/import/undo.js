import { setImmediate as nextTurn } from "node:timers/promises";
import { rollup, sort } from "d3-array";
import { saveAreas } from "../../areas/areas.js";
import { signalMembers } from "../../live/signals.js";
import { notFound, Refusal } from "../../refusal.js";
import { removeReports } from "../../reports/store.js";
import { findImportForm } from "./form.js";
import { changeImport, findImport } from "./history.js";
import { loadImported } from "./plan.js";
import { removeActions, rewrite } from "./store.js";
import { inTurn } from "./turns.js";
import { wasWorkedOn } from "./worked-on.js";

const PAGE = 200;
const MOST_NAMED = 20;
/** The tables that name areas in a column `areaId`, and those that list them in `areaIds`. */
const NAMING_AN_AREA = ["posters", "reports", "checks"];
const LISTING_AREAS = ["users", "schedules"];

const reportsOf = (db, { orgId, id }) =>
  db.selectFrom("reports").where("orgId", "=", orgId).where("importId", "=", id);

const changesOf = (db, { orgId, id }) =>
  db
    .selectFrom("importChanges")
    .where("importChanges.orgId", "=", orgId)
    .where("importChanges.importId", "=", id);

/**
 * The numbers of the reports that stand in the way of undoing an import.
 * @public A worker thread calls it by name.
 */
export async function findObstacles(db, past) {
  // Asked for this order, SQLite would go through all the organisation's reports by number.
  const numbersOf = async (query) =>
    sort(new Set((await query.select("reports.number").execute()).map(({ number }) => number)));
  const changed = changesOf(db, past).innerJoin("reports", "reports.id", "importChanges.reportId");
  const changedAgain = changed
    .innerJoin("importChanges as later", "later.reportId", "reports.id")
    .whereRef("later.seq", ">", "importChanges.seq")
    .where("later.importId", "!=", past.id)
    .where("reports.importId", "!=", past.id);
  const workedOn = [
    ...(await numbersOf(reportsOf(db, past).where(wasWorkedOn))),
    ...(await numbersOf(changed.where(wasWorkedOn))),
  ];
  return { worked_on: [...new Set(workedOn)], changed_again: await numbersOf(changedAgain) };
}

function refuseIfAny(name, numbers) {
  if (numbers.length === 0) return;
  const named = numbers.slice(0, MOST_NAMED).map((number) => `#${number}`);
  const list = named.join(", ") + (numbers.length > MOST_NAMED ? " …" : "");
  throw new Refusal(409, `transfer:${name}`, { values: { count: numbers.length, list } });
}

/** Someone may begin to work on a report while the pages before it are being undone. */
async function requireUntouched({ db }, ids) {
  const touched = await db
    .selectFrom("reports")
    .select("number")
    .where("id", "in", ids)
    .where(wasWorkedOn)
    .execute();
  refuseIfAny(
    "worked_on",
    touched.map(({ number }) => number),
  );
}

/* Each of these undoes a page, and gives how many reports it held. */

async function restorePage(tx, past) {
  const changes = await changesOf(tx.db, past)
    .selectAll()
    .orderBy("seq", "desc")
    .limit(PAGE)
    .execute();
  if (changes.length === 0) return 0;
  // Of two changes to one report, the earlier knows what it was before the import.
  const records = new Map(changes.map(({ reportId, before }) => [reportId, before]));
  await requireUntouched(tx, [...records.keys()]);
  const form = await findImportForm(tx.db, tx.org.id);
  for (const [id, stored] of await loadImported(tx.db, tx.org.id, [...records.keys()])) {
    await rewrite(tx, form, stored, records.get(id), false);
  }
  await tx.db
    .deleteFrom("importChanges")
    .where(
      "seq",
      "in",
      changes.map(({ seq }) => seq),
    )
    .execute();
  await changeImport(tx, past.id, (eb) => ({ updated: eb("updated", "-", changes.length) }));
  return changes.length;
}

async function removePage(tx, past) {
  const reports = await reportsOf(tx.db, past).selectAll().limit(PAGE).execute();
  if (reports.length === 0) return 0;
  const ids = reports.map(({ id }) => id);
  await requireUntouched(tx, ids);
  await removeActions(tx, ids);
  await removeReports(tx, reports);
  const later = await tx.db
    .deleteFrom("importChanges")
    .where("reportId", "in", ids)
    .returning("importId")
    .execute();
  for (const [id, count] of rollup(
    later,
    (rows) => rows.length,
    (row) => row.importId,
  )) {
    await changeImport(tx, id, (eb) => ({ updated: eb("updated", "-", count) }));
  }
  await changeImport(tx, past.id, (eb) => ({ imported: eb("imported", "-", ids.length) }));
  return ids.length;
}

/** An area that one import created and another used goes with the last of them. */
async function removeUnusedAreas(tx) {
  const { db, org } = tx;
  const listedIn = async (query) =>
    (await query.select("areaIds").where("orgId", "=", org.id).execute()).flatMap(
      ({ areaIds }) => areaIds,
    );
  const unused = new Set(await listedIn(db.selectFrom("imports").where("undone", "=", true)));
  for (const table of LISTING_AREAS) {
    for (const id of await listedIn(db.selectFrom(table))) unused.delete(id);
  }
  if (unused.size === 0) return;
  const naming = (eb, table) =>
    eb.selectFrom(table).select("areaId").whereRef("areaId", "=", "areas.id");
  await db
    .deleteFrom("areas")
    .where("id", "in", [...unused])
    .where((eb) => eb.and(NAMING_AN_AREA.map((table) => eb.not(eb.exists(naming(eb, table))))))
    .execute();
  // An area that has lost its namesake no longer shows its site.
  await saveAreas(tx);
}

/**
 * Removes the reports that an import added and puts back what it changed, a page to a transaction.
 * If it is interrupted, the import stays listed with what is left, and can be undone again.
 */
export const undoImport = (ctx, orgId, id) =>
  inTurn(ctx, orgId, async (write) => {
    if (!(await findImport(ctx.db, orgId, id))) throw notFound();
    const past = { orgId, id };
    const obstacles = await ctx.offload(import.meta.url, "findObstacles", past);
    for (const [name, numbers] of Object.entries(obstacles)) refuseIfAny(name, numbers);
    for (const undoPage of [restorePage, removePage]) {
      while ((await write((tx) => undoPage(tx, past))) > 0) await nextTurn();
    }
    await write(async (tx) => {
      await changeImport(tx, id, { undone: true, fileName: null });
      await removeUnusedAreas(tx);
      signalMembers(tx, "areas");
    });
  });
