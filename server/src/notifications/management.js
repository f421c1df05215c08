import { isRejectionWatched } from "@osr/domain/second-look";
import { idsOf, loadStaff } from "./staff.js";
import { notesFor, notify } from "./store.js";

export async function notifyManagers(tx, report, by, kind) {
  const { managers } = await loadStaff(tx);
  await notify(tx, notesFor(idsOf(managers), by.id, { kind, reportId: report.id }));
}

/** Marking a duplicate counts too, since it ends a report just as well. */
export async function notifyRejected(tx, report, by) {
  if (!isRejectionWatched(by, report)) return;
  const kind = report.duplicateOfId ? "supervisor_marked_duplicate" : "supervisor_rejected";
  await notifyManagers(tx, report, by, kind);
}
