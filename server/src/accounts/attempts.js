import { Refusal } from "../refusal.js";
import { DAY, MINUTE } from "../time.js";
import { stillLasts } from "./lifetime.js";

const GUESSES = { most: 10, window: 15 * MINUTE };

/*
 * Limits go by account, real or not, and never by network address, which a whole shift can
 * share. Codes and passwords are counted apart, so guessing at one leaves the other open. So
 * are tries by address and by worker id, or using up one would show which id belongs to it.
 */
const LIMITS = {
  codeRequest: { most: 5, window: 15 * MINUTE },
  codeGuess: { most: 20, window: DAY },
  passwordGuess: GUESSES,
  idPasswordGuess: GUESSES,
  activation: GUESSES,
  idActivation: GUESSES,
};

/**
 * Gives the milliseconds to wait, which is 0 within the limit. Call it before a guess is checked,
 * so that guesses sent side by side all count.
 */
export async function countAttempt(ctx, accountId, kind) {
  if (ctx.config.standIn) return 0;
  const now = ctx.now();
  const { most, window } = LIMITS[kind];
  const unlessLapsed = (eb, current, fresh) =>
    eb
      .case()
      .when(stillLasts("attempts", now, window)(eb))
      .then(current)
      .else(eb.ref(fresh))
      .end();
  const { count, expiresAt } = await ctx.db
    .insertInto("attempts")
    .values({ accountId, kind, count: 1, expiresAt: now + window })
    .onConflict((conflict) =>
      conflict.columns(["accountId", "kind"]).doUpdateSet((eb) => ({
        count: unlessLapsed(eb, eb("attempts.count", "+", 1), "excluded.count"),
        expiresAt: unlessLapsed(eb, eb.ref("attempts.expiresAt"), "excluded.expiresAt"),
      })),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  return count > most ? expiresAt - now : 0;
}

export const isUsedUp = ({ db, now }, accountId, kind) =>
  db
    .selectFrom("attempts")
    .select("count")
    .where((eb) => eb.and({ accountId, kind }))
    .where("count", ">=", LIMITS[kind].most)
    .where(stillLasts("attempts", now, LIMITS[kind].window))
    .executeTakeFirst();

export const mustWait = (key, wait) =>
  new Refusal(429, key, { retryAfter: wait / 1000, values: { minutes: Math.ceil(wait / MINUTE) } });

export const clearAttempts = (db, accountId) =>
  db.deleteFrom("attempts").where("accountId", "=", accountId).execute();
