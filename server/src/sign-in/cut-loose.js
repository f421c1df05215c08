import { addFormerMember } from "../accounts/deletion.js";
import { disownVoices } from "../board/voices.js";
import { forgetAllowances } from "../db/allowances.js";
import { dropMail } from "../mail/outbox.js";
import { fulfilReminders } from "../reminders/fulfil.js";
import { recordDerived } from "../reports/derived.js";
import { lockSensitiveAnswers } from "../sensitive/consent.js";
import { DAY } from "../time.js";

// A monthly reminder can be fulfilled by a report of the month before.
const REMINDER_REACH = 70 * DAY;

/** The reports that nobody who gets into the account with an admin's help may connect with it. */
const isPrivate = (eb) => eb("confidential", "=", true);

const reportsOf = (db, user) => db.selectFrom("reports").where("authorId", "=", user.id);

/**
 * Only the author of a named follow-up is shown the hidden report that it follows. The link goes
 * whoever wrote that report, or its absence would tell.
 */
async function unlinkFollowUps({ db }, user) {
  await db
    .updateTable("reports")
    .set({ followUpOfId: null })
    .where("authorId", "=", user.id)
    .where((eb) => eb.not(isPrivate(eb)))
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("reports as earlier")
          .select("earlier.id")
          .whereRef("earlier.id", "=", "reports.followUpOfId")
          .where(isPrivate),
      ),
    )
    .execute();
}

/**
 * To everyone else the reports then look as if their author had left. They are not changed through
 * the store, whose live signal would show an admin who is watching which areas they are in.
 */
async function disownReports(tx, user) {
  const { db } = tx;
  const owned = reportsOf(db, user).where(isPrivate);
  const reports = await owned.selectAll().execute();
  if (reports.length === 0) return;
  const authorId = await addFormerMember(tx);
  for (const [table, column] of [
    ["reportEvents", "byUserId"],
    ["comments", "authorId"],
  ]) {
    await db
      .updateTable(table)
      .set({ [column]: authorId })
      .where("reportId", "in", owned.select("id"))
      .where((eb) => eb.and({ [column]: user.id, asAuthor: true }))
      .execute();
  }
  await db.updateTable("reports").set({ authorId }).where("id", "in", owned.select("id")).execute();
  await recordDerived(
    tx,
    reports.map((before) => ({ before, after: { ...before, authorId } })),
  );
}

/** All of them go: a supervisor is not told of their own report, so even a gap would point at it. */
async function forgetNews(tx, user) {
  await tx.db.deleteFrom("notifications").where("userId", "=", user.id).execute();
  await dropMail(tx, user);
}

/** Reminders then stand as if the person had sent only their checks and the reports that are still theirs. */
async function recountReminders(tx, user) {
  await tx.db.deleteFrom("reminderAnswers").where("userId", "=", user.id).execute();
  const kept = await reportsOf(tx.db, user)
    .select(["id", "authorId", "templateId", "submittedAt"])
    .where("clientId", "is not", null)
    .where("submittedAt", ">", tx.now - REMINDER_REACH)
    .unionAll(
      tx.db
        .selectFrom("checks")
        .select(["reportId as id", "authorId", "templateId", "submittedAt"])
        .where("authorId", "=", user.id)
        .where("submittedAt", ">", tx.now - REMINDER_REACH),
    )
    .orderBy("submittedAt")
    .execute();
  await fulfilReminders(tx, kept, [user]);
}

const STEPS = [
  unlinkFollowUps,
  disownReports,
  disownVoices,
  lockSensitiveAnswers,
  forgetNews,
  forgetAllowances,
  recountReminders,
];

/**
 * Parts a user for good from what they sent in confidence. Whatever else must not be found through
 * a reset account joins `isPrivate` or `STEPS`. A step must leave the account looking the same
 * whether or not it had anything to remove.
 */
export async function cutLoose(tx, user) {
  for (const step of STEPS) await step(tx, user);
}
