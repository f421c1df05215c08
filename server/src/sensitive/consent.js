import { sql } from "kysely";
import { signal } from "../live/signals.js";
import { invalid } from "../refusal.js";
import { findNotice } from "./notice.js";

// Word for word the condition of the index `reports_sensitive`.
const SENSITIVE = sql`sensitive = true`;

const consentsOf = (db, user) =>
  db
    .selectFrom("reports")
    .innerJoin("consents", "consents.reportId", "reports.id")
    .where("reports.authorId", "=", user.id)
    .where(SENSITIVE);

/** A query on `reports` and `consents` for the user's reports whose answers are still held. */
export const heldReportsOf = (db, user) => consentsOf(db, user).where("erasedAt", "is", null);

const heldIds = (db, user) => heldReportsOf(db, user).select("reports.id");

const withdrewAfter = (db, user, time) =>
  consentsOf(db, user)
    .select("reports.id")
    .where("erasedAt", ">", time)
    .limit(1)
    .executeTakeFirst();

const refusal = (field, name) => invalid({ [field]: { key: `privacy:${name}` } });

/**
 * Why a report on a sensitive form cannot be taken, if it cannot. Any published version of the
 * notice will do, since the report may have waited on a phone.
 */
export async function refusalOfConsent({ db, org }, { user, author, body }, { submittedAt }) {
  // A guest has no Settings in which to withdraw, and nobody can consent for someone else.
  if (user.guestKey || author !== user) return refusal("templateId", "only_in_person");
  if (!(await findNotice(db, org.id))) return refusal("consentVersion", "no_notice");
  const notice = body.consentVersion && (await findNotice(db, org.id, body.consentVersion));
  if (!notice) return refusal("consentVersion", "consent_needed");
  return (await withdrewAfter(db, user, submittedAt)) && refusal("consentVersion", "withdrawn");
}

/**
 * Erases the answers and photos of all the user's sensitive reports. Nobody else is signalled: at
 * the moment that an account is deleted, that would point at a hidden author.
 */
export async function withdrawConsent(tx, user) {
  const { db } = tx;
  const reportIds = heldIds(db, user);
  await db.deleteFrom("sensitiveAnswers").where("reportId", "in", reportIds).execute();
  await db
    .deleteFrom("photos")
    .where("reportId", "in", reportIds)
    .where("actionId", "is", null)
    .execute();
  await db
    .updateTable("consents")
    .set({ erasedAt: tx.now })
    .where("reportId", "in", reportIds)
    .execute();
  signal(tx, [user.id], "reports");
}

/**
 * After a reset an admin may be holding the account, and an author's readings are not recorded. So
 * the account can no longer read these answers, though it can still have them erased.
 */
export const lockSensitiveAnswers = ({ db }, user) =>
  db
    .updateTable("consents")
    .set({ lockedToAuthor: true })
    .where("reportId", "in", heldIds(db, user))
    .execute();
