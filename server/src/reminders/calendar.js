import { range } from "d3-array";
import { DateTime } from "luxon";
import { isHoliday } from "../holidays.js";
import { Refusal } from "../refusal.js";
import { translatorFor } from "../texts.js";
import { MINUTE } from "../time.js";
import { nextOccurrence } from "./occurrences.js";
import { schedulesFor } from "./pending.js";

const DAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];
const SHORTEST_MONTH = 28;
const HOLIDAYS_AHEAD_DAYS = 2 * 365;
const LENGTH = { minutes: 15 };
// Of two files with the same entry, a calendar keeps the one with the higher sequence number.
const sequenceAt = (now) => Math.floor(now / MINUTE);

/**
 * Writes a schedule's days as an iCalendar repeat rule (RFC 5545). It must agree with `fallsOn`.
 */
function repeatRuleOf({ rule, weekday, weekdays, dayOfMonth }) {
  const days = rule === "weekly" ? [weekday] : weekdays;
  if (days) return `FREQ=WEEKLY;BYDAY=${days.map((day) => DAYS[day - 1])}`;
  if (rule === "daily") return "FREQ=DAILY";
  if (dayOfMonth <= SHORTEST_MONTH) return `FREQ=MONTHLY;BYMONTHDAY=${dayOfMonth}`;
  if (dayOfMonth === 31) return "FREQ=MONTHLY;BYMONTHDAY=-1";
  return `FREQ=MONTHLY;BYMONTHDAY=${range(SHORTEST_MONTH, dayOfMonth + 1)};BYSETPOS=-1`;
}

/** A rule cannot say "but not on holidays", so the coming ones are listed. */
const skippedOf = ({ holidaysOf, weekdays }, start, zone) =>
  range(holidaysOf ? HOLIDAYS_AHEAD_DAYS : 0)
    .map((days) => start.plus({ days }))
    .filter((time) => weekdays?.includes(time.weekday) ?? true)
    .filter((time) => isHoliday(holidaysOf, time.toISODate()))
    .map((time) => `EXDATE;TZID=${zone}:${time.toFormat("yyyyMMdd'T'HHmmss")}`);

/** The whole series takes its hour from its start, so that must not be an hour that a clock skips. */
function startOf(schedule, time) {
  const start = DateTime.fromMillis(nextOccurrence(schedule, time), { zone: schedule.timezone });
  return start.hour === schedule.hourLocal ? start : startOf(schedule, start.toMillis());
}

/** An iCalendar file with one repeating entry, and its alarm, for each of a user's schedules. */
export async function calendarOf(ctx, user, language) {
  if (!user.pushEnabled) throw new Refusal(409, "reminders:notifications_off");
  const { ICalCalendar } = await import("ical-generator");
  const { tzlib_get_ical_block: zoneBlockOf } = await import("timezones-ical-library");
  const t = translatorFor(language);
  const now = ctx.now();
  const calendar = new ICalCalendar({ prodId: { company: "osr", product: "reminders" } });
  calendar.timezone({ name: null, generator: (zone) => zoneBlockOf(zone)[0] });
  for (const schedule of await schedulesFor(ctx.db, user)) {
    const start = startOf(schedule, now);
    // A zone can have several names, and its block carries only one.
    const zone = zoneBlockOf(schedule.timezone)[1]?.replace("TZID=", "") ?? schedule.timezone;
    const link = `${ctx.config.publicUrl}/app/report?templateId=${schedule.templateId}`;
    calendar.createEvent({
      id: schedule.id,
      sequence: sequenceAt(now),
      stamp: new Date(now),
      start,
      end: start.plus(LENGTH),
      timezone: zone,
      repeating: [`RRULE:${repeatRuleOf(schedule)}`, ...skippedOf(schedule, start, zone)].join(
        "\n",
      ),
      summary: schedule.templateTitle,
      description: t("reminders:calendar", { link }),
      url: link,
      transparency: "TRANSPARENT",
      alarms: [{ type: "display", trigger: 0 }],
    });
  }
  return calendar.toString();
}
