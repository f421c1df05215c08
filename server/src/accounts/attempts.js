import { tooFast } from "../refusal.js";
import { DAY, MINUTE } from "../time.js";

/*
 * Limits go by email address, known or not, and never by network address, which a whole shift can
 * share. Codes and passwords are counted apart, so guessing at one leaves the other open.
 */
const LIMITS = {
  codeRequest: { most: 5, window: 15 * MINUTE },
  codeGuess: { most: 50, window: DAY },
  passwordGuess: { most: 10, window: 15 * MINUTE },
};

/** Counts before the guess is checked, so that guesses sent side by side all count. */
export async function countAttempt(ctx, subject, kind) {
  if (ctx.config.standIn) return;
  const now = ctx.now();
  const { most, window } = LIMITS[kind];
  const unlessLapsed = (eb, current, fresh) =>
    eb.case().when("attempts.expiresAt", ">", now).then(current).else(eb.ref(fresh)).end();
  const { count, expiresAt } = await ctx.db
    .insertInto("attempts")
    .values({ subject, kind, count: 1, expiresAt: now + window })
    .onConflict((conflict) =>
      conflict.columns(["subject", "kind"]).doUpdateSet((eb) => ({
        count: unlessLapsed(eb, eb("attempts.count", "+", 1), "excluded.count"),
        expiresAt: unlessLapsed(eb, eb.ref("attempts.expiresAt"), "excluded.expiresAt"),
      })),
    )
    .returning(["count", "expiresAt"])
    .executeTakeFirstOrThrow();
  if (count > most) throw tooFast((expiresAt - now) / 1000);
}

export const clearAttempts = (db, subject) =>
  db.deleteFrom("attempts").where("subject", "=", subject).execute();
