import { v7 as newId } from "uuid";
import { insertRows } from "../db/insert.js";
import { prepared } from "../db/prepared.js";
import { derivedColumns, recordDerived } from "./derived.js";
import { countGrowth } from "./growth.js";

/* Every write to a report goes through here, which keeps its order and all totals in step. */

const JSON_COLUMNS = ["answers", "assessment", "original"];

function toColumns(report) {
  const row = { ...report };
  for (const name of JSON_COLUMNS) if (row[name]) row[name] = JSON.stringify(row[name]);
  return row;
}

async function recordChanges(tx, changes) {
  await recordDerived(tx, changes);
  for (const watch of tx.ctx.reportWatchers) await watch(tx, changes);
  tx.afterCommit(() => tx.ctx.events.emit("reportsChanged", changes));
}

const newReport = (tx, number, given) => ({
  id: given.id ?? newId(),
  orgId: tx.org.id,
  number,
  clientId: null,
  authorId: null,
  confidential: false,
  managementOnly: false,
  sensitive: false,
  passOn: null,
  imported: false,
  guest: false,
  guestName: null,
  enteredById: null,
  handlerId: null,
  areaId: null,
  severity: null,
  status: "submitted",
  dangerNow: false,
  hurt: null,
  hazardClass: null,
  topic: null,
  topicLabel: null,
  receivedAt: tx.now,
  firstResponseAt: null,
  resolvedAt: null,
  confirmedAt: null,
  round: 1,
  needsAction: false,
  nextDueDate: null,
  fixWorked: null,
  riskLevel: null,
  cause: null,
  duplicateOfId: null,
  followUpOfId: null,
  secondLookOfId: null,
  assessment: null,
  original: null,
  ...given,
});

const lastNumber = prepared((db, orgId) =>
  db
    .selectFrom("reports")
    .select((eb) => eb.fn.max("number").as("last"))
    .where("orgId", "=", orgId),
);

/** Numbers and stores reports, each `contentOf` a form plus `submittedAt` and any other columns. */
export async function insertReports(tx, given) {
  if (given.length === 0) return [];
  const [{ last }] = await lastNumber(tx.db, tx.org.id);
  const reports = given.map((report, index) => newReport(tx, last + index + 1, report));
  for (const report of reports) Object.assign(report, await derivedColumns(tx.db, report));
  // SQLite's word index takes rising keys several times faster.
  const rows = reports.map(toColumns).sort((a, b) => a.inboxKey - b.inboxKey);
  await insertRows(tx.db, "reports", rows);
  await recordChanges(
    tx,
    reports.map((after) => ({ before: null, after })),
  );
  return reports;
}

const updateReport = prepared((db, id, columns) =>
  db.updateTable("reports").set(columns).where("id", "=", id),
);

/** Makes one change to reports that were read in this transaction, and gives the changed reports. */
export async function changeReports(tx, reports, patch) {
  const changes = [];
  async function change(before) {
    const after = { ...before, ...patch };
    Object.assign(after, await derivedColumns(tx.db, after, before));
    const changed = Object.entries(after).filter(([name, value]) => value !== before[name]);
    if (changed.length === 0) return before;
    await updateReport(tx.db, before.id, toColumns(Object.fromEntries(changed)));
    changes.push({ before, after });
    return after;
  }
  const results = [];
  for (const report of reports) results.push(await change(report));
  if (changes.length > 0) await recordChanges(tx, changes);
  return results;
}

export const changeReport = async (tx, report, patch) =>
  (await changeReports(tx, [report], patch))[0];

/** Removes reports that were read in this transaction. Only undoing their import does that. */
export async function removeReports(tx, reports) {
  const ids = reports.map(({ id }) => id);
  await tx.db.deleteFrom("reports").where("id", "in", ids).execute();
  await recordChanges(
    tx,
    reports.map((before) => ({ before, after: null })),
  );
}

/**
 * Appends to reports' timelines. `kind` is "status" for a move, with `from` and `to`. `asAuthor`
 * marks what the author did as the author, which a confidential report shows without a name.
 */
export async function insertEvents(tx, given) {
  const events = given.map((event) => ({
    id: newId(),
    kind: "status",
    from: null,
    to: null,
    asAuthor: false,
    note: null,
    data: null,
    at: tx.now,
    ...event,
  }));
  const rows = events.map((event) => ({
    ...event,
    data: event.data && JSON.stringify(event.data),
  }));
  // A status can always move, so that a full report can still be closed.
  for (const row of rows.filter(({ kind }) => kind !== "status")) {
    await countGrowth(tx, row.reportId, row.byUserId, row);
  }
  await insertRows(tx.db, "reportEvents", rows);
  return events;
}

/** The first event of a report that someone sent. */
export const submissionEvent = ({ id, authorId, enteredById, submittedAt }) => ({
  reportId: id,
  from: "draft",
  to: "submitted",
  byUserId: enteredById ?? authorId,
  asAuthor: !enteredById,
  data: enteredById && { reason: "on_behalf" },
  at: submittedAt,
});

const reportsWithId = prepared((db, id) =>
  db.selectFrom("reports").selectAll().where("id", "=", id),
);

export const findReport = async (db, id) => (await reportsWithId(db, id))[0];
