import { can } from "./access.js";
import { SERIOUS } from "./model.js";
import { daysLeft } from "./status.js";

/** The higher of the severity that the author gave and the one that triage gave. */
export const highestSeverity = ({ severity, original }) =>
  Math.max(severity ?? 0, original?.severity ?? 0) || null;

/** Whether management hears of it when this person rejects this report. */
export const isRejectionWatched = (user, report) =>
  !can(user, "handleAllAreas") &&
  (report.dangerNow || report.hurt || report.confidential || highestSeverity(report) >= SERIOUS);

/**
 * Whole days, rounded up, in which the author can still ask for a second look; null if they cannot.
 * The rejected report holds no mark of having had one, since the one who rejected it reads it.
 */
export function secondLookDaysLeft(report, { events, links }, now) {
  const hadOne = report.secondLookOfId || links.some(({ relation }) => relation === "second_look");
  if (report.status !== "rejected" || hadOne) return null;
  return daysLeft(events.findLast(({ to }) => to === "rejected").at, now);
}
