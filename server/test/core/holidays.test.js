import assert from "node:assert/strict";
import { test } from "node:test";
import { addWorkingDays, isHoliday } from "../../src/holidays.js";

test("a holiday is the country's own, on the day to which its law moves it", () => {
  // Colombia keeps Epiphany on the Monday after 6 January.
  assert.equal(isHoliday("CO", "2026-01-06"), false);
  assert.equal(isHoliday("CO", "2026-01-12"), true);
  assert.equal(isHoliday("CO", "2026-01-11"), false);
  assert.equal(isHoliday("ES", "2026-01-06"), true);
  assert.equal(isHoliday("ES", "2026-01-12"), false);
});

test("a lunar holiday of several days counts on each, and an unknown country has none", () => {
  const days = ["23", "24", "25", "26", "27"].map((day) => isHoliday("KR", `2026-09-${day}`));
  assert.equal(days.filter(Boolean).length, 3);
  assert.equal(days[2], true);
  assert.equal(isHoliday("ZZ", "2026-01-01"), false);
});

test("working days pass over weekends and holidays", () => {
  assert.equal(addWorkingDays("CO", "2026-03-04", 2), "2026-03-06");
  // Holy Thursday and Good Friday, then the weekend.
  assert.equal(addWorkingDays("CO", "2026-04-01", 2), "2026-04-07");
  assert.equal(addWorkingDays("CO", "2026-12-30", 2), "2027-01-04");
});
