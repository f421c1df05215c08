import { randomUUID } from "node:crypto";
import { findAccount } from "../accounts/accounts.js";
import { findActivationCode, spendActivationCode } from "../accounts/activation-codes.js";
import { clearAttempts, countAttempt, mustWait } from "../accounts/attempts.js";
import { join } from "../accounts/joining.js";
import { hashPassword, storePassword } from "../accounts/passwords.js";
import { deactivated } from "../accounts/sessions.js";
import { findUser } from "../accounts/users.js";
import { refuseWeakPassword } from "../accounts/weak-passwords.js";
import { Refusal } from "../refusal.js";
import { resetAccount } from "./reset.js";

const wrongCode = () => new Refusal(401, "accounts:activation.wrong_code");

/** Uses an activation code to set a password, and gives the user. */
export async function activate(ctx, { activationCode, newPassword, ...name }) {
  // Before anything is looked up, so that this refusal says nothing of who exists.
  await refuseWeakPassword("newPassword", newPassword, name.workerId);
  const { accountId, users } = await findAccount(ctx, name);
  const code = await findActivationCode(ctx, users, activationCode);
  if (!code) {
    // A code is too long to guess, so the right one always works and nobody can be locked out.
    const wait = await countAttempt(ctx, accountId, name.workerId ? "idActivation" : "activation");
    throw wait ? mustWait("accounts:activation.too_fast", wait) : wrongCode();
  }

  const { orgId, workerId } = users.find(({ id }) => id === code.userId);
  if (!name.workerId) await refuseWeakPassword("newPassword", newPassword, workerId);
  const hash = await hashPassword(ctx, newPassword);
  return ctx.write(orgId, async (tx) => {
    if (!(await spendActivationCode(tx.db, code))) throw wrongCode();
    const before = await findUser(tx, code.userId);
    if (!before.active) throw deactivated();
    const user = before.authSubject
      ? await resetAccount(tx, before, code.issuedById)
      : await join(tx, before, randomUUID());
    await storePassword(tx.db, user, hash);
    await clearAttempts(tx.db, accountId);
    return user;
  });
}
