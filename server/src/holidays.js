import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";
import { LRUCache } from "lru-cache";
import { addDays, DAY, HOUR, toIso, weekdayOf } from "./time.js";

/*
 * National public holidays, from the data of `date-holidays`. A country is a two-letter code.
 *
 * The library takes about 30 MB, so it is loaded by the first question. Its ES module is the one
 * that is required, because its CommonJS build throws on lunar calendars such as Korea's.
 */
const library = () =>
  createRequire(import.meta.url)(fileURLToPath(import.meta.resolve("date-holidays"))).default;

/** A holiday can last several days, or only an afternoon. It counts on each day whose noon it holds. */
function daysOf({ start, end }) {
  const days = [];
  const firstNoon = Math.floor(start / DAY) * DAY + 12 * HOUR;
  for (let noon = firstNoon; noon < end; noon += DAY) {
    if (noon > start) days.push(toIso(noon).slice(0, 10));
  }
  return days;
}

const holidays = new LRUCache({
  max: 100,
  memoMethod(key) {
    const [country, year] = key.split(" ");
    const Holidays = library();
    const calendar = new Holidays(country, { types: ["public"], timezone: "UTC" });
    // A holiday that begins in December can run on into January.
    return new Set([year - 1, +year].flatMap((one) => calendar.getHolidays(one).flatMap(daysOf)));
  },
});

export const isHoliday = (country, day) => holidays.memo(`${country} ${day.slice(0, 4)}`).has(day);

/** The day that is `count` working days after `day`: Mondays to Fridays that are no holiday. */
export function addWorkingDays(country, day, count) {
  let reached = day;
  for (let left = count; left > 0;) {
    reached = addDays(reached, 1);
    if (weekdayOf(reached) <= 5 && !isHoliday(country, reached)) left -= 1;
  }
  return reached;
}
