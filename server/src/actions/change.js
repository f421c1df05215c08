import { handlesReport } from "@osr/domain/access";
import { worksOn } from "@osr/domain/actions";
import { notifyOwner } from "../notifications/actions.js";
import { notAllowed, Refusal } from "../refusal.js";
import { findReport } from "../reports/store.js";
import { checkOwner, findVisibleAction } from "./queries.js";
import { settleReport } from "./settle.js";
import { recordStep, todayOf, updateAction } from "./store.js";

const WORDING = ["title", "description", "controlLevel"];
const EDITABLE = [...WORDING, "ownerId", "dueDate"];

/** The fields that a change really alters. An editor sends them all, touched or not. */
const editsOf = (action, change) =>
  Object.fromEntries(
    EDITABLE.filter((name) => change[name] !== undefined)
      .map((name) => [name, change[name] || null])
      .filter(([name, value]) => value !== action[name]),
  );

const reasonOf = (change) => change.reason || change.doneNote || null;

function endingOf(tx, change) {
  const { status, doneNote } = change;
  if (status === "cancelled") return { status, cancelReason: reasonOf(change) };
  if (status !== "done") return {};
  return { status, doneNote: doneNote || null, doneAt: tx.now, doneOn: todayOf(tx) };
}

async function recordChange(tx, user, before, after, change) {
  const record = (kind, data) => recordStep(tx, user, after, kind, data);
  if (WORDING.some((name) => after[name] !== before[name])) await record("action_edited");
  if (after.ownerId !== before.ownerId) {
    await record("action_reassigned", { ownerId: after.ownerId });
  }
  if (after.dueDate !== before.dueDate) {
    const dates = { from: before.dueDate, to: after.dueDate };
    await record("action_rescheduled", { ...dates, note: change.reason });
  }
  if (after.status === "done") {
    await record("action_done", { onTheSpot: after.onTheSpot, note: after.doneNote });
  }
  if (after.status === "cancelled") await record("action_cancelled", { note: after.cancelReason });
}

/** Changes an open action, writes its timeline and settles its report. Gives the changed action. */
export async function applyChange(tx, user, report, before, change) {
  const patch = { ...editsOf(before, change), ...endingOf(tx, change) };
  if (Object.keys(patch).length === 0) return before;
  const after = await updateAction(tx, report, before, patch);
  await recordChange(tx, user, before, after, change);
  await settleReport(tx, report, user);
  return after;
}

/** Tells an action's owner of a change that alters what they have to do. */
export async function notifyChange(tx, user, before, after) {
  if (after === before || after.status === "done") return;
  const handedOver = after.ownerId === before.ownerId ? "action_changed" : "assignment";
  await notifyOwner(tx, after, user, after.status === "open" ? handedOver : "action_cancelled");
}

export async function changeAction(tx, user, id, change) {
  const action = await findVisibleAction(tx.db, user, id);
  const edits = editsOf(action, change);
  const edited = Object.keys(edits).length > 0;
  const allowed = edited || change.status === "cancelled" ? handlesReport : worksOn;
  if (!allowed(user, action)) throw notAllowed();
  if (action.status !== "open") {
    // A request whose reply was lost may come again.
    const sameNote = reasonOf(change) === (action.doneNote ?? action.cancelReason);
    if (!edited && change.status === action.status && sameNote) return;
    throw new Refusal(409, "actions:action_ended");
  }
  if (edits.ownerId) await checkOwner(tx, edits.ownerId);
  const report = await findReport(tx.db, action.reportId);
  await notifyChange(tx, user, action, await applyChange(tx, user, report, action, change));
}
