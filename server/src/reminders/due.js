import { setTimeout as pause } from "node:timers/promises";
import { insertRows } from "../db/insert.js";
import { owes } from "./audience.js";
import { push } from "./delivery.js";
import { lastOccurrence, nextOccurrence } from "./occurrences.js";
import { schedulesOf } from "./queries.js";
import { startingAt } from "./schedules.js";

// Submissions wait for the transaction under way, so each is short and leaves room after it.
const USERS_A_STEP = 50;
const PAUSE_MS = 10;

async function deliverToNextUsers(tx, schedule) {
  // After downtime this is the latest missed occurrence, and the ones before it are dropped.
  const dueAt = lastOccurrence(schedule, tx.now);
  const users = await tx.db
    .selectFrom("users")
    .select(["id", "areaIds", "createdAt", "active"])
    .where("orgId", "=", tx.org.id)
    .where("id", ">", dueAt === schedule.deliverAt ? schedule.deliveredTo : "")
    .orderBy("id")
    .limit(USERS_A_STEP)
    .execute();
  const occurrences = users
    .filter((user) => user.active && owes(schedule, user, dueAt))
    .map((user) => ({ scheduleId: schedule.id, userId: user.id, dueAt }));
  const dues = occurrences.map((one) => ({ ...one, orgId: tx.org.id, answeredOpenly: false }));
  await insertRows(tx.db, "reminderDues", dues, "on conflict do nothing");
  await push(tx, schedule, occurrences);
  return users.length === USERS_A_STEP
    ? { deliverAt: dueAt, deliveredTo: users.at(-1).id }
    : { deliverAt: nextOccurrence(schedule, dueAt), deliveredTo: "" };
}

/** Progress commits with the rows it made, so any process can take the next step, once. */
async function takeStep(tx, id) {
  const schedule = await schedulesOf(tx.db, tx.org.id)
    .where("schedules.id", "=", id)
    .executeTakeFirst();
  if (!schedule?.active || schedule.deliverAt > tx.now) return false;
  const progress = schedule.formActive
    ? await deliverToNextUsers(tx, schedule)
    : startingAt(schedule, tx.now + 1);
  await tx.db.updateTable("schedules").set(progress).where("id", "=", id).execute();
  return progress.deliverAt <= tx.now;
}

export async function deliverDueReminders(ctx) {
  const due = await ctx.db
    .selectFrom("schedules")
    .select(["id", "orgId"])
    .where("active", "=", true)
    .where("deliverAt", "<=", ctx.now())
    .execute();
  for (const { id, orgId } of due) {
    while (await ctx.write(orgId, (tx) => takeStep(tx, id))) await pause(PAUSE_MS);
  }
}
