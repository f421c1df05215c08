import { setTimeout as pause } from "node:timers/promises";
import { insertRows } from "../db/insert.js";
import { HOUR } from "../time.js";
import { owes } from "./audience.js";
import { push } from "./delivery.js";
import { lastOccurrence, nextOccurrence } from "./occurrences.js";
import { schedulesOf } from "./queries.js";
import { startingAt } from "./schedules.js";
import { dropTallies, groupingOf, writeTallies } from "./tallies.js";
import { isMember } from "../accounts/users.js";

// New reports have to wait for the transaction under way, so each step is short and is followed by
// a pause.
const USERS_A_STEP = 50;
const PAUSE_MS = 10;
// A clock that is behind by less than this is assumed to differ from another process's clock, and
// what that process delivered is not delivered again.
const CLOCK_SLACK = HOUR;

const duesOf = (query, scheduleId) => query.where("scheduleId", "=", scheduleId);

async function beginOccurrence(db, schedule, dueAt) {
  if (schedule.openDueAt !== null) await writeTallies(db, schedule);
  // A clock that was ahead may have delivered this occurrence already, to the people of that day.
  await duesOf(db.deleteFrom("reminderDues"), schedule.id).where("dueAt", "=", dueAt).execute();
  await dropTallies(db, schedule.id, dueAt);
}

async function deliverToNextUsers(tx, schedule) {
  // After downtime this is the latest missed occurrence, and the ones before it are dropped.
  const dueAt = lastOccurrence(schedule, tx.now);
  const resumed = dueAt === schedule.openDueAt;
  if (!resumed) await beginOccurrence(tx.db, schedule, dueAt);
  const users = await tx.db
    .selectFrom("users")
    .select(["id", "areaIds", "shiftId", "createdAt", "joinedAt", "active"])
    .where("orgId", "=", tx.org.id)
    .where(isMember)
    .where("id", ">", resumed ? schedule.deliveredTo : "")
    .orderBy("id")
    .limit(USERS_A_STEP)
    .execute();
  const asked = users.filter((user) => user.active && owes(schedule, user, dueAt, tx.now));
  const groupOf = await groupingOf(tx.db, schedule, asked);
  const dues = asked.map((user) => ({
    ...{ orgId: tx.org.id, scheduleId: schedule.id, dueAt },
    ...{ userId: user.id, areaId: groupOf(user) },
  }));
  await insertRows(tx.db, "reminderDues", dues, "on conflict do nothing");
  await push(tx, schedule, dues);
  return users.length === USERS_A_STEP
    ? { openDueAt: dueAt, deliverAt: dueAt, deliveredTo: users.at(-1).id }
    : { openDueAt: dueAt, deliverAt: nextOccurrence(schedule, dueAt), deliveredTo: "" };
}

/**
 * Takes a schedule that ran while the clock was ahead back to its last real occurrence. It removes
 * nothing that cannot be counted again, since it may be the present clock that is wrong.
 */
async function rewind({ db, now }, schedule) {
  const startsAt = Math.min(schedule.startsAt, now);
  const { openDueAt } = await duesOf(db.selectFrom("reminderDues"), schedule.id)
    .select((eb) => eb.fn.max("dueAt").as("openDueAt"))
    .where("dueAt", ">=", startsAt)
    .where("dueAt", "<=", now)
    .executeTakeFirst();
  if (openDueAt !== null) await dropTallies(db, schedule.id, openDueAt);
  const deliverAt = nextOccurrence(schedule, openDueAt ?? startsAt - 1);
  return { startsAt, openDueAt, deliverAt, deliveredTo: "" };
}

/** The schedule's columns after its next step, or null if it has nothing to do. */
function nextStep(tx, schedule) {
  if (Math.max(schedule.startsAt, schedule.openDueAt ?? 0) > tx.now + CLOCK_SLACK) {
    return rewind(tx, schedule);
  }
  if (schedule.deliverAt > tx.now) return null;
  return schedule.formActive ? deliverToNextUsers(tx, schedule) : startingAt(schedule, tx.now + 1);
}

/**
 * A step's progress is committed with the rows that it made, so any process can take the next step
 * and none is taken twice.
 */
async function takeStep(tx, id) {
  const schedule = await schedulesOf(tx.db, tx.org.id)
    .where("schedules.id", "=", id)
    .executeTakeFirst();
  const progress = schedule?.active && (await nextStep(tx, schedule));
  if (!progress) return false;
  await tx.db.updateTable("schedules").set(progress).where("id", "=", id).execute();
  return progress.deliverAt <= tx.now;
}

export async function deliverDueReminders(ctx) {
  const now = ctx.now();
  const isAhead = (eb, column) => eb(column, ">", now + CLOCK_SLACK);
  const due = await ctx.db
    .selectFrom("schedules")
    .select(["id", "orgId"])
    .where("active", "=", true)
    .where((eb) =>
      eb.or([eb("deliverAt", "<=", now), isAhead(eb, "startsAt"), isAhead(eb, "openDueAt")]),
    )
    .orderBy("id")
    .execute();
  for (const { id, orgId } of due) {
    while (await ctx.write(orgId, (tx) => takeStep(tx, id))) await pause(PAUSE_MS);
  }
}
