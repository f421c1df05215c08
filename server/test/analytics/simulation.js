import { CATEGORIES } from "@osr/domain/model";
import { randomExponential, randomLcg } from "d3-random";
import { createRates, windowsOf } from "../../src/analytics/rates.js";

/* Invented years of reports, put through the server's own tests for `rising` and `silent`. */

const WEEK = 7 * 86_400_000;
const VIEW = {
  zone: "America/Bogota",
  now: Date.parse("2026-11-10T15:00:00-05:00"),
  today: "2026-11-10",
  to: "2026-11-10",
};
const WINDOWS = windowsOf(VIEW);

/** Moments at random, `weekly` a week on average. */
export function arrivals(random, weekly, start, end) {
  const gap = randomExponential.source(random)(weekly / WEEK);
  const times = [];
  for (let time = start + gap(); time < end; time += gap()) times.push(Math.floor(time));
  return times;
}

/** `weeklyRate(random)` is a cell's steady rate; `weeks` how long the plant has reported. */
export const PLANTS = {
  "1 area, 2 a week in each category": { areas: 1, weeklyRate: () => 2 },
  "6 areas, 0.05 to 3 a week": { areas: 6, weeklyRate: (random) => 0.05 * 60 ** random() },
  "6 areas, only 12 weeks old": { areas: 6, weeks: 12, weeklyRate: () => 1.5 },
  "40 areas, 0.05 to 3 a week": { areas: 40, weeklyRate: (random) => 0.05 * 60 ** random() },
  "60 areas, 2 a week": { areas: 60, weeklyRate: () => 2 },
};

function patternsOf({ areas, weeks = 60, weeklyRate }, random, spike) {
  const rates = createRates(VIEW, WINDOWS);
  const start = Math.max(WINDOWS.start, WINDOWS.end - weeks * WEEK);
  for (let areaId = 0; areaId < areas; areaId++) {
    for (const category of CATEGORIES) {
      const rises = spike && areaId === 0 && category === "hazard";
      const times = [
        ...arrivals(random, rises ? 2 : weeklyRate(random), start, WINDOWS.end),
        ...(rises ? arrivals(random, 6, WINDOWS.end - 4 * WEEK, WINDOWS.end) : []),
      ];
      const cell = areaId * CATEGORIES.length + CATEGORIES.indexOf(category);
      for (const submittedAt of times) rates.add({ areaId, category, cell, submittedAt });
    }
  }
  return [...rates.rising(), ...rates.silent(() => true)];
}

function shareOfRuns(runs, seed, happens) {
  const random = randomLcg(seed);
  return Array.from({ length: runs }, () => happens(random)).filter(Boolean).length / runs;
}

/** The share of overviews with any `rising` or `silent` although no rate changed. */
export const falseAlarms = (plant, runs) =>
  shareOfRuns(runs, 0.1, (random) => patternsOf(plant, random, false).length > 0);

/** The share of overviews that find one cell's rise from 2 to 8 a week for four weeks. */
export const risesFound = (plant, runs) =>
  shareOfRuns(runs, 0.2, (random) =>
    patternsOf(plant, random, true).some(
      ({ kind, areaId, category }) => kind === "rising" && areaId === 0 && category === "hazard",
    ),
  );
