export const DAY = 86_400_000;
const DAYS_TO_OBJECT = 14;

/**
 * Every move there is. `by` is who makes it: the report's author, someone who handles its area, or
 * its corrective actions, which move it by themselves.
 */
const MOVES = [
  { from: "draft", to: "submitted", by: "author" },
  { from: "submitted", to: "in_review", by: "handler" },
  { from: "submitted", to: "rejected", by: "handler", needsNote: true },
  { from: "in_review", to: "action_planned", by: "actions" },
  { from: "action_planned", to: "resolved", by: "actions" },
  { from: "resolved", to: "closed", by: "handler" },
  { from: "resolved", to: "in_review", by: "author", needsNote: true },
];

export const findMove = (from, to) => MOVES.find((move) => move.from === from && move.to === to);

/** The last moment, in epoch milliseconds, at which the author can object to a fix or a rejection. */
export const disputeDeadline = (decidedAt) => decidedAt + DAYS_TO_OBJECT * DAY;

/** Whole days, rounded up, until that moment; null once it has passed. */
export function daysLeft(decidedAt, now) {
  const left = disputeDeadline(decidedAt) - now;
  return left < 0 ? null : Math.max(1, Math.ceil(left / DAY));
}

/** Whether the actions of a report's current round resolve it. */
export const actionsResolve = (actions) =>
  actions.some((action) => action.status === "done") &&
  actions.every((action) => action.status !== "open");

/**
 * An imported report counts as history once it is closed, as most are from the start. Until then it
 * is handled like any other report.
 */
export const isHistory = (report) => Boolean(report.imported) && report.status === "closed";

export const isOverdue = (action, today) => action.status === "open" && action.dueDate < today;
