import { idsOf, loadStaff } from "./staff.js";
import { notesFor, notify } from "./store.js";

/** Tells those in charge that nothing is left but to close the report. */
export async function notifyConfirmed(tx, report) {
  const users = (await loadStaff(tx)).handlersOf(report);
  const note = { kind: "confirmation", reportId: report.id };
  await notify(tx, notesFor(idsOf(users), report.authorId, note));
}
