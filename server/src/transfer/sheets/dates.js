import { fold } from "@osr/domain/text";
import { LRUCache } from "lru-cache";
import { DateTime } from "luxon";
import { DAY } from "../../time.js";

const MONTHS = [
  "january enero",
  "february febrero",
  "march marzo",
  "april abril",
  "may mayo",
  "june junio",
  "july julio",
  "august agosto",
  "september septiembre setiembre",
  "october octubre",
  "november noviembre",
  "december diciembre",
].map((names) => names.split(" "));

// "mar" is both March and martes, so it is a weekday only where a month's name follows later.
const WEEKDAY =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mie|jue|vie|sab|dom)[a-z]*|martes|mar(?=\W+\d+\W+[a-z]{3}))[.,\s]+/;
const TIME =
  /(?:(?<=\d)t|,? (?:at |a las? )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:([ap])\.? ?m\.?)? ?([a-z]{1,4})? ?([+-]\d\d?(?::?\d\d)?)?(?: \(.*\))?$/;
/** The hours from UTC of the zones that online forms name. */
const ZONES = new Map(
  Object.entries({
    z: 0,
    utc: 0,
    gmt: 0,
    cot: -5,
    ast: -4,
    est: -5,
    edt: -4,
    cst: -6,
    cdt: -5,
    mst: -7,
    mdt: -6,
    pst: -8,
    pdt: -7,
    cet: 1,
    cest: 2,
  }),
);
const HOURS_WORD = /^h(rs?)?$/;
const LONGEST = 100;
export const SERIAL_OF_1970 = 25_569;

/** A spreadsheet's count of days as `YYYY-MM-DD`, a time or both; null if absurd. */
export function serialToText(serial) {
  if (!(serial >= 0 && serial < 100_000)) return null;
  const seconds = Math.round(((serial - SERIAL_OF_1970) * DAY) / 1000);
  const [day, time] = new Date(seconds * 1000).toISOString().split(/[T.]/);
  if (serial < 1) return time;
  return time === "00:00:00" ? day : `${day} ${time}`;
}

function monthNamed(word) {
  const found = MONTHS.findIndex((names) => names.some((name) => name.startsWith(word)));
  return word.length >= 3 ? found + 1 : 0;
}

function fullYear(digits) {
  if (digits.length === 4) return Number(digits);
  return digits.length === 2 ? Number(digits) + (digits < "70" ? 2000 : 1900) : NaN;
}

function calendarDay(yearDigits, monthDigits, dayDigits) {
  const [year, month, day] = [fullYear(yearDigits), Number(monthDigits), Number(dayDigits)];
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return exists ? date.toISOString().slice(0, 10) : null;
}

function daysOf(text) {
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ??
    text
      .replace(/(?<=\d)(st|nd|rd|th|o)\b|\b(del?|of)\b/g, " ")
      .split(/[\s,./-]+|(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/)
      .filter(Boolean);
  if (parts.length !== 3) return null;
  const either = (day) => ({ dmy: day, mdy: day });
  const numbers = parts.filter((part) => /^\d+$/.test(part));
  const [first, second, third] = numbers;
  if (numbers.length === 3) {
    if (first.length === 4) return either(calendarDay(first, second, third));
    return { dmy: calendarDay(third, second, first), mdy: calendarDay(third, first, second) };
  }
  if (numbers.length !== 2) return null;
  const month = monthNamed(parts.find((part) => !numbers.includes(part)));
  const [year, day] = first.length === 4 ? [first, second] : [second, first];
  return either(calendarDay(year, month, day));
}

/** A zone's name or offset as ISO 8601 writes it: empty if there is none, and null if unknown. */
function offsetOf(name, digits) {
  if (!digits && (!name || HOURS_WORD.test(name))) return "";
  if (name && !ZONES.has(name)) return null;
  const written = digits ?? `${ZONES.get(name) < 0 ? "" : "+"}${ZONES.get(name)}`;
  const [, sign, hours, minutes = "00"] = /^(.)(\d\d??):?(\d\d)?$/.exec(written);
  return `${sign}${hours.padStart(2, "0")}:${minutes}`;
}

function timeOf([, hours, minute, second = "00", half, zoneName, zoneDigits]) {
  const hour = half ? (hours % 12) + (half === "p" ? 12 : 0) : Number(hours);
  if (hour > 23 || (half && hours > 12) || minute > 59 || second > 59) return null;
  const zone = offsetOf(zoneName, zoneDigits);
  if (zone === null) return null;
  return `${String(hour).padStart(2, "0")}:${minute}:${second}${zone}`;
}

function parseDate(written) {
  const isSerial = /^\d{5}([.,]\d+)?$/.test(written);
  const spelled = isSerial ? (serialToText(Number(written.replace(",", "."))) ?? "") : written;
  const text = fold(spelled).replace(/\s+/g, " ").replace(/^'/, "").replace(WEEKDAY, "");
  const clock = TIME.exec(text);
  const time = clock && timeOf(clock);
  const days = daysOf(clock ? text.slice(0, clock.index) : text);
  return (days?.dmy || days?.mdy) && (time || !clock) ? { ...days, time } : null;
}

// An import reads each date several times, and most files have many rows to a day.
const parsed = new LRUCache({ max: 5000, memoMethod: (written) => parseDate(written) ?? false });

/**
 * A written date as `{ dmy, mdy, time }`: the day that it names under each order (null where it
 * does not fit that order) and its time, if any. Null if it is no date at all.
 */
export const readDate = (written) => (written.length <= LONGEST && parsed.memo(written)) || null;

/** A written hour, such as "14:30", "2 p. m." or a spreadsheet's 0.25, as `readDate` gives a time. */
export function readTime(written) {
  const isFraction = /^0[.,]\d{1,20}$/.test(written);
  const spelled = isFraction
    ? serialToText(Number(written.replace(",", ".")))
    : written.replace(
        /^(\d\d?)(?:[.h](\d\d))?(?= ?[ap]|$)/i,
        (all, hour, minute = "00") => `${hour}:${minute}`,
      );
  return (readDate(`2000-01-01 ${spelled}`) ?? readDate(written))?.time ?? null;
}

// Asking Intl for an offset is slow, and most files have many rows to a day.
const moments = new LRUCache({
  max: 10_000,
  memoMethod(key) {
    const [iso, zone] = key.split(" ");
    return DateTime.fromISO(iso, { zone }).toMillis();
  },
});

/** A day with no time counts from noon, which keeps it the same day on a phone in another zone. */
export const momentOf = (day, time, zone) => moments.memo(`${day}T${time ?? "12:00"} ${zone}`);
