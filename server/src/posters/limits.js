import { addBytesUsed, bytesUsed } from "../db/allowances.js";
import { Refusal } from "../refusal.js";
import { HOUR, MINUTE } from "../time.js";
import { findOpenPoster, posterClosed } from "./keys.js";

/*
 * What guests may do in one hour of the clock. Limits go by poster, and never by network address,
 * which a whole crew can share. The smaller limit for each guest keeps one phone from using them up.
 */
const EACH_HOUR = {
  sessions: { poster: 300 },
  reports: { poster: 200, guest: 20 },
  comments: { poster: 300, guest: 30 },
  urgentMail: { poster: 5, guest: 2 },
};

/** Counts one more of `kind` for a guest, unless that is too many. Gives whether it was counted. */
export async function countForGuest({ ctx, db, now }, { id, guestKey }, kind) {
  if (!ctx.config.rateLimit) return true;
  const holders = { poster: guestKey, guest: id };
  const period = String(Math.floor(now / HOUR));
  const counts = Object.entries(EACH_HOUR[kind]).map(([holder, most]) => ({
    key: `${kind} ${holders[holder]}`,
    period,
    most,
  }));
  for (const count of counts) if ((await bytesUsed(db, count)) >= count.most) return false;
  for (const count of counts) await addBytesUsed(db, count, 1);
  return true;
}

/** The refusal for a guest who may not add one more of `kind`, or else null. A member is not limited. */
export async function refusalForGuest(tx, user, kind) {
  if (!user.guestKey) return null;
  if (!(await findOpenPoster(tx.db, user.guestKey))) return posterClosed();
  if (await countForGuest(tx, user, kind)) return null;
  const wait = HOUR - (tx.now % HOUR);
  const values = { minutes: Math.ceil(wait / MINUTE) };
  return new Refusal(429, "guests:poster_busy", { retryAfter: wait / 1000, values });
}

export async function requireRoomForGuest(tx, user, kind) {
  const refusal = await refusalForGuest(tx, user, kind);
  if (refusal) throw refusal;
}
