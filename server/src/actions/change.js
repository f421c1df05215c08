import { handlesReport } from "@osr/domain/access";
import { notifyOwner } from "../notifications/actions.js";
import { notAllowed, Refusal } from "../refusal.js";
import { findReport } from "../reports/store.js";
import { checkOwner } from "./queries.js";
import { settleCourse } from "./settle-course.js";
import { checkCancelling, settleReport } from "./settle.js";
import { recordStep, todayOf, updateAction } from "./store.js";

const WORDING = ["title", "description", "controlLevel", "purpose"];
const EDITABLE = [...WORDING, "ownerId", "dueDate"];

/** The fields that a change really alters. An editor sends them all, touched or not. */
const editsOf = (action, change) =>
  Object.fromEntries(
    EDITABLE.filter((name) => change[name] !== undefined)
      .map((name) => [name, change[name] || null])
      .filter(([name, value]) => value !== action[name]),
  );

const reasonOf = (change) => change.reason || change.doneNote || null;

function endingOf(tx, action, change) {
  const { status, doneNote } = change;
  if (status === "cancelled") return { status, cancelReason: reasonOf(change) };
  if (status !== "done") return {};
  // Analytics counts done actions by `doneOn`, and a check that needed no fix is not among them.
  const doneOn = action.noFix ? null : todayOf(tx);
  return { status, doneNote: doneNote || null, doneAt: tx.now, doneOn };
}

async function recordChange(tx, user, before, after, change) {
  const record = (kind, data) => recordStep(tx, user, after, kind, data);
  const differs = (name) => after[name] !== before[name];
  const edits = [
    WORDING.some(differs) && ["action_edited"],
    differs("ownerId") && ["action_reassigned", { ownerId: after.ownerId }],
    differs("dueDate") && ["action_rescheduled", { from: before.dueDate, to: after.dueDate }],
  ].filter(Boolean);
  for (const [index, [kind, data]] of edits.entries()) {
    await record(kind, { ...data, note: index === edits.length - 1 && change.reason });
  }
  if (after.status === "done") {
    const kind = after.noFix ? "no_fix" : "action_done";
    await record(kind, { onTheSpot: after.onTheSpot, note: after.doneNote });
  }
  if (after.status === "cancelled") await record("action_cancelled", { note: after.cancelReason });
}

/** Changes an open action, writes its timeline and settles its report. Gives the changed action. */
export async function applyChange(tx, user, report, before, change) {
  const patch = { ...editsOf(before, change), ...endingOf(tx, before, change) };
  if (Object.keys(patch).length === 0) return before;
  const after = await updateAction(tx, report, before, patch);
  await recordChange(tx, user, before, after, change);
  await settleReport(tx, report, user);
  return after;
}

/** Tells an action's owner, and any earlier one, what changed in what they have to do, and why. */
export async function notifyChange(tx, user, before, after, change) {
  if (after === before || after.status === "done") return;
  const tell = (action, kind, data) =>
    notifyOwner(tx, action, user, kind, { reason: reasonOf(change), ...data });
  if (after.status === "cancelled") return tell(before, "action_cancelled");
  if (after.ownerId === before.ownerId) {
    const changed = EDITABLE.filter((name) => after[name] !== before[name]);
    return tell(after, "action_changed", { changed, dueDate: after.dueDate });
  }
  // The earlier owner may no longer see the action, so their note keeps the title that they knew.
  await tell(before, "action_withdrawn", { title: before.title });
  await tell(after, "assignment");
}

/** Whoever works on an action may finish it. Any other change is for those who handle its report. */
export async function changeAction(tx, user, action, change) {
  const edits = editsOf(action, change);
  const edited = Object.keys(edits).length > 0;
  if ((edited || change.status === "cancelled") && !handlesReport(user, action)) throw notAllowed();
  if (action.status !== "open") {
    // A request whose reply was lost may come again.
    const sameNote = reasonOf(change) === (action.doneNote ?? action.cancelReason);
    if (!edited && change.status === action.status && sameNote) return;
    throw new Refusal(409, "actions:action_ended");
  }
  if (edits.ownerId) await checkOwner(tx, edits.ownerId);
  const report = await findReport(tx.db, action.reportId);
  await checkCancelling(tx, [action], change);
  const after = await applyChange(tx, user, report, action, change);
  await notifyChange(tx, user, action, after, change);
  if (action.courseId && after.status !== "open") await settleCourse(tx, action.courseId);
}
