import { actionsResolve } from "@osr/domain/status";
import { Refusal } from "../refusal.js";
import { changeReport } from "../reports/store.js";
import { moveReport } from "../workflow/moves.js";

/** Brings a report's status and flags in line with the actions of its current round. */
export async function settleReport(tx, report, by) {
  const actions = await tx.db
    .selectFrom("actions")
    .select(["status", "dueDate", "noFix"])
    .where("reportId", "=", report.id)
    .where("round", "=", report.round)
    .execute();
  const dueDates = actions.filter(({ status }) => status === "open").map(({ dueDate }) => dueDate);
  const patch = {
    nextDueDate: dueDates.sort()[0] ?? null,
    needsAction: actions.every(({ status }) => status === "cancelled"),
  };
  const noFix = actions.some((action) => action.noFix) || null;
  const move = { by, patch, data: noFix && { noFix } };
  if (report.status === "in_review") return moveReport(tx, report, "action_planned", move);
  if (!actionsResolve(actions)) return changeReport(tx, report, patch);
  return moveReport(tx, report, "resolved", { ...move, patch: { ...patch, noFix } });
}

/** Whether cancelling these open actions would resolve a report, because its others are done. */
export async function cancellingResolves(db, cancelled) {
  if (cancelled.length === 0) return false;
  const all = await db
    .selectFrom("actions")
    .select(["id", "reportId", "round", "status"])
    .where(
      "reportId",
      "in",
      cancelled.map(({ reportId }) => reportId),
    )
    .execute();
  return cancelled.some(({ id, reportId, round }) =>
    actionsResolve(
      all.filter(
        (other) => other.reportId === reportId && other.round === round && other.id !== id,
      ),
    ),
  );
}

/** Refuses a cancellation whose sender did not know that it would resolve a report. */
export async function checkCancelling(tx, actions, { status, mayResolve = true }) {
  if (status === "cancelled" && !mayResolve && (await cancellingResolves(tx.db, actions))) {
    throw new Refusal(409, "actions:would_resolve");
  }
}
