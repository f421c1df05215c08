import { v7 } from "uuid";
import { insertRows } from "../db/insert.js";
import { DAY } from "../time.js";

const KEPT_FOR = 7 * DAY;

/**
 * Queues mail in the caller's transaction; with no mail server it does nothing. A mail is
 * `{ userId, key, values, urgent }`. Its texts are `KEY.subject` and `KEY.text`, worded when it is
 * sent, and can use `{{appUrl}}`. `values` must hold nobody's name or address. Its
 * `lines`, each `{ name, count }`, are worded by `KEY.lines.NAME`. Its `stopPath` is where a POST
 * turns that sort of mail off, which mail programs offer as Unsubscribe.
 */
export async function queueMail(tx, mails) {
  if (!tx.ctx.config.smtpUrl || mails.length === 0) return;
  const rows = mails.map((mail) => ({
    id: v7(),
    userId: mail.userId,
    email: mail.email,
    language: mail.language,
    key: mail.key,
    values: JSON.stringify(mail.values ?? {}),
    urgent: mail.urgent ?? false,
    tries: 0,
    sendAt: tx.now,
    expiresAt: mail.expiresAt ?? tx.now + KEPT_FOR,
  }));
  await insertRows(tx.db, "outbox", rows);
  tx.afterCommit(() => tx.ctx.jobs.wake("mail"));
}

/** Removes what waits for a user: the mail of one `key`, or all of it with its record of failures. */
export async function dropMail({ db }, { id, email }, key) {
  await db
    .deleteFrom("outbox")
    .where((eb) => eb("userId", "=", id).or("email", "=", email))
    .$if(Boolean(key), (query) => query.where("key", "=", key))
    .execute();
  if (!key) await db.deleteFrom("mailFailures").where("email", "=", email).execute();
}
