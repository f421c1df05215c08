import { setImmediate as letOthersRun } from "node:timers/promises";
import { SEVERITIES } from "@osr/domain/model";
import { dayOf, HOUR } from "../time.js";
import { alertsOf } from "./actions.js";
import { responseHoursOf } from "./response-times.js";
import { idsOf, loadStaff } from "./staff.js";
import { notesFor, notify } from "./store.js";

const BATCH = 100;
// A long backlog is left for the next run, so that it cannot hold up a shutdown.
const BATCHES_A_RUN = 100;

/*
 * Each deadline is a row that is read by index only once it has come, and is removed or moved on
 * in the transaction that notifies. So it fires once, whichever process gets there first.
 */

const dueActions = (db, org, now) =>
  db
    .selectFrom("actions")
    .selectAll()
    .where("orgId", "=", org.id)
    .where("alertOn", "<=", dayOf(now, org.timezone))
    .orderBy("alertOn")
    .limit(BATCH)
    .execute();

async function alertActions(tx, actions) {
  const staff = await loadStaff(tx);
  const notes = [];
  for (const action of actions) {
    const alerts = alertsOf(action, staff, dayOf(tx.now, tx.org.timezone));
    notes.push(...alerts.notes);
    await tx.db.updateTable("actions").set(alerts.next).where("id", "=", action.id).execute();
  }
  await notify(tx, notes);
}

async function lapsedWaits(db, org, now) {
  const hours = await responseHoursOf(db, org.id);
  for (const level of SEVERITIES.toReversed()) {
    const waits = await db
      .selectFrom("awaitedResponses as wait")
      .leftJoin("reports", "reports.id", "wait.reportId")
      .select(["level", "since", "reportId", "status", "receivedAt"])
      .where("wait.orgId", "=", org.id)
      .where("level", "=", level)
      .where("since", "<=", now - hours[level] * HOUR)
      .orderBy("since")
      .limit(BATCH)
      .execute();
    if (waits.length > 0) return waits;
  }
  return [];
}

/**
 * If the wait began after the report was received, it began with a dispute, and only a new action
 * answers it.
 */
const isUnanswered = ({ since, receivedAt, status }) =>
  status === (since > receivedAt ? "in_review" : "submitted");

async function escalateReports(tx, waits) {
  const managers = idsOf((await loadStaff(tx)).managers);
  const notes = waits
    .filter(isUnanswered)
    .flatMap(({ reportId }) => notesFor(managers, null, { kind: "report_escalated", reportId }));
  await notify(tx, notes);
  const reportIds = waits.map((wait) => wait.reportId);
  await tx.db
    .deleteFrom("awaitedResponses")
    .where("orgId", "=", tx.org.id)
    .where("level", "=", waits[0].level)
    .where("since", "<=", waits.at(-1).since)
    .where("reportId", "in", reportIds)
    .execute();
}

/** Handles, in batches, the rows that `find` says have fallen due. */
export async function workThrough(ctx, org, find, handle) {
  for (let batch = 0; batch < BATCHES_A_RUN; batch++) {
    // Looking first keeps an idle run from taking the organisation's turn to write.
    if ((await find(ctx.db, org, ctx.now())).length === 0) return;
    await ctx.write(org.id, async (tx) => {
      const due = await find(tx.db, tx.org, tx.now);
      if (due.length > 0) await handle(tx, due);
    });
    await letOthersRun();
  }
}

/** Sends what is due about actions, and escalates reports that have waited too long. */
export async function watchDeadlines(ctx) {
  for (const org of await ctx.db.selectFrom("orgs").select(["id", "timezone"]).execute()) {
    await workThrough(ctx, org, lapsedWaits, escalateReports);
    await workThrough(ctx, org, dueActions, alertActions);
  }
}
