import { handlesReport, handlingReach, ownAreas } from "@osr/domain/access";
import { canBeHeld } from "@osr/domain/duty";
import { idsOf, loadStaff } from "../notifications/staff.js";
import { notesFor, notify } from "../notifications/store.js";
import { invalid, Refusal } from "../refusal.js";
import { changeReports, insertEvents } from "../reports/store.js";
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
  db.selectFrom("reports").where("handlerId", "in", userIds);

/** The user `by` gives reports to someone who handles them. */
export async function giveReports(tx, by, reports, handlerId) {
  await changeReports(tx, reports, { handlerId });
  const kind = handlerId === by.id ? "taken" : "handed_on";
  const event = { kind, byUserId: by.id, data: { ownerId: handlerId } };
  await insertEvents(
    tx,
    idsOf(reports).map((reportId) => ({ reportId, ...event })),
  );
  const notesOf = (reportId) => notesFor([handlerId], by.id, { kind: "handed_on", reportId });
  await notify(tx, idsOf(reports).flatMap(notesOf));
}

/** Leaves reports with nobody, and tells those who could take them. `by` is absent if nobody chose to. */
export async function releaseReports(tx, staff, reports, by) {
  const released = await changeReports(tx, reports, { handlerId: null });
  const eventOf = (reportId) => ({ reportId, kind: "released", byUserId: by.id, data: {} });
  if (by) await insertEvents(tx, idsOf(reports).map(eventOf));
  const notes = released.flatMap((report, at) => {
    const others = idsOf(staff.handlersOf(report)).filter((id) => id !== reports[at].handlerId);
    return notesFor(others, by?.id, { kind: "handler_left", reportId: report.id });
  });
  await notify(tx, notes);
}

export async function changeHandler(tx, user, report, { handlerId, from = report.handlerId }) {
  if (!canBeHeld(report)) throw notPossibleNow();
  if (handlerId === report.handlerId) return;
  if (from !== report.handlerId) throw new Refusal(409, "duty:handler_changed");
  const staff = await loadStaff(tx);
  if (!handlerId) return releaseReports(tx, staff, [report], user);
  const handler = staff.find(handlerId);
  if (!handler || !handlesReport(handler, report)) {
    throw invalid({ handlerId: { key: "duty:cannot_handle" } });
  }
  await giveReports(tx, user, [report], handlerId);
}
