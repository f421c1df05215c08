import { Refusal } from "../refusal.js";
import { findAccount, newAccountId } from "../accounts/accounts.js";
import { announcePeople } from "../accounts/announce.js";
import { clearAttempts } from "../accounts/attempts.js";
import { issueCode, mailCode, redeemCode } from "../accounts/codes.js";
import {
  acceptInvitation,
  admitsFounders,
  awaitsOperator,
  confirmAddress,
} from "../accounts/joining.js";
import { countPasswordGuess, isPasswordOf, setPassword } from "../accounts/passwords.js";
import { deactivated, startSession } from "../accounts/sessions.js";
import { findUser } from "../accounts/users.js";
import { refuseWeakPassword } from "../accounts/weak-passwords.js";
import { activate } from "./activation.js";
import { resetAccount } from "./reset.js";

/** An unknown address gets a code too, which is sent nowhere, so both look alike from outside. */
export async function sendSignInCode(ctx, email, language) {
  const {
    users: [user],
    accountId,
  } = await findAccount(ctx, { email });
  await issueCode(ctx, { accountId, email }, async (tx, code) => {
    if (!user && !(await admitsFounders(tx.db, ctx.config))) return;
    // If a new server mailed its first code, any stranger who found it could become its admin.
    if (!ctx.config.smtpUrl || (await awaitsOperator(tx.db, ctx.config))) {
      tx.afterCommit(() => ctx.config.print(`Sign-in code for ${email}: ${code}`));
    } else {
      await mailCode(tx, { key: "mail:code", code, user, email, language });
    }
  });
}

/** The first code to an address that an admin entered may reach that admin, as an activation code may. */
const resetByAddress = (ctx, { id, orgId }) =>
  ctx.write(orgId, async (tx) => {
    const user = await findUser(tx, id);
    if (user.emailConfirmed) return user;
    announcePeople(tx);
    return confirmAddress(tx.db, await resetAccount(tx, user, null));
  });

async function signInByCode(ctx, { email, code, newPassword }) {
  const wrong = () => new Refusal(401, "accounts:wrong_code");
  const {
    users: [found],
    accountId,
  } = await findAccount(ctx, { email });
  if (!(await redeemCode(ctx, { accountId, email }, code))) throw wrong();
  if (found?.active === false) throw deactivated();
  if (found?.workerId && newPassword)
    await refuseWeakPassword("newPassword", newPassword, found.workerId);

  let user = found;
  let founder;
  if (!found?.authSubject) {
    founder = { email, accountId: await newAccountId(ctx, email) };
    user = await acceptInvitation(ctx, founder);
    if (!user && (found || !(await admitsFounders(ctx.db, ctx.config)))) throw wrong();
  } else if (!found.emailConfirmed) {
    user = await resetByAddress(ctx, found);
  }
  await clearAttempts(ctx.db, accountId);
  if (user && newPassword) await setPassword(ctx, user, newPassword);
  return { user, founder };
}

async function signInByPassword(ctx, { password, ...name }) {
  const { users, accountId } = await findAccount(ctx, name);
  await countPasswordGuess(ctx, accountId, name.workerId ? "idPasswordGuess" : "passwordGuess");
  const matches = [];
  for (const user of users.length > 0 ? users : [null]) {
    if (await isPasswordOf(ctx, user?.authSubject ?? accountId, password)) matches.push(user);
  }
  if (matches.length !== 1) {
    throw new Refusal(401, `accounts:${name.workerId ? "idPasswordGuess." : ""}wrong_password`);
  }
  if (!matches[0].active) throw deactivated();
  await clearAttempts(ctx.db, accountId);
  return { user: matches[0] };
}

/** Gives a session's tokens and its `user`, who is absent until a founder has an organisation. */
export async function signIn(ctx, request) {
  const prove = request.code ? signInByCode : signInByPassword;
  const { user, founder } = request.activationCode
    ? { user: await activate(ctx, request) }
    : await prove(ctx, request);
  return { ...(await startSession(ctx, user, founder)), user };
}
