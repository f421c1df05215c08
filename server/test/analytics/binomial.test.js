import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { chanceOfAtLeast } from "../../src/analytics/rates.js";

/** The same chance for a share of 1 in `parts`, added up term by term in whole numbers. */
function exactly(count, trials, parts) {
  const [all, others] = [BigInt(trials), BigInt(parts - 1)];
  let [ways, sum] = [1n, 0n];
  for (let hits = 0n; hits <= all; hits++) {
    if (hits >= count) sum += ways * others ** (all - hits);
    ways = (ways * (all - hits)) / (hits + 1n);
  }
  return Number((sum * 10n ** 300n) / BigInt(parts) ** all) / 1e300;
}

test("the chance of so many recent reports is the exact binomial one, however small", () => {
  const agrees = (recent, before, parts) => {
    const trials = recent + before;
    const ratio = chanceOfAtLeast(recent, trials, 1 / parts) / exactly(recent, trials, parts);
    assert.ok(Math.abs(ratio - 1) < 1e-6, `off by a factor of ${ratio}`);
  };
  const parts = fc.integer({ min: 2, max: 400 });
  fc.assert(fc.property(fc.nat(80), fc.nat(1000), parts, agrees), { seed: 15, numRuns: 200 });
});
