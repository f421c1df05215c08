import { handlesReport } from "@osr/domain/access";
import { FIXED_STATUSES } from "@osr/domain/model";
import { canBeOriginal } from "@osr/domain/triage";
import { invalid } from "../refusal.js";
import { findReport } from "../reports/store.js";
import { requireStep } from "./guard.js";
import { moveReport } from "../workflow/moves.js";
import { handOverDuplicates, tellOutcome } from "../workflow/outcome.js";

export async function markDuplicate(tx, user, report, { originalId, note }) {
  requireStep(tx, user, report, "duplicate");
  const original = await findReport(tx.db, originalId);
  const usable = original && handlesReport(user, original) && canBeOriginal(original, report);
  if (!usable) throw invalid({ originalId: { key: "triage:not_an_original" } });
  if (original.fixWorked === false)
    throw invalid({ originalId: { key: "triage:original_continues" } });

  const waiting = await handOverDuplicates(tx, report, original);
  const patch = { duplicateOfId: original.id };
  const data = { reason: "duplicate" };
  waiting.push(await moveReport(tx, report, "rejected", { by: user, note, data, patch }));
  if (FIXED_STATUSES.includes(original.status)) await tellOutcome(tx, waiting, "resolved", user);
}
