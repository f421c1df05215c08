import { v7 as newId } from "uuid";
import { signal, signalReport } from "../live/signals.js";
import { firstAlertDay } from "../notifications/actions.js";
import { countGrowth } from "../reports/growth.js";
import { insertEvents } from "../reports/store.js";
import { dayOf } from "../time.js";

/* Every write that a person makes to an action goes through here. */

export const todayOf = (tx) => dayOf(tx.now, tx.org.timezone);

function announce(tx, report, ownerIds) {
  signal(tx, ownerIds, "actions", "training");
  signalReport(tx, report, "actions", "reports", "training");
}

export async function insertAction(tx, report, given) {
  const action = {
    id: newId(),
    orgId: report.orgId,
    reportId: report.id,
    areaId: report.areaId,
    managementOnly: report.managementOnly,
    round: report.round,
    clientId: given.clientId ?? null,
    courseId: given.courseId ?? null,
    ownerId: given.ownerId,
    status: "open",
    controlLevel: given.controlLevel ?? null,
    purpose: given.purpose ?? null,
    onTheSpot: given.onTheSpot ?? false,
    noFix: given.noFix ?? null,
    dueDate: given.dueDate,
    firstDueDate: given.dueDate,
    alertOn: firstAlertDay(given.dueDate, todayOf(tx)),
    escalated: false,
    createdAt: tx.now,
    title: given.title,
    description: given.description || null,
  };
  await tx.db.insertInto("actions").values(action).execute();
  announce(tx, report, [action.ownerId]);
  return action;
}

export async function updateAction(tx, report, before, patch) {
  const after = { ...before, ...patch };
  if (after.status !== "open") {
    after.alertOn = null;
  } else if (after.dueDate !== before.dueDate || after.ownerId !== before.ownerId) {
    after.alertOn = firstAlertDay(after.dueDate, todayOf(tx));
  }
  await tx.db
    .updateTable("actions")
    .set({ ...patch, alertOn: after.alertOn })
    .where("id", "=", before.id)
    .execute();
  announce(tx, report, [before.ownerId, after.ownerId]);
  return after;
}

/** Puts what the user `by` did to an action on its report's timeline. */
export async function recordStep(tx, by, action, kind, { note, ...data } = {}) {
  await countGrowth(tx, action.reportId, by.id, action);
  return insertEvents(tx, [
    {
      reportId: action.reportId,
      kind,
      byUserId: by.id,
      note: note || null,
      data: { actionId: action.id, title: action.title, ...data },
    },
  ]);
}
