import jStat from "jstat";
import { addDays, DAY, dayOf, startOfDay } from "../time.js";
import { entry } from "../facts/counts.js";
import { oncePerCell } from "../facts/facts.js";
import { queryOf, spanOf } from "./view.js";

/* The two patterns that are statistical tests. docs/figures.md gives the method and its error rates. */

const RECENT_DAYS = 28;
const BASELINE_DAYS = 364;
const LEAST_BASELINE = 28 * DAY;

// The chance of any false alarm in one overview, shared equally among the cells or areas tested.
const RISING_ALPHA = 0.035;
const SILENT_ALPHA = 0.01;

const LEAST_RISING = { count: 4, ratio: 1.5 };
const LEAST_SILENCE = 21 * DAY;

/** The four weeks that end with the range, or today if that is sooner, and the year before them. */
export function windowsOf(view) {
  const to = view.to < view.today ? view.to : view.today;
  const from = addDays(to, 1 - RECENT_DAYS);
  const yearFrom = addDays(from, -BASELINE_DAYS);
  const recent = spanOf({ from, to, zone: view.zone });
  const end = Math.min(recent.end, view.now + 1);
  return { from, to, yearFrom, start: startOfDay(yearFrom, view.zone), split: recent.start, end };
}

/** A binomial's upper tail. jStat's own `binomial.cdf` would round a very small chance to zero. */
export const chanceOfAtLeast = (count, trials, share) =>
  count === 0 ? 1 : jStat.ibeta(share, count, trials - count + 1);

const newArea = () => ({ first: Infinity, last: -Infinity, count: 0, cells: new Map() });

/** Collects the reports of the windows by area and category, then tests them. */
export function createRates(view, windows) {
  const areas = new Map();
  const cellOf = oncePerCell(({ areaId, category }) => {
    const area = entry(areas, areaId, newArea);
    return entry(area.cells, category, () => ({ area, before: 0, recent: 0 }));
  });

  /*
   * At a steady rate, each of a cell's reports falls in the recent weeks with a chance equal to
   * their share of the time observed: the exact test for comparing two Poisson rates. An area is
   * observed from its first report, so a new area or installation is not read as a rise.
   */
  function rising() {
    const tests = [...areas].flatMap(([areaId, { first, cells }]) => {
      const [baseline, span] = [windows.split - first, windows.end - windows.split];
      if (baseline < LEAST_BASELINE) return [];
      return [...cells].map(([category, { before, recent }]) => ({
        areaId,
        category,
        count: recent,
        usual: (before * span) / baseline,
        chance: chanceOfAtLeast(recent, before + recent, span / (baseline + span)),
      }));
    });
    return tests
      .filter(({ chance }) => chance <= RISING_ALPHA / tests.length)
      .filter(
        ({ count, usual }) => count >= Math.max(LEAST_RISING.count, usual * LEAST_RISING.ratio),
      )
      .sort((a, b) => a.chance - b.chance)
      .map(({ areaId, category, count, usual }) => ({
        kind: "rising",
        ...{ areaId, category, count, usual },
        records: { figure: "accepted", ...queryOf({ ...windows, areaId, category }) },
      }));
  }

  /*
   * At a steady rate, the reports after an area's first are spread evenly over time. This tests how
   * unlikely it is that all of them came as early as they did.
   */
  function silent(isActive) {
    const tested = view.category ? [] : [...areas].filter(([areaId]) => isActive(areaId));
    return tested
      .filter(([, { first, last, count }]) => {
        const chance = ((last - first) / (windows.end - first)) ** (count - 1);
        const settled = last - first >= LEAST_BASELINE && windows.end - last >= LEAST_SILENCE;
        return settled && chance <= SILENT_ALPHA / tested.length;
      })
      .map(([areaId, { first, last, count }]) => ({
        kind: "silent",
        ...{ areaId, category: null, count },
        usual: ((count - 1) * (windows.end - last)) / (last - first),
        quietDays: (Date.parse(windows.to) - Date.parse(dayOf(last, view.zone))) / DAY,
        records: {
          figure: "accepted",
          ...queryOf({ from: windows.yearFrom, to: windows.to, areaId }),
        },
      }))
      .sort((a, b) => b.usual - a.usual);
  }

  return {
    add(fact) {
      const time = fact.submittedAt;
      const cell = cellOf(fact);
      const { area } = cell;
      if (time < windows.split) cell.before++;
      else cell.recent++;
      if (time < area.first) area.first = time;
      if (time > area.last) area.last = time;
      area.count++;
    },
    rising,
    silent,
  };
}
