import { randomBytes, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { invalid } from "../refusal.js";
import { clearAttempts, countAttempt, mustWait } from "./attempts.js";
import { sameSecret } from "./keys.js";
import { expireSessions } from "./sessions.js";

// OWASP's setting for 16 MiB of memory. A hash records its cost, so this can be raised.
const COST = [2 ** 14, 8, 5];

const freshSetting = () => [...COST, randomBytes(16).toString("base64url")].join("$");

async function hashWith(setting, password) {
  const [N, r, p, salt] = setting.split("$");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await promisify(scrypt)(password.normalize("NFKC"), salt, 32, cost);
  return [N, r, p, salt, key.toString("base64url")].join("$");
}

export const storedPassword = (db, accountId) =>
  db.selectFrom("passwords").select("hash").where("accountId", "=", accountId).executeTakeFirst();

/** Takes as long for an account with no password as for one with. */
export async function checkPassword(ctx, accountId, password) {
  const wait = await countAttempt(ctx, accountId, "passwordGuess");
  if (wait) throw mustWait("accounts:password.too_fast", wait);
  const { hash = freshSetting() } = (await storedPassword(ctx.db, accountId)) ?? {};
  return sameSecret(await hashWith(hash, password), hash);
}

/**
 * Refuses a change to someone's account unless one of `typed` is their password, if they have one.
 * An unlocked phone is then not enough to take the account over.
 */
export async function requirePassword(ctx, { authSubject }, ...typed) {
  if (!(await storedPassword(ctx.db, authSubject))) return;
  for (const password of typed.filter(Boolean)) {
    if (await checkPassword(ctx, authSubject, password)) return clearAttempts(ctx.db, authSubject);
  }
  throw invalid({ currentPassword: { key: "accounts:problem.current_password" } });
}

/** Also signs the user out everywhere but in `keptSessionId`. */
export async function setPassword(ctx, user, password, keptSessionId) {
  const hash = await hashWith(freshSetting(), password);
  await ctx.write(user.orgId, async (tx) => {
    await tx.db
      .insertInto("passwords")
      .values({ accountId: user.authSubject, hash })
      .onConflict((conflict) => conflict.column("accountId").doUpdateSet({ hash }))
      .execute();
    await expireSessions(tx, user, keptSessionId);
  });
}
