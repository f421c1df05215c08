import { handlesReport, handlingReach, ownAreas } from "@osr/domain/access";
import { canBeHeld } from "@osr/domain/duty";
import { idsOf, loadStaff } from "../notifications/staff.js";
import { notesFor, notify } from "../notifications/store.js";
import { invalid, Refusal } from "../refusal.js";
import { changeReport, insertEvents } from "../reports/store.js";
import { notPossibleNow } from "../workflow/moves.js";

/*
 * A report's handler is one of those who may act on it, and the others still can. Nothing here looks
 * at who wrote the report: a hidden author who could not be given it would be given away.
 */

export async function listPossibleHandlers(db, { org, now }) {
  const { everyone } = await loadStaff({ db, org, now });
  return everyone
    .map((user) => ({ ...user, ownAreaIds: ownAreas(user), reach: handlingReach(user) }))
    .sort((a, b) => a.displayName.localeCompare(b.displayName) || a.id.localeCompare(b.id));
}

export const reportsHeldBy = (db, userIds) =>
  db.selectFrom("reports").selectAll().where("handlerId", "in", userIds).orderBy("seq").execute();

/** The user `by` gives a report to someone who handles it. */
export async function giveReport(tx, by, report, handlerId) {
  await changeReport(tx, report, { handlerId });
  const kind = handlerId === by.id ? "taken" : "handed_on";
  const reportId = report.id;
  await insertEvents(tx, [{ reportId, kind, byUserId: by.id, data: { ownerId: handlerId } }]);
  await notify(tx, notesFor([handlerId], by.id, { kind: "handed_on", reportId }));
}

/** Leaves a report with nobody, and tells those who could take it. `by` is absent if nobody chose to. */
export async function releaseReport(tx, staff, report, by) {
  const { id: reportId, handlerId } = report;
  const released = await changeReport(tx, report, { handlerId: null });
  if (by) await insertEvents(tx, [{ reportId, kind: "released", byUserId: by.id, data: {} }]);
  const others = idsOf(staff.handlersOf(released)).filter((id) => id !== handlerId);
  await notify(tx, notesFor(others, by?.id, { kind: "handler_left", reportId }));
}

export async function changeHandler(tx, user, report, { handlerId, from = report.handlerId }) {
  if (!canBeHeld(report)) throw notPossibleNow();
  if (handlerId === report.handlerId) return;
  if (from !== report.handlerId) throw new Refusal(409, "duty:handler_changed");
  const staff = await loadStaff(tx);
  if (!handlerId) return releaseReport(tx, staff, report, user);
  const handler = staff.find(handlerId);
  if (!handler || !handlesReport(handler, report)) {
    throw invalid({ handlerId: { key: "duty:cannot_handle" } });
  }
  await giveReport(tx, user, report, handlerId);
}
