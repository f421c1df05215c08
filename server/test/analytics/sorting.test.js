import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { inOrderOfTime } from "../../src/analytics/sorting.js";

const START = Date.parse("2026-01-01");
const time = fc.oneof(fc.nat(5), fc.integer({ min: -4e10, max: 4e10 })).map((ms) => START + ms);
const someOfTimes = fc
  .array(time, { maxLength: 200, size: "max" })
  .chain((times) => fc.tuple(fc.constant(times), fc.shuffledSubarray([...times.keys()])));

test("reports come in order of time, and equal times keep their order", () => {
  const agrees = ([times, items]) => {
    const expected = items.toSorted((a, b) => times[a] - times[b]);
    assert.deepEqual([...inOrderOfTime(items, times)], expected);
  };
  fc.assert(fc.property(someOfTimes, agrees), { seed: 7, numRuns: 300 });
});
