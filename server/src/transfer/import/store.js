import { insertAction, todayOf, updateAction } from "../../actions/store.js";
import { addArea } from "../../areas/areas.js";
import { insertRows } from "../../db/insert.js";
import { signalMembers } from "../../live/signals.js";
import { changeReport, insertReports } from "../../reports/store.js";
import { dayOf } from "../../time.js";
import { areaFinder, storedPlaces, unstoredNameOf } from "./areas.js";
import { importFormFor } from "./form.js";
import { isWritten } from "./plan.js";
import { columnsOf } from "./record.js";

/** Removes these reports' actions, and the notifications that were sent about them. */
export async function removeActions(tx, reportIds) {
  const removed = await tx.db
    .deleteFrom("actions")
    .where("reportId", "in", reportIds)
    .returning("id")
    .execute();
  if (removed.length === 0) return;
  await tx.db.deleteFrom("notifications").where("reportId", "in", reportIds).execute();
  signalMembers(tx, "actions", "notifications");
}

/**
 * Makes a report's action that of its record. Nobody is told. Reminders follow only for an action
 * that is `agreed`, with an owner and a due date from the file, and that is not yet late.
 */
async function writeAction(tx, report, record, { stored, agreed }) {
  if (!record.action) return stored && removeActions(tx, [report.id]);
  const action = stored ?? (await insertAction(tx, report, record.action));
  const doneAt = record.open ? null : (record.resolvedAt ?? tx.now);
  const written = await updateAction(tx, report, action, {
    ...record.action,
    areaId: report.areaId,
    status: record.open ? "open" : "done",
    doneAt,
    doneOn: doneAt && dayOf(doneAt, tx.org.timezone),
  });
  if (agreed && written.dueDate >= todayOf(tx)) return;
  await tx.db.updateTable("actions").set({ alertOn: null }).where("id", "=", action.id).execute();
}

/** Gives a stored report, as `loadImported` found it, another record. */
export async function rewrite(tx, form, { report, action }, record, agreed) {
  const changed = await changeReport(tx, report, columnsOf(form, record));
  await writeAction(tx, changed, record, { stored: action, agreed });
}

/** Creates the areas that these records are the first to need, and gives their ids. */
async function createAreas(tx, records) {
  const needing = records.filter(({ areaId }) => unstoredNameOf(areaId));
  if (needing.length === 0) return [];
  const areas = areaFinder(await storedPlaces(tx.db, tx.org.id));
  const created = [];
  for (const record of needing) {
    const name = unstoredNameOf(record.areaId);
    if (!areas.findInFull(name)) created.push(areas.add(await addArea(tx, areas.read(name))).id);
    record.areaId = areas.findInFull(name).id;
  }
  if (created.length > 0) signalMembers(tx, "areas");
  return created;
}

const isAgreed = ({ row }) => Boolean(row.action?.ownerId && row.action.dueDate);

async function storeNew(tx, form, importId, plans) {
  const reports = await insertReports(
    tx,
    plans.map(({ record, row }) =>
      Object.assign(columnsOf(form, record), { imported: true, importId, importKey: row.key }),
    ),
  );
  for (const [at, plan] of plans.entries()) {
    if (plan.record.action)
      await writeAction(tx, reports[at], plan.record, { agreed: isAgreed(plan) });
  }
}

/** Stores what `planPage` found, and gives the ids of the areas that it created. */
export async function storePlans(tx, importId, plans, t) {
  for (const { row, stored } of plans) {
    if (!stored || !row.key || row.key === stored.report.importKey) continue;
    await tx.db
      .updateTable("reports")
      .set({ importKey: row.key })
      .where("id", "=", stored.report.id)
      .execute();
  }
  const written = plans.filter(isWritten).map((plan) => ({ ...plan, record: { ...plan.record } }));
  if (written.length === 0) return [];
  const records = written.map(({ record }) => record);
  const form = await importFormFor(tx, records, t);
  const areaIds = await createAreas(tx, records);
  const updates = written.filter(({ stored }) => stored);
  for (const plan of updates) await rewrite(tx, form, plan.stored, plan.record, isAgreed(plan));
  const changes = updates.map(({ stored }) => ({
    orgId: tx.org.id,
    importId,
    reportId: stored.report.id,
    before: JSON.stringify(stored.record),
  }));
  await insertRows(tx.db, "importChanges", changes);
  await storeNew(
    tx,
    form,
    importId,
    written.filter(({ stored }) => !stored),
  );
  return areaIds;
}
