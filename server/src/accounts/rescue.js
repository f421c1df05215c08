import { findAccount } from "./accounts.js";
import { clearAttempts } from "./attempts.js";
import { issueCode } from "./codes.js";
import { changeUser, newUserRow } from "./users.js";

/**
 * The operator's way back in: makes the user of an address, or a new one, an active administrator.
 * Gives a sign-in code, or nothing if the address belongs to another organisation.
 */
export async function makeAdmin(ctx, orgId, email) {
  const {
    users: [user],
    accountId,
  } = await findAccount(ctx, { email });
  if (user && user.orgId !== orgId) return undefined;
  await ctx.write(orgId, async (tx) => {
    await clearAttempts(tx.db, accountId);
    if (user) return changeUser(tx, user.id, { role: "admin", active: true });
    const row = newUserRow(orgId, tx.now, { email, role: "admin" });
    return tx.db.insertInto("users").values(row).execute();
  });
  let issued;
  await issueCode(ctx, { accountId, email }, (tx, code) => (issued = code));
  return issued;
}
