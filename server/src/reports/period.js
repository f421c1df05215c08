import { addDays, startOfDay } from "../time.js";

/** The moments that an `exportQuery` covers: `start` included, `end` not. With no dates, all time. */
export function periodOf({ query: { from, to, days }, org, today }) {
  const first = from ?? (days && addDays(to ?? today, 1 - days));
  return {
    start: first ? startOfDay(first, org.timezone) : 0,
    end: to ? startOfDay(addDays(to, 1), org.timezone) : Number.MAX_SAFE_INTEGER,
  };
}
