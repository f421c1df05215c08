import { findMove } from "@osr/domain/status";
import { ownsStep, STEP_NAMES, STEPS } from "@osr/domain/steps";
import { notifyConfirmed } from "../notifications/confirmation.js";
import { invalid, notAllowed } from "../refusal.js";
import { changeReport, insertEvents } from "../reports/store.js";
import { carryOn } from "./follow-up.js";
import { requireStep } from "./guard.js";
import { moveReport, notPossibleNow } from "../workflow/moves.js";

function stepTowards(user, report, { from = report.status, to }) {
  const leading = STEP_NAMES.filter((name) => STEPS[name].to === to);
  if (leading.length > 0 && !leading.some((name) => ownsStep(user, report, name))) {
    throw notAllowed();
  }
  const step = leading.find((name) => STEPS[name].during.includes(from));
  if (!step || from !== report.status) throw notPossibleNow();
  return step;
}

/** The moves that people make. The other two follow from corrective actions. */
export async function changeStatus(tx, user, report, change) {
  const { to, note, fixWorked = null } = change;
  requireStep(tx, user, report, stepTowards(user, report, change));
  if (findMove(report.status, to).needsNote && !note) {
    throw invalid({ note: { key: "triage:note_needed" } });
  }
  const outcome = to === "closed" ? { fixWorked } : null;
  // Agreeing that nothing needed fixing is not a fix that worked.
  const patch = report.noFix && fixWorked ? null : outcome;
  const moved = await moveReport(tx, report, to, { by: user, note, data: patch, patch });
  if (outcome?.fixWorked === false) await carryOn(tx, user, moved, note);
}

export async function confirmFix(tx, user, report) {
  // A repeat, after a lost reply, is a success.
  if (report.confirmedAt !== null && ownsStep(user, report, "confirm")) return;
  requireStep(tx, user, report, "confirm");
  await changeReport(tx, report, { confirmedAt: tx.now });
  await insertEvents(tx, [
    { reportId: report.id, kind: "confirmed", byUserId: user.id, asAuthor: true },
  ]);
  await notifyConfirmed(tx, report);
}
