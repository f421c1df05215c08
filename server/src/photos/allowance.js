import { PHOTO_LIMITS } from "@osr/domain/photos";
import { addBytesUsed, bytesUsed } from "../db/allowances.js";
import { Refusal } from "../refusal.js";
import { addDays, dayOf, startOfDay } from "../time.js";

const allowanceOf = ({ org, now }, user) => ({
  // Guests share their poster's, since anyone can become another guest.
  key: `photos ${user.guestKey ?? user.id}`,
  period: dayOf(now, org.timezone),
});

/** Asks someone who has stored a day's allowance of photos to wait until tomorrow. */
export async function requireAllowance({ db, org, now }, user) {
  const allowance = allowanceOf({ org, now }, user);
  if ((await bytesUsed(db, allowance)) < PHOTO_LIMITS.bytesADay) return;
  const tomorrow = startOfDay(addDays(allowance.period, 1), org.timezone);
  throw new Refusal(429, "photos:allowance_used", { retryAfter: (tomorrow - now) / 1000 });
}

export const chargeAllowance = (tx, user, { thumbnail, full }) =>
  addBytesUsed(tx.db, allowanceOf(tx, user), thumbnail.length + full.length);
