import { CLOCKS } from "@osr/domain/incidents";
import { addWorkingDays } from "../holidays.js";
import { alertsOf, firstAlertDay } from "../notifications/actions.js";
import { workThrough } from "../notifications/deadlines.js";
import { idsOf, loadStaff } from "../notifications/staff.js";
import { notify } from "../notifications/store.js";
import { ACCESS_COLUMNS } from "../reports/scope.js";
import { addDays, dayOf } from "../time.js";

const BATCH = 100;

/** The last day of each clock, counted from the event. Insurers are told only of accidents. */
export const lastDaysOf = ({ type, occurredOn }, country, { notifyDays, investigateDays }) => ({
  notifyBy:
    notifyDays && type === "accident" ? addWorkingDays(country, occurredOn, notifyDays) : null,
  investigateBy: investigateDays ? addDays(occurredOn, investigateDays) : null,
});

const alertOf =
  ({ reportId, clock }) =>
  (eb) =>
    eb.and({ reportId, clock });

/** Starts, moves or stops the reminders of each clock. One whose day has not moved is left alone. */
export async function setAlerts(tx, incident) {
  const { reportId, orgId } = incident;
  for (const [clock, { due, done }] of Object.entries(CLOCKS)) {
    const dueDate = incident[done] ? null : incident[due];
    await tx.db
      .deleteFrom("incidentAlerts")
      .where(alertOf({ reportId, clock }))
      .where("dueDate", "!=", dueDate ?? "")
      .execute();
    if (!dueDate) continue;
    const alertOn = firstAlertDay(dueDate, dayOf(tx.now, tx.org.timezone));
    await tx.db
      .insertInto("incidentAlerts")
      .values({ reportId, clock, orgId, dueDate, alertOn, escalated: false })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

const dueAlerts = (db, org, now) =>
  db
    .selectFrom("incidentAlerts as alert")
    .innerJoin("reports", "reports.id", "alert.reportId")
    .select(["reportId", "clock", "dueDate", "alertOn", "escalated"])
    .select([...ACCESS_COLUMNS, "handlerId", "status"])
    .where("alert.orgId", "=", org.id)
    .where("alertOn", "<=", dayOf(now, org.timezone))
    .orderBy("alertOn")
    .limit(BATCH)
    .execute();

/** A clock is reminded and escalated as an action is, with the report's handlers as its owners. */
async function sendAlerts(tx, alerts) {
  const staff = await loadStaff(tx);
  const today = dayOf(tx.now, tx.org.timezone);
  for (const alert of alerts) {
    const { notes, next } = alertsOf(alert, staff, today, idsOf(staff.handlersOf(alert)));
    await tx.db.updateTable("incidentAlerts").set(next).where(alertOf(alert)).execute();
    if (alert.status === "rejected") continue;
    const aboutClock = ({ userId, kind }) => ({
      userId,
      kind: `${alert.clock}_${kind.replace("action_", "")}`,
      reportId: alert.reportId,
      data: { dueDate: alert.dueDate },
    });
    await notify(tx, notes.map(aboutClock));
  }
}

export async function watchClocks(ctx) {
  for (const org of await ctx.db.selectFrom("orgs").select(["id", "timezone"]).execute()) {
    await workThrough(ctx, org, dueAlerts, sendAlerts);
  }
}
