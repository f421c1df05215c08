import { Refusal } from "../refusal.js";
import { findAccount, newAccountId } from "./accounts.js";
import { clearAttempts } from "./attempts.js";
import { issueCode, mailCode, redeemCode } from "./codes.js";
import { acceptInvitation, admitsFounders, awaitsOperator } from "./joining.js";
import { checkPassword, setPassword } from "./passwords.js";
import { deactivated, startSession } from "./sessions.js";

/** An unknown address gets a code too, which is sent nowhere, so both look alike from outside. */
export async function sendSignInCode(ctx, email, language) {
  const { user, accountId } = await findAccount(ctx, { email });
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

export async function signIn(ctx, { email, code, password, newPassword }) {
  const found = await findAccount(ctx, { email });
  const wrong = () => new Refusal(401, code ? "accounts:wrong_code" : "accounts:wrong_password");
  const proven = code
    ? await redeemCode(ctx, { accountId: found.accountId, email }, code)
    : await checkPassword(ctx, found.accountId, password);
  if (!proven) throw wrong();
  if (found.user?.active === false) throw deactivated();

  const identity = {
    email,
    accountId: found.user?.authSubject ?? (await newAccountId(ctx, email)),
  };
  const user = found.user?.authSubject ? found.user : await acceptInvitation(ctx, identity);
  if (!user && !(await admitsFounders(ctx.db, ctx.config))) throw wrong();
  await clearAttempts(ctx.db, found.accountId);
  if (user && newPassword) await setPassword(ctx, user, newPassword);
  return { ...(await startSession(ctx, user, identity)), user };
}
