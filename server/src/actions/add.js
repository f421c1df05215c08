import { stepsFor } from "@osr/domain/steps";
import { notifyOwner } from "../notifications/actions.js";
import { translatorFor } from "../texts.js";
import { moveReport, notPossibleNow } from "../workflow/moves.js";
import { applyChange } from "./change.js";
import { checkOwner } from "./queries.js";
import { settleReport } from "./settle.js";
import { insertAction, recordStep, todayOf } from "./store.js";

/** Adds an open action, and moves its report as far as `action_planned`. */
export async function planAction(tx, user, found, given) {
  if (!stepsFor(user, found, tx.now).includes("add_action")) throw notPossibleNow();
  const report =
    found.status === "submitted" ? await moveReport(tx, found, "in_review", { by: user }) : found;
  const action = await insertAction(tx, report, given);
  if (!action.onTheSpot) {
    const { ownerId, dueDate } = action;
    await recordStep(tx, user, action, "action_added", { ownerId, dueDate });
  }
  return { action, report: await settleReport(tx, report, user) };
}

/** Runs `create()` unless this `clientId` has already made an action on the report. */
async function once(tx, report, clientId, create) {
  const repeated =
    clientId &&
    (await tx.db
      .selectFrom("actions")
      .select("id")
      .where("reportId", "=", report.id)
      .where("clientId", "=", clientId)
      .executeTakeFirst());
  return { id: (repeated || (await create())).id, created: !repeated };
}

export const addAction = (tx, user, report, given) =>
  once(tx, report, given.clientId, async () => {
    await checkOwner(tx, given.ownerId);
    const { action } = await planAction(tx, user, report, given);
    await notifyOwner(tx, action, user, "assignment");
    return action;
  });

async function addDone(tx, user, found, { doneNote, ...given }) {
  const planned = { ...given, ownerId: user.id, dueDate: todayOf(tx), onTheSpot: true };
  const { action, report } = await planAction(tx, user, found, planned);
  await applyChange(tx, user, report, action, { status: "done", doneNote });
  return action;
}

export const addSpotFix = (tx, user, report, given) =>
  once(tx, report, given.clientId, () => addDone(tx, user, report, given));

/** A check that found nothing to fix is a done action, so the report resolves by the usual moves. */
export const addNoFix = (tx, user, report, { clientId, note }) =>
  once(tx, report, clientId, () => {
    if (!stepsFor(user, report, tx.now).includes("no_fix")) throw notPossibleNow();
    const title = translatorFor(user.language)("actions:no_fix_title");
    return addDone(tx, user, report, { clientId, title, doneNote: note, noFix: true });
  });
