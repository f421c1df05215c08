import { randomBytes, scrypt } from "node:crypto";
import { promisify } from "node:util";
import limitTo from "p-limit";
import { invalid } from "../refusal.js";
import { clearAttempts, countAttempt, mustWait } from "./attempts.js";
import { sameSecret } from "./keys.js";
import { expireSessions } from "./sessions.js";

// A shift that signs in together would otherwise fill Node's thread pool, which files need too.
const inTurn = limitTo(2);

const freshSetting = ({ config }) =>
  [...config.passwordCost, randomBytes(16).toString("base64url")].join("$");

async function hashWith(setting, password) {
  const [N, r, p, salt] = setting.split("$");
  const cost = { N: Number(N), r: Number(r), p: Number(p) };
  const key = await inTurn(promisify(scrypt), password.normalize("NFKC"), salt, 32, cost);
  return [N, r, p, salt, key.toString("base64url")].join("$");
}

export const storedPassword = (db, accountId) =>
  db.selectFrom("passwords").select("hash").where("accountId", "=", accountId).executeTakeFirst();

export const hashPassword = (ctx, password) => hashWith(freshSetting(ctx), password);

export const storePassword = (db, { authSubject }, hash) =>
  db
    .insertInto("passwords")
    .values({ accountId: authSubject, hash })
    .onConflict((conflict) => conflict.column("accountId").doUpdateSet({ hash }))
    .execute();

/** Counts a guess, or refuses it as one too many. `kind` is one of the limits in attempts.js. */
export async function countPasswordGuess(ctx, accountId, kind = "passwordGuess") {
  const wait = await countAttempt(ctx, accountId, kind);
  if (wait) throw mustWait(`accounts:${kind}.too_fast`, wait);
}

/** Checks a password. It takes as long for an account with no password as for one that has one. */
export async function isPasswordOf(ctx, accountId, password) {
  const { hash = freshSetting(ctx) } = (await storedPassword(ctx.db, accountId)) ?? {};
  return sameSecret(await hashWith(hash, password), hash);
}

/**
 * Refuses a change to someone's account unless one of `typed` is their password, if they have one.
 * An unlocked phone is then not enough to take the account over.
 */
export async function requirePassword(ctx, { authSubject }, ...typed) {
  if (!(await storedPassword(ctx.db, authSubject))) return;
  for (const password of typed.filter(Boolean)) {
    await countPasswordGuess(ctx, authSubject);
    if (await isPasswordOf(ctx, authSubject, password)) return clearAttempts(ctx.db, authSubject);
  }
  throw invalid({ currentPassword: { key: "accounts:problem.current_password" } });
}

/** Also signs the user out everywhere but in `keptSessionId`. */
export async function setPassword(ctx, user, password, keptSessionId) {
  const hash = await hashPassword(ctx, password);
  await ctx.write(user.orgId, async (tx) => {
    await storePassword(tx.db, user, hash);
    await expireSessions(tx, user, keptSessionId);
  });
}
