import { RISK_LEVELS, SERIOUS, SEVERITIES } from "@osr/domain/model";
import { mean, quantileSorted, quickselect } from "d3-array";
import { addDays, DAY, HOUR, startOfDay } from "../time.js";
import { entry, inOrder, ranked, shareOf } from "../facts/counts.js";
import { oncePerCell } from "../facts/facts.js";
import { spanOf } from "./view.js";

const isFixed = (fact) => !Number.isNaN(fact.timeToClose);
const isAnswered = (fact) => !fact.imported && !Number.isNaN(fact.timeToRespond);
export const isAccepted = (fact) => fact.status !== "rejected";

const SECOND_LOOK_OUTCOMES = { submitted: "waiting", rejected: "upheld" };

/**
 * The figures over the reports in range. Each says under which key it counts a report, or null if
 * it does not. The overview adds these up and a drill-down lists them, so the two cannot differ.
 */
export const PERIOD_FIGURES = {
  total: () => true,
  accepted: (fact) => isAccepted(fact) || null,
  rejected: (fact) => !isAccepted(fact) || null,
  serious: (fact) => fact.severity >= SERIOUS || null,
  fixed: (fact) => isFixed(fact) || null,
  responded: (fact) => isAnswered(fact) || null,
  unanswered: (fact) =>
    (fact.status === "submitted" && !fact.imported && !isAnswered(fact)) || null,
  severity: (fact) => fact.severity,
  hazardClass: (fact) => fact.hazardClass,
  riskLevel: (fact) => fact.riskLevel,
  cause: (fact) => fact.cause,
  fixWorked: (fact) => fact.fixWorked,
  disputed: (fact) => (fact.disputed || (isFixed(fact) && !fact.imported) ? fact.disputed : null),
  secondLook: (fact) => (fact.secondLook ? (SECOND_LOOK_OUTCOMES[fact.status] ?? "takenUp") : null),
};

const newCounter = () => ({ count: 0 });
const newMap = () => new Map();

function spreadOf(times, unit) {
  const values = new Float64Array(times);
  function at(share) {
    if (values.length === 0) return null;
    // A percentile reads two neighbours, so only those are put in their sorted places.
    const place = Math.floor((values.length - 1) * share);
    quickselect(values, place);
    quickselect(values, place + 1, place + 1);
    return quantileSorted(values, share) / unit;
  }
  return { count: times.length, median: at(0.5), p90: at(0.9) };
}

/** Counts the facts given to `add` by the named figures; `rows(name)` then gives `{ key, count }`. */
function createTally(names) {
  const tallies = names.map((name) => ({ keyOf: PERIOD_FIGURES[name], counters: new Map() }));
  return {
    add(fact) {
      for (const { keyOf, counters } of tallies) {
        const key = keyOf(fact);
        if (key !== null) entry(counters, key, newCounter).count++;
      }
    },
    rows: (name) =>
      [...tallies[names.indexOf(name)].counters].map(([key, { count }]) => ({
        key: String(key),
        count,
      })),
  };
}

/** The figures that are compared with the period before. */
export function createHeadlines({ from, to }) {
  const counts = { total: 0, serious: 0, rejected: 0, unanswered: 0 };
  const toClose = [];
  const toRespond = [];
  const totals = () => ({
    ...counts,
    avgDaysToClose: toClose.length > 0 ? mean(toClose) / DAY : null,
  });
  return {
    add(fact) {
      counts.total++;
      if (PERIOD_FIGURES.serious(fact)) counts.serious++;
      if (PERIOD_FIGURES.rejected(fact)) counts.rejected++;
      if (PERIOD_FIGURES.unanswered(fact)) counts.unanswered++;
      if (isFixed(fact)) toClose.push(fact.timeToClose);
      if (isAnswered(fact)) toRespond.push(fact.timeToRespond);
    },
    daysToClose: () => spreadOf(toClose, DAY),
    /** What can be had without ordering the times. */
    totals,
    result: () => ({ from, to, ...totals(), hoursToRespond: spreadOf(toRespond, HOUR) }),
  };
}

function weeksOf(view) {
  const sinceMonday = (new Date(view.from).getUTCDay() + 6) % 7;
  const weeks = [];
  for (let day = addDays(view.from, -sinceMonday); day <= view.to; day = addDays(day, 7)) {
    weeks.push({ weekStart: day, start: startOfDay(day, view.zone), count: 0 });
  }
  return [...weeks, { start: spanOf(view).end }];
}

/** The charts of the range. Areas are not yet named. */
export function createCharts(view) {
  const names = ["severity", "hazardClass", "riskLevel", "cause", "fixWorked", "disputed"];
  const tally = createTally(names);
  const weeks = weeksOf(view);
  const cells = new Map();
  const cellOf = oncePerCell(({ areaId, category }) =>
    entry(entry(cells, areaId, newMap), category, newCounter),
  );
  // Reports come nearly in order of time, so each one's week is at or near the last one's.
  let week = 0;
  return {
    add(fact) {
      const time = fact.submittedAt;
      while (time < weeks[week].start) week--;
      while (time >= weeks[week + 1].start) week++;
      weeks[week].count++;
      cellOf(fact).count++;
      tally.add(fact);
    },
    result() {
      const heatMap = [...cells].flatMap(([areaId, categories]) =>
        [...categories].map(([category, { count }]) => ({ areaId, category, count })),
      );
      const isTrue = ({ key }) => key === "true";
      return {
        perWeek: weeks.slice(0, -1).map(({ weekStart, count }) => ({ weekStart, count })),
        heatMap,
        byCategory: ranked(heatMap, (cell) => cell.category).map(({ key, count }) => ({
          category: key,
          count,
        })),
        byArea: ranked(heatMap, (cell) => cell.areaId),
        bySeverity: inOrder(SEVERITIES.toReversed(), tally.rows("severity")),
        byHazardClass: ranked(tally.rows("hazardClass")),
        byRiskLevel: inOrder(RISK_LEVELS, tally.rows("riskLevel")),
        byCause: ranked(tally.rows("cause")),
        fixesWorked: shareOf(tally.rows("fixWorked"), isTrue),
        disputes: shareOf(tally.rows("disputed"), isTrue),
      };
    },
  };
}
