import { translatorFor } from "../texts.js";
import { HOUR, MINUTE } from "../time.js";

const SMTP_TIMEOUT = 20_000;
// If a process dies while sending, another takes the mail over after this long.
const CLAIM = 5 * MINUTE;
const MOST_A_RUN = 50;

const LONGEST_WAIT = HOUR;

const waitAfter = (tries) => Math.min(5000 * 2 ** tries, LONGEST_WAIT);

// A refusal of the login or the sender is the operator's to mend, and would meet every other mail too.
const ABOUT_ONE_MAIL = ["RCPT TO", "DATA"];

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

function compose({ publicUrl, mailFrom }, mail, to) {
  const server = publicUrl.replace(/\/$/, "");
  const { hostname } = new URL(server);
  const t = translatorFor(mail.userLanguage ?? mail.language);
  const replace = {
    ...mail.values,
    server,
    appUrl: `${server}/app/`,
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
  };
}

/** Whether the mail server could be used. */
async function send(ctx, transport, mail) {
  const to = mail.userEmail ?? mail.email;
  const expired = mail.expiresAt <= ctx.now() && ctx.jobs.clockIsSettled();
  try {
    if (to && !expired) await transport.sendMail(compose(ctx.config, mail, to));
  } catch (error) {
    // Not the error's message, which can quote the address.
    const { code, responseCode, command } = error;
    const aboutThisMail = Boolean(responseCode) && ABOUT_ONE_MAIL.includes(command);
    const final = aboutThisMail && responseCode >= 500;
    const outcome = final ? "refused a mail" : "did not take a mail; it will be tried again";
    ctx.log.warn({ code, responseCode, command }, `The mail server ${outcome}`);
    if (!final) {
      const sendAt = ctx.now() + waitAfter(mail.tries);
      await ctx.db.updateTable("outbox").set({ sendAt }).where("id", "=", mail.id).execute();
      return aboutThisMail;
    }
  }
  await ctx.db.deleteFrom("outbox").where("id", "=", mail.id).execute();
  return true;
}

/** The job that empties the outbox, a few at a time so that stopping the server need not wait. */
export async function createSender(ctx) {
  const { createTransport } = await import("nodemailer");
  const transport = createTransport({
    url: ctx.config.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return async () => {
    for (let turn = 0; turn < MOST_A_RUN; turn += 1) {
      const mail = await claimNext(ctx);
      if (mail === undefined) return;
      if (mail && !(await send(ctx, transport, mail))) return;
    }
    ctx.jobs.wake("mail");
  };
}
