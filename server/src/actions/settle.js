import { actionsResolve } from "@osr/domain/status";
import { changeReport } from "../reports/store.js";
import { moveReport } from "../workflow/moves.js";

/** Brings a report's status and flags in line with the actions of its current round. */
export async function settleReport(tx, report, by) {
  const actions = await tx.db
    .selectFrom("actions")
    .select(["status", "dueDate"])
    .where("reportId", "=", report.id)
    .where("round", "=", report.round)
    .execute();
  const dueDates = actions.filter(({ status }) => status === "open").map(({ dueDate }) => dueDate);
  const patch = {
    nextDueDate: dueDates.sort()[0] ?? null,
    needsAction: actions.every(({ status }) => status === "cancelled"),
  };
  if (report.status === "in_review") return moveReport(tx, report, "action_planned", { by, patch });
  if (actionsResolve(actions)) return moveReport(tx, report, "resolved", { by, patch });
  return changeReport(tx, report, patch);
}
