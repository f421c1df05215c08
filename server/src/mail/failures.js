import { insertRows } from "../db/insert.js";
import { toIso } from "../time.js";

const MOST_NAMED = 100;

/*
 * Only an enhanced status code (RFC 3463) tells a bad recipient from a refusal of the login, the
 * sender, relaying or a quota: servers answer all of these with 550 to RCPT TO, in any words.
 */
const BAD_ADDRESS = /^5\.(1\.([1236]|10)|2\.1)$/;
const FULL_MAILBOX = /^[45]\.2\.2$/;

/** What a failure of nodemailer's says: its `cause`, and the server's `reply` as codes alone. */
export function readFailure({ code, responseCode, response }) {
  const [, status] = /^\d{3}[ -](\d\.\d+\.\d+)/.exec(response) ?? [];
  const reply = [responseCode ?? code, status].filter(Boolean).join(" ");
  if (BAD_ADDRESS.test(status)) return { cause: "bad_address", reply };
  return { cause: FULL_MAILBOX.test(status) ? "full_mailbox" : "server", reply };
}

/** Keeps the latest reason that a member's mail did not go out, and since when it has not. */
export function recordFailure({ db, now }, email, { cause, reply }) {
  const latest = `on conflict (email) do update set cause = excluded.cause, reply = excluded.reply`;
  return insertRows(db, "mailFailures", [{ email, cause, reply, since: now() }], latest);
}

/** A mail that went out clears its address, and the server's failures that no mail still waits on. */
export function recordSuccess({ db }, email) {
  const waiting = db
    .selectFrom("outbox")
    .innerJoin("users", "users.id", "outbox.userId")
    .whereRef("users.email", "=", "mailFailures.email")
    .select("outbox.id");
  return db
    .deleteFrom("mailFailures")
    .where((eb) =>
      eb("email", "=", email).or(eb("cause", "=", "server").and(eb.not(eb.exists(waiting)))),
    )
    .execute();
}

/**
 * Whether an organisation's mail is failing, and for whom. While the mail server is the cause, only
 * invitees are named: who else has mail waiting could give away the author of a hidden report.
 */
export async function mailTrouble(db, orgId) {
  const failures = db
    .selectFrom("mailFailures")
    .innerJoin("users", "users.email", "mailFailures.email")
    .where("users.orgId", "=", orgId)
    .where("users.active", "=", true);
  const server = await failures
    .select(["since", "reply"])
    .where("cause", "=", "server")
    .orderBy("since")
    .executeTakeFirst();
  const people = await failures
    .select(["users.id as userId", "users.displayName", "users.email", "cause"])
    .where((eb) => eb("cause", "!=", "server").or("users.joinedAt", "is", null))
    .orderBy("since", "desc")
    .limit(MOST_NAMED)
    .execute();
  return { server: server ? { ...server, since: toIso(server.since) } : null, people };
}
