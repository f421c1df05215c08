import { REMINDER_EVENT } from "@osr/domain/reminders";
import { sendEvent, signal } from "../live/signals.js";
import { presentReminder } from "./present.js";
import { keyOf, rowsAbout } from "./queries.js";

const MOST_DEVICES = 10;

/** A phone that changes hands keeps its token, which then belongs to the new user alone. */
export async function registerDevice({ db, now }, userId, token) {
  const owner = { userId, registeredAt: now };
  await db
    .insertInto("devices")
    .values({ token, ...owner })
    .onConflict((conflict) => conflict.column("token").doUpdateSet(owner))
    .execute();
  const newest = db
    .selectFrom("devices")
    .select("token")
    .where("userId", "=", userId)
    .orderBy("registeredAt", "desc")
    .limit(MOST_DEVICES);
  await devicesToForget(db, userId).where("token", "not in", newest).execute();
}

export const devicesToForget = (db, userId) =>
  db.deleteFrom("devices").where("userId", "=", userId);

/** The delivery component: pushes occurrences that have come due over the live connection. */
export async function push(tx, schedule, occurrences) {
  const answers = await rowsAbout(tx.db, "reminderAnswers", occurrences);
  const open = occurrences.filter((occurrence) => !answers.get(keyOf(occurrence))?.fulfilled);
  if (open.length === 0) return;
  const userIds = open.map(({ userId }) => userId);
  const devices = await tx.db
    .selectFrom("devices")
    .innerJoin("users", "users.id", "devices.userId")
    .select("userId")
    .where("userId", "in", userIds)
    .where("pushEnabled", "=", true)
    .execute();
  const reachable = new Set(devices.map(({ userId }) => userId));
  for (const occurrence of open.filter(({ userId }) => reachable.has(userId))) {
    sendEvent(tx, occurrence.userId, REMINDER_EVENT, presentReminder(schedule, occurrence, tx.now));
  }
  signal(tx, userIds, "reminders");
}
