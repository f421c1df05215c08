import { handlesReport, seesReport } from "@osr/domain/access";
import { FIXED_STATUSES } from "@osr/domain/model";
import { cameAfterFix, canBeOriginal } from "@osr/domain/triage";
import { findIncident } from "../incidents/present.js";
import { signalReport } from "../live/signals.js";
import { invalid } from "../refusal.js";
import { changeReport, findReport, insertEvents } from "../reports/store.js";
import { higherUrgency, raiseUrgency } from "./corrections.js";
import { requireStep } from "./guard.js";
import { moveReport } from "../workflow/moves.js";
import { handOverDuplicates, outcomeOf, tellOutcome } from "../workflow/outcome.js";

async function findCounterpart(tx, user, report, id) {
  const other = await findReport(tx.db, id);
  return other && handlesReport(user, other) && canBeOriginal(other, report) ? other : null;
}

/** Whether a trace of `report` on `other` would be read by supervisors, to whom it must not exist. */
const wouldShowOn = (report, other) => report.managementOnly && !other.managementOnly;

/** The other report's list of links has changed, but only for those who see both. */
const signalLinked = (tx, other, report) =>
  signalReport(tx, wouldShowOn(report, other) ? report : other, "reports");

function problemWith(original, report) {
  if (!original) return "triage:not_an_original";
  if (wouldShowOn(original, report)) return "triage:would_show_other";
  if (wouldShowOn(report, original) && higherUrgency(original, report))
    return "triage:would_show_urgency";
  if (original.fixWorked === false) return "triage:original_continues";
  return cameAfterFix(report, original) ? "triage:original_fixed_before" : null;
}

const recordsAccident = async ({ db }, { id }) => (await findIncident(db, id))?.type === "accident";

export async function markDuplicate(tx, user, report, { originalId, note }) {
  requireStep(tx, user, report, "duplicate");
  const original = await findCounterpart(tx, user, report, originalId);
  const key = problemWith(original, report);
  if (key) throw invalid({ originalId: { key } });
  // A duplicate counts in no indicator and its clocks stop, so it must not hold the only record.
  if ((await recordsAccident(tx, report)) && !(await recordsAccident(tx, original))) {
    throw invalid({ originalId: { key: "incidents:only_record" } });
  }
  const patch = { duplicateOfId: original.id };
  const waiting = await handOverDuplicates(tx, report, original);
  const mayKnowOf = (each) => !each.managementOnly || seesReport(user, each);
  if (waiting.some((each) => mayKnowOf(each) && cameAfterFix(each, original))) {
    throw invalid({ originalId: { key: "triage:duplicate_came_later" } });
  }

  const data = { reason: "duplicate" };
  waiting.push(await moveReport(tx, report, "rejected", { by: user, note, data, patch }));
  await raiseUrgency(tx, user, original, report);
  signalLinked(tx, original, report);
  if (FIXED_STATUSES.includes(original.status)) {
    await tellOutcome(tx, waiting, outcomeOf(original), user);
  }
}

/**
 * Links a new report to a resolved one whose problem it tells of again. It stays open. Unlike a
 * follow-up, this link is a handler's, so it says nothing about who wrote either report.
 */
export async function linkRepeat(tx, user, report, { earlierId }) {
  requireStep(tx, user, report, "link_repeat");
  const earlier = await findCounterpart(tx, user, report, earlierId);
  if (!earlier || !FIXED_STATUSES.includes(earlier.status)) {
    throw invalid({ earlierId: { key: "triage:not_resolved" } });
  }
  if (wouldShowOn(earlier, report))
    throw invalid({ earlierId: { key: "triage:would_show_other" } });
  await changeReport(tx, report, { repeatOfId: earlier.id });
  await insertEvents(tx, [{ reportId: report.id, kind: "linked_repeat", byUserId: user.id }]);
  signalLinked(tx, earlier, report);
}
