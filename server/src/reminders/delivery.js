import { REMINDER_EVENT } from "@osr/domain/reminders";
import { wantsMail } from "../accounts/users.js";
import { sendEvent, signal } from "../live/signals.js";
import { queueMail } from "../mail/outbox.js";
import { nextOccurrence } from "./occurrences.js";
import { presentReminder } from "./present.js";
import { keyOf, rowsAbout } from "./queries.js";

const MOST_DEVICES = 10;

/** A phone that changes hands keeps its token, which then belongs to the new user alone. */
export async function registerDevice({ db, now }, userId, token, { background }) {
  const owner = { userId, registeredAt: now, ...(background && { wokeAt: now }) };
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

/**
 * Queues the reminder mails. One that is still unsent when the next occurrence comes is dropped.
 */
async function mailReminders(tx, schedule, userIds, dueAt) {
  if (!tx.ctx.config.smtpUrl) return;
  const readers = await tx.db
    .selectFrom("users")
    .select("id as userId")
    .where("id", "in", userIds)
    .where(wantsMail)
    .execute();
  const mail = {
    key: "reminders:due",
    values: { title: schedule.templateTitle, templateId: schedule.templateId },
    expiresAt: nextOccurrence(schedule, dueAt),
  };
  await queueMail(
    tx,
    readers.map((reader) => ({ ...reader, ...mail })),
  );
}

/** The delivery component: pushes occurrences that have come due over the live connection and by mail. */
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
  await mailReminders(tx, schedule, userIds, open[0].dueAt);
  signal(tx, userIds, "reminders");
}
