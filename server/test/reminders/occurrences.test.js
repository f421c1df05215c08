import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { lastOccurrence, nextOccurrence } from "../../src/reminders/occurrences.js";
import { DAY, toIso } from "../../src/time.js";

function following(schedule, from, count) {
  let time = Date.parse(from);
  return Array.from({ length: count }, () =>
    toIso((time = nextOccurrence(schedule, time))).slice(0, 16),
  );
}

test("a 09:00 reminder stays at 09:00 across daylight saving", () => {
  const fridays = { rule: "weekly", weekday: 5, hourLocal: 9, timezone: "Europe/Madrid" };
  assert.deepEqual(following(fridays, "2027-03-22", 2), ["2027-03-26T08:00", "2027-04-02T07:00"]);
  assert.deepEqual(following(fridays, "2027-10-25", 2), ["2027-10-29T07:00", "2027-11-05T08:00"]);
});

test("a skipped or repeated hour fires once", () => {
  const nightly = { rule: "daily", hourLocal: 2, timezone: "Europe/Madrid" };
  assert.deepEqual(following(nightly, "2027-03-27T12:00Z", 2), [
    "2027-03-28T01:00",
    "2027-03-29T00:00",
  ]);
  assert.deepEqual(following(nightly, "2027-10-30T12:00Z", 2), [
    "2027-10-31T00:00",
    "2027-11-01T01:00",
  ]);
});

test("a day-31 reminder fires on 31 January, 28 February and 31 March", () => {
  const monthEnd = { rule: "monthly", dayOfMonth: 31, hourLocal: 9, timezone: "America/Bogota" };
  assert.deepEqual(following(monthEnd, "2027-01-01T12:00Z", 3), [
    "2027-01-31T14:00",
    "2027-02-28T14:00",
    "2027-03-31T14:00",
  ]);
  assert.deepEqual(following(monthEnd, "2028-02-01T12:00Z", 1), ["2028-02-29T14:00"]);
});

// Between them: no change, half-hour changes, changes at midnight, and both sides of the date line.
const ZONES = [
  "America/Bogota",
  "Europe/Madrid",
  "America/Santiago",
  "America/Nuuk",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];
const schedules = fc.record({
  rule: fc.constantFrom("daily", "weekly", "monthly"),
  weekday: fc.integer({ min: 1, max: 7 }),
  dayOfMonth: fc.integer({ min: 1, max: 31 }),
  hourLocal: fc.integer({ min: 0, max: 23 }),
  timezone: fc.constantFrom(...ZONES),
});
const moments = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2031-01-01") });

test("the last and the next occurrence enclose any moment, with none between", () => {
  const property = fc.property(schedules, moments, (schedule, time) => {
    const [last, next] = [lastOccurrence(schedule, time), nextOccurrence(schedule, time)];
    assert.ok(last <= time && time < next);
    assert.equal(nextOccurrence(schedule, last), next);
    assert.equal(lastOccurrence(schedule, next - 1), last);
    assert.equal(lastOccurrence(schedule, next), next);
  });
  fc.assert(property, { seed: 18, numRuns: 300 });
});

test("over a year, each day that a schedule names fires once, when its clock reaches the hour", () => {
  const property = fc.property(schedules, (schedule) => {
    const { rule, weekday, dayOfMonth, hourLocal, timezone } = schedule;
    const style = { timeZone: timezone, dateStyle: "short", timeStyle: "short" };
    const wallClock = new Intl.DateTimeFormat("sv", style).format;
    let time = lastOccurrence(schedule, Date.parse("2026-12-29"));
    while (wallClock(nextOccurrence(schedule, time)) < "2027")
      time = nextOccurrence(schedule, time);
    for (
      let date = new Date("2027-01-01");
      date.getUTCFullYear() === 2027;
      date = new Date(+date + DAY)
    ) {
      const monthLength = new Date(Date.UTC(2027, date.getUTCMonth() + 1, 0)).getUTCDate();
      if (rule === "weekly" && date.getUTCDay() !== weekday % 7) continue;
      if (rule === "monthly" && date.getUTCDate() !== Math.min(dayOfMonth, monthLength)) continue;
      time = nextOccurrence(schedule, time);
      const wanted = `${toIso(+date).slice(0, 10)} ${String(hourLocal).padStart(2, "0")}:00`;
      assert.ok(wallClock(time - 1) < wanted && wanted <= wallClock(time), wanted);
    }
  });
  const nightly = (timezone, hourLocal) => [{ rule: "daily", hourLocal, timezone }];
  const examples = [
    nightly("America/Santiago", 0),
    nightly("America/Nuuk", 23),
    nightly("Australia/Lord_Howe", 2),
  ];
  fc.assert(property, { seed: 19, numRuns: 25, examples });
});
