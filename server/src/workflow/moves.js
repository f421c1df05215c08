import { canBeHeld } from "@osr/domain/duty";
import { findMove } from "@osr/domain/status";
import { notifyMoved } from "../notifications/reports.js";
import { Refusal } from "../refusal.js";
import { changeReport, insertEvents } from "../reports/store.js";
import { duplicatesOf, outcomeOf, tellOutcome } from "./outcome.js";

export const notPossibleNow = () => new Refusal(409, "triage:not_possible_now");

/**
 * Returns the report's time of first response after `user` has moved it or commented. An author's
 * own step is not a response, unless they are hidden and act as its handler, because a missing time
 * would then give them away.
 */
export function firstResponseAfter(tx, report, user, asAuthor) {
  const own = asAuthor || (user.id === report.authorId && !report.confidential);
  return report.firstResponseAt ?? (own || report.imported ? null : tx.now);
}

function columnsAfter(tx, report, to, by) {
  if (!canBeHeld({ status: to })) return { handlerId: null };
  if (report.status === "submitted") return { handlerId: by.id };
  if (to === "resolved") return { resolvedAt: tx.now };
  if (to === "in_review" && report.status === "resolved") {
    return { resolvedAt: null, confirmedAt: null, noFix: null, round: report.round + 1 };
  }
  return {};
}

/**
 * Moves a report's status and writes the event; the caller has checked that `by`, a user, may.
 * `patch` changes other columns in the same write. Gives the changed report.
 */
export async function moveReport(tx, report, to, { by, note, data = null, patch }) {
  const move = findMove(report.status, to);
  if (!move) throw notPossibleNow();
  const asAuthor = move.by === "author";
  const moved = await changeReport(tx, report, {
    ...patch,
    ...columnsAfter(tx, report, to, by),
    status: to,
    firstResponseAt: firstResponseAfter(tx, report, by, asAuthor),
  });
  await insertEvents(tx, [
    {
      reportId: report.id,
      from: move.from,
      to,
      byUserId: by.id,
      asAuthor,
      note: note || null,
      data,
    },
  ]);
  const reopened = moved.round > report.round;
  if (reopened || ["resolved", "rejected"].includes(to)) {
    const outcome = reopened ? "reopened" : outcomeOf(moved);
    await tellOutcome(tx, await duplicatesOf(tx, report), outcome, by);
  }
  await notifyMoved(tx, report, moved, by);
  return moved;
}
