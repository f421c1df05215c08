import { LRUCache } from "lru-cache";
import { DateTime } from "luxon";
import { isHoliday } from "../holidays.js";
import { addDays, DAY, dayOf, HOUR, weekdayOf } from "../time.js";

export const TIMING = [
  "rule",
  "weekday",
  "weekdays",
  "holidaysOf",
  "dayOfMonth",
  "hourLocal",
  "timezone",
];

/** From when a coming occurrence shows on Home and can be fulfilled. */
export const opensAt = ({ rule }, dueAt) => dueAt - (rule === "daily" ? 3 * HOUR : 3 * DAY);

function fallsOn({ rule, weekday, weekdays, holidaysOf, dayOfMonth }, day) {
  if (weekdays && !weekdays.includes(weekdayOf(day))) return false;
  if (rule === "daily") return !holidaysOf || !isHoliday(holidaysOf, day);
  if (rule === "weekly") return weekdayOf(day) === weekday;
  const date = new Date(day);
  const lastOfMonth = addDays(day, 1).endsWith("-01");
  return date.getUTCDate() === dayOfMonth || (lastOfMonth && date.getUTCDate() < dayOfMonth);
}

// Zone arithmetic is slow, and every submission asks about the same few days.
const instants = new LRUCache({
  max: 5000,
  memoMethod(key) {
    const [day, hour, zone] = key.split(" ");
    // Luxon moves a skipped hour forward. Of a repeated one, take the first.
    const local = DateTime.fromISO(`${day}T${hour.padStart(2, "0")}:00`, { zone });
    return Math.min(...local.getPossibleOffsets().map((option) => option.toMillis()));
  },
});

function search(schedule, time, step, fits) {
  const { hourLocal, timezone } = schedule;
  // Start a day early: a skipped hour can push an occurrence past midnight.
  for (let day = addDays(dayOf(time, timezone), -step); ; day = addDays(day, step)) {
    if (!fallsOn(schedule, day)) continue;
    const instant = instants.memo(`${day} ${hourLocal} ${timezone}`);
    if (fits(instant)) return instant;
  }
}

export const nextOccurrence = (schedule, time) =>
  search(schedule, time, 1, (instant) => instant > time);

export const lastOccurrence = (schedule, time) =>
  search(schedule, time, -1, (instant) => instant <= time);
