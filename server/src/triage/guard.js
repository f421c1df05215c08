import { ownsStep, stepsFor } from "@osr/domain/steps";
import { notAllowed, Refusal } from "../refusal.js";
import { notPossibleNow } from "../workflow/moves.js";

/** Refuses a step that is not the user's (403), or not possible at present (409). */
export function requireStep(tx, user, report, name) {
  if (stepsFor(user, report, tx.now).includes(name)) return;
  if (!ownsStep(user, report, name)) throw notAllowed();
  const late = name === "dispute" && report.status === "resolved";
  throw late ? new Refusal(409, "triage:dispute_over") : notPossibleNow();
}
