import { rerouteActions } from "../actions/reroute.js";
import { notifyManagers } from "../notifications/management.js";
import { notifyAuthors, notifyCorrected } from "../notifications/reports.js";
import { changeReport, insertEvents } from "../reports/store.js";
import { requireStep } from "./guard.js";

/* A report for management only reaches the supervisor when a manager asks and its author agrees. */

export async function askToPassOn(tx, user, report) {
  requireStep(tx, user, report, "ask_to_pass_on");
  await changeReport(tx, report, { passOn: "asked" });
  await insertEvents(tx, [{ reportId: report.id, kind: "pass_on_asked", byUserId: user.id }]);
  await notifyAuthors(tx, [report], "pass_on_asked");
}

async function recordAnswer(tx, user, report, kind, patch) {
  const after = await changeReport(tx, report, patch);
  await insertEvents(tx, [{ reportId: report.id, kind, byUserId: user.id, asAuthor: true }]);
  await notifyManagers(tx, report, user, kind);
  return after;
}

export async function passOn(tx, user, report) {
  requireStep(tx, user, report, "pass_on");
  const patch = { managementOnly: false, passOn: null };
  const passed = await recordAnswer(tx, user, report, "pass_on_agreed", patch);
  await rerouteActions(tx, report, passed);
  await notifyCorrected(tx, report, passed, user);
}

/** Nobody can ask a second time, but the author can still agree later. */
export async function keepWithManagement(tx, user, report) {
  requireStep(tx, user, report, "keep_with_management");
  await recordAnswer(tx, user, report, "pass_on_declined", { passOn: "declined" });
}
