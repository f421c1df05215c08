import { handlesReport, wroteReport } from "./access.js";
import { FIXED_STATUSES, OPEN_STATUSES } from "./model.js";
import { daysLeft, findMove, isHistory } from "./status.js";

const UNFINISHED = [...OPEN_STATUSES, "resolved"];

function moveStep(from, to) {
  const { by } = findMove(from, to);
  return { by, during: [from], to };
}

/** Whole days, rounded up, for which the author can still answer a fix; null once they cannot. */
export const disputeDaysLeft = (report, now) =>
  report.status === "resolved" ? daysLeft(report.resolvedAt, now) : null;

const inTime = (report, now) => disputeDaysLeft(report, now) !== null;

/** What people can do to a report: who, in which statuses, and for a move, where it leads. */
export const STEPS = {
  review: moveStep("submitted", "in_review"),
  reject: moveStep("submitted", "rejected"),
  duplicate: { by: "handler", during: ["submitted"] },
  link_repeat: { by: "handler", during: ["submitted"], when: (report) => !report.repeatOfId },
  no_fix: {
    by: "handler",
    during: ["in_review", "action_planned"],
    when: (report) => report.status === "in_review" || report.needsAction === true,
  },
  add_action: { by: "handler", during: OPEN_STATUSES },
  correct: { by: "handler", during: UNFINISHED },
  assess_risk: { by: "handler", during: OPEN_STATUSES },
  assess_remaining_risk: { by: "handler", during: FIXED_STATUSES },
  find_cause: { by: "handler", during: [...OPEN_STATUSES, ...FIXED_STATUSES] },
  close: moveStep("resolved", "closed"),
  confirm: {
    by: "author",
    during: ["resolved"],
    when: (report, now) => inTime(report, now) && report.confirmedAt === null,
  },
  dispute: { ...moveStep("resolved", "in_review"), when: inTime },
  report_again: {
    by: "author",
    during: FIXED_STATUSES,
    // A fix that failed already has its new report.
    when: (report, now) => !inTime(report, now) && report.fixWorked !== false,
  },
  ask_to_pass_on: {
    by: "handler",
    during: OPEN_STATUSES,
    when: (report) => Boolean(report.managementOnly && report.areaId) && report.passOn === null,
  },
  pass_on: {
    by: "author",
    during: OPEN_STATUSES,
    when: (report) => ["asked", "declined"].includes(report.passOn),
  },
  keep_with_management: {
    by: "author",
    during: OPEN_STATUSES,
    when: (report) => report.passOn === "asked",
  },
};

export const STEP_NAMES = Object.keys(STEPS);

/** Whether this person is someone who may take the step, whatever the report's status is now. */
export const ownsStep = (user, report, name) =>
  STEPS[name].by === "author" ? wroteReport(user, report) : handlesReport(user, report);

/** The steps that a person can take on a stored report now. Imported history has none. */
export const stepsFor = (user, report, now) =>
  STEP_NAMES.filter((name) => {
    const { during, when } = STEPS[name];
    const open = !isHistory(report) && during.includes(report.status);
    return open && ownsStep(user, report, name) && (when?.(report, now) ?? true);
  });
