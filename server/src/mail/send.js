import { translatorFor } from "../texts.js";
import { HOUR, MINUTE } from "../time.js";
import { readFailure, recordFailure, recordSuccess } from "./failures.js";

const CONNECT_TIMEOUT = 20_000;
// RFC 5321 gives a server ten minutes to acknowledge a mail. Giving up sooner would send it twice.
const REPLY_TIMEOUT = 10 * MINUTE;
// If a process dies while sending, another takes the mail over after this long.
const CLAIM = 5 * MINUTE;
const LONGEST_WAIT = HOUR;
const LONGEST_URGENT_WAIT = 5 * MINUTE;

const waitAfter = ({ tries, urgent }) =>
  Math.min(5000 * 2 ** tries, urgent ? LONGEST_URGENT_WAIT : LONGEST_WAIT);

// A refusal of the login or the sender would meet every other mail too. A later one might not.
const LATER_COMMANDS = ["RCPT TO", "DATA"];

const postpone = ({ db, now }, mail, wait) =>
  db
    .updateTable("outbox")
    .set({ sendAt: now() + wait })
    .where("id", "=", mail.id)
    .execute();

const remove = ({ db }, mail) => db.deleteFrom("outbox").where("id", "=", mail.id).execute();

/** Takes the next due mail for this process alone; null if another was quicker. */
async function claimNext({ db, now }) {
  const next = await db
    .selectFrom("outbox")
    .leftJoin("users", "users.id", "outbox.userId")
    .selectAll("outbox")
    .select(["users.email as userEmail", "users.language as userLanguage"])
    // A time further off than any wait was set by a clock that has since been corrected.
    .where((eb) => eb("sendAt", "<=", now()).or("sendAt", ">", now() + LONGEST_WAIT + CLAIM))
    .orderBy("urgent", "desc")
    .orderBy("sendAt")
    .limit(1)
    .executeTakeFirst();
  if (!next) return undefined;
  const { numUpdatedRows } = await db
    .updateTable("outbox")
    .set({ tries: next.tries + 1, sendAt: now() + CLAIM })
    .where("id", "=", next.id)
    .where("tries", "=", next.tries)
    .executeTakeFirst();
  return numUpdatedRows > 0 ? next : null;
}

// RFC 8058. Unless it is marked as prepared, nodemailer would fold the address onto a line of its own.
const oneClickHeaders = (url) => ({
  "List-Unsubscribe": { prepared: true, value: `<${url}>` },
  "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
});

function compose({ publicUrl, mailFrom }, mail, to) {
  const server = publicUrl.replace(/\/$/, "");
  const { hostname } = new URL(server);
  const t = translatorFor(mail.userLanguage ?? mail.language);
  const { lines = [], stopPath } = mail.values;
  const appUrl = `${server}/app/`;
  const lineOf = ({ name, count }) => t(`${mail.key}.lines.${name}`, { count, appUrl });
  const replace = {
    ...mail.values,
    lines: lines.map(lineOf).join("\n\n"),
    server,
    appUrl,
    webLink: `${server}/app/sign-in?${new URLSearchParams({ email: to })}`,
    phoneLink: `osr://sign-in?${new URLSearchParams({ server, email: to })}`,
  };
  const options = { replace, count: mail.values.count };
  return {
    from: mailFrom ?? { name: t("mail:sender"), address: `no-reply@${hostname}` },
    to: { address: to },
    messageId: `<${mail.id}@${hostname}>`,
    subject: t(`${mail.key}.subject`, options),
    text: t(`${mail.key}.text`, options),
    headers: stopPath && oneClickHeaders(server + stopPath),
  };
}

/** Hands a mail over, keeping other processes off it for as long as that takes. */
async function handOver(ctx, transport, mail, to) {
  const renew = () => postpone(ctx, mail, CLAIM).catch((error) => ctx.log.error(error.stack));
  const renewing = setInterval(renew, CLAIM / 2);
  try {
    await transport.sendMail(compose(ctx.config, mail, to));
  } finally {
    clearInterval(renewing);
  }
}

/** Drops a mail only if its address is the cause. Gives whether other mail is worth trying now. */
async function handleFailure(ctx, mail, error) {
  const failure = readFailure(error);
  const final = failure.cause === "bad_address";
  const outcome = final ? "refused an address" : "did not take a mail; it will be tried again";
  // Not the error's message, which can quote the address.
  ctx.log.warn({ reply: failure.reply, command: error.command }, `The mail server ${outcome}`);
  if (mail.userEmail) await recordFailure(ctx, mail.userEmail, failure);
  await (final ? remove(ctx, mail) : postpone(ctx, mail, waitAfter(mail)));
  return Boolean(error.responseCode) && LATER_COMMANDS.includes(error.command);
}

/** Gives whether to go on to the next mail. */
async function send(ctx, transport, mail) {
  const to = mail.userEmail ?? mail.email;
  const expired = mail.expiresAt <= ctx.now() && ctx.jobs.clockIsSettled();
  const wanted = to && !expired;
  try {
    if (wanted) await handOver(ctx, transport, mail, to);
  } catch (error) {
    return handleFailure(ctx, mail, error);
  }
  await remove(ctx, mail);
  if (wanted) await recordSuccess(ctx, to);
  return true;
}

/** The job that empties the outbox. */
export async function createSender(ctx) {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: ctx.config.smtpUrl,
    connectionTimeout: CONNECT_TIMEOUT,
    greetingTimeout: CONNECT_TIMEOUT,
    socketTimeout: REPLY_TIMEOUT,
  });
  return async (stopping) => {
    while (!stopping.aborted) {
      const mail = await claimNext(ctx);
      if (mail === undefined) return;
      if (mail && !(await send(ctx, transport, mail))) return;
    }
  };
}
