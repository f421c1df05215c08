import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { addDays, dayOf, HOUR, startOfDay } from "../../src/time.js";

const ZONES = ["America/Bogota", "Europe/Madrid", "America/Santiago", "Australia/Lord_Howe"];
const CLOCK_CHANGES = ["2026-03-29", "2026-04-05", "2026-09-06", "2026-10-25"].map(Date.parse);

test("a moment's day is the one that Intl gives, also around clock changes", () => {
  const moments = fc
    .tuple(fc.constantFrom(...CLOCK_CHANGES), fc.integer({ min: -48 * HOUR, max: 48 * HOUR }))
    .map(([change, offset]) => change + offset);
  fc.assert(
    fc.property(moments, fc.constantFrom(...ZONES), (time, timeZone) => {
      const day = dayOf(time, timeZone);
      assert.equal(day, new Date(time).toLocaleDateString("en-CA", { timeZone }));
      assert.ok(startOfDay(day, timeZone) <= time && time < startOfDay(addDays(day, 1), timeZone));
    }),
    { seed: 1, numRuns: 500 },
  );
});
