import { Refusal } from "../refusal.js";
import { clearAttempts } from "./attempts.js";
import { redeemCode } from "./codes.js";
import { acceptInvitation, admitsFounders, userByEmail } from "./joining.js";
import { keysOf } from "./keys.js";
import { checkPassword, setPassword } from "./passwords.js";
import { deactivated, startSession } from "./sessions.js";

export async function signIn(ctx, { email, code, password, newPassword }) {
  const identity = { email, subject: (await keysOf(ctx)).subjectOf(email) };
  const wrong = () => new Refusal(401, code ? "accounts:wrong_code" : "accounts:wrong_password");
  const proven = code
    ? await redeemCode(ctx, identity.subject, code)
    : await checkPassword(ctx, identity.subject, password);
  if (!proven) throw wrong();
  if ((await userByEmail(ctx.db, email))?.active === false) throw deactivated();

  const user = await acceptInvitation(ctx, identity);
  if (!user && !(await admitsFounders(ctx.db, ctx.config))) throw wrong();
  await clearAttempts(ctx.db, identity.subject);
  if (user && newPassword) await setPassword(ctx, user, newPassword);
  return { ...(await startSession(ctx, identity, user)), user };
}
