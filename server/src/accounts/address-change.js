import { signal } from "../live/signals.js";
import { dropMail, queueMail } from "../mail/outbox.js";
import { invalid, notSignedIn, Refusal } from "../refusal.js";
import { userByEmail } from "./accounts.js";
import { announcePeople } from "./announce.js";
import { clearAttempts } from "./attempts.js";
import { issueCode, mailCode, redeemCode } from "./codes.js";
import { confirmAddress } from "./joining.js";
import { keysOf } from "./keys.js";
import { findUser } from "./users.js";

export function addressTaken() {
  const key = "accounts:address_taken";
  return new Refusal(409, key, { fields: { email: { key } } });
}

const isConfirmed = (user, email) => user.emailConfirmed && email === user.email;

const isTaken = async (db, user, email) => email !== user.email && (await userByEmail(db, email));

/** These codes are kept and counted apart from the account's sign-in codes. */
const codeHolder = async (ctx, user, email) => ({
  accountId: (await keysOf(ctx)).digest("new address", user.authSubject),
  email,
});

/** A taken address is sent nothing, so that a member cannot find out who else has an account. */
export async function sendAddressCode(ctx, user, email, language) {
  if (isConfirmed(user, email)) throw invalid({ email: { key: "accounts:problem.same_address" } });
  await issueCode(ctx, await codeHolder(ctx, user, email), async (tx, code) => {
    if (await isTaken(tx.db, user, email)) return;
    if (!ctx.config.smtpUrl) {
      tx.afterCommit(() => ctx.config.print(`Code to confirm ${email}: ${code}`));
    }
    await mailCode(tx, { key: "accounts:mail.addressCode", code, email, language });
  });
}

/** The account keeps its id, and so its password and sessions. The old address is told. */
export async function changeAddress(ctx, user, { email, code }) {
  // The same request again, after a lost reply.
  if (isConfirmed(user, email)) return user;
  const holder = await codeHolder(ctx, user, email);
  if (!(await redeemCode(ctx, holder, code))) {
    throw invalid({ code: { key: "accounts:wrong_code" } });
  }
  return ctx.write(user.orgId, async (tx) => {
    const before = await findUser(tx, user.id);
    if (before.authSubject !== user.authSubject) throw notSignedIn();
    if (await isTaken(tx.db, user, email)) throw addressTaken();
    await tx.db.updateTable("users").set({ email }).where("id", "=", user.id).execute();
    // Whoever signed in with the address while it had no user does not inherit this account.
    await tx.db.deleteFrom("sessions").where("email", "=", email).execute();
    await clearAttempts(tx.db, holder.accountId);
    await dropMail(tx, before, "mail:code");
    const notice = { key: "accounts:mail.addressChanged", values: { org: tx.org.name } };
    if (before.emailConfirmed)
      await queueMail(tx, [{ ...notice, email: before.email, language: before.language }]);
    signal(tx, [user.id], "me");
    announcePeople(tx);
    return confirmAddress(tx.db, { ...before, email });
  });
}
