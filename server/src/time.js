import { LRUCache } from "lru-cache";
import { DateTime, IANAZone } from "luxon";

/* Times are epoch milliseconds; days are YYYY-MM-DD in an organisation's time zone. */

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const toIso = (time) => (time === null ? null : new Date(time).toISOString());

// Asking Intl for an offset is slow, and on all but two days a year one answer holds for the day.
const midnightOffsets = new LRUCache({
  max: 20_000,
  memoMethod: (key, stale, { context: { zone, time } }) => IANAZone.create(zone).offset(time),
});

function offsetAt(time, zone) {
  const start = Math.floor(time / DAY) * DAY;
  const [first, last] = [start, start + DAY].map((midnight) =>
    midnightOffsets.memo(zone + midnight, { context: { zone, time: midnight } }),
  );
  return first === last ? first : IANAZone.create(zone).offset(time);
}

/** What a clock in `zone` shows, as ISO text whose "Z" is not to be believed. */
export const localIso = (time, zone) => toIso(time + offsetAt(time, zone) * MINUTE);

export const dayOf = (time, zone) => localIso(time, zone).slice(0, 10);

export const addDays = (day, days) => toIso(Date.parse(day) + days * DAY).slice(0, 10);

export const startOfDay = (day, zone) => DateTime.fromISO(day, { zone }).toMillis();

/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;
