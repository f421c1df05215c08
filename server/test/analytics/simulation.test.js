import assert from "node:assert/strict";
import { test } from "node:test";
import { falseAlarms, PLANTS, risesFound } from "./simulation.js";

// docs/figures.md quotes SIMULATED_YEARS=5000.
const RUNS = Number(process.env.SIMULATED_YEARS ?? 300);

for (const [name, plant] of Object.entries(PLANTS)) {
  test(`steady rates raise a false alarm in at most 5% of overviews: ${name}`, (t) => {
    const share = falseAlarms(plant, RUNS);
    t.diagnostic(`false alarms: ${(100 * share).toFixed(1)}%`);
    assert.ok(share <= 0.05);
  });

  if (plant.weeks) continue;
  test(`a rise from 2 to 8 a week is found in at least 90% of overviews: ${name}`, (t) => {
    const share = risesFound(plant, RUNS);
    t.diagnostic(`found: ${(100 * share).toFixed(1)}%`);
    assert.ok(share >= 0.9);
  });
}
