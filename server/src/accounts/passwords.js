import { randomBytes, scrypt } from "node:crypto";
import { promisify } from "node:util";
import { countAttempt, mustWait } from "./attempts.js";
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

export const storedPassword = (db, subject) =>
  db.selectFrom("passwords").select("hash").where("subject", "=", subject).executeTakeFirst();

/** Takes as long for an address with no password as for one with. */
export async function checkPassword(ctx, subject, password) {
  const wait = await countAttempt(ctx, subject, "passwordGuess");
  if (wait) throw mustWait("accounts:password.too_fast", wait);
  const { hash = freshSetting() } = (await storedPassword(ctx.db, subject)) ?? {};
  return sameSecret(await hashWith(hash, password), hash);
}

/** Also signs the user out everywhere but in `keptSessionId`. */
export async function setPassword(ctx, user, password, keptSessionId) {
  const hash = await hashWith(freshSetting(), password);
  await ctx.write(user.orgId, async (tx) => {
    await tx.db
      .insertInto("passwords")
      .values({ subject: user.authSubject, hash })
      .onConflict((conflict) => conflict.column("subject").doUpdateSet({ hash }))
      .execute();
    await expireSessions(tx, user, keptSessionId);
  });
}
