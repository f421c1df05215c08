import { verdictsOf } from "@osr/domain/indicators";
import { mean, sum } from "d3-array";
import { DateTime } from "luxon";
import { countPunctual } from "../analytics/actions.js";
import { createHeadlines } from "../analytics/period.js";
import { spanOf } from "../analytics/view.js";
import { eachFact } from "../facts/facts.js";
import { targetsOf } from "../incidents/settings.js";
import { workersByMonth } from "../sites/headcounts.js";
import { ACCIDENT_FIGURES, chargedDaysIn, loadAccidents, lostDaysIn } from "./accidents.js";

const perHundred = (count, of) => (of ? (count * 100) / of : null);

function monthsOf({ from, to }) {
  const months = [];
  let first = DateTime.fromISO(from, { zone: "UTC" }).startOf("month");
  for (; first.toISODate() <= to; first = first.plus({ months: 1 })) {
    const month = first.toFormat("yyyy-MM");
    months.push({ month, from: first.toISODate(), to: first.endOf("month").toISODate() });
  }
  return months;
}

function countAccidents(rows, range) {
  const counted = (figure) => rows.filter((row) => ACCIDENT_FIGURES[figure](row, range));
  const [accidents, fatal] = [counted("accidents").length, counted("fatal").length];
  return {
    accidents,
    fatal,
    fatalShare: perHundred(fatal, accidents),
    lostDays: sum(counted("days"), (row) => lostDaysIn(row, range)),
    chargedDays: sum(counted("days"), (row) => chargedDaysIn(row, range)),
    unrecorded: counted("unrecorded").length,
  };
}

const daysOf = ({ lostDays, chargedDays }) => lostDays + chargedDays;

/**
 * Rates for a month, or the monthly average over several. Months without a headcount are left out,
 * unless something happened in one: then leaving it out would flatter, and there is no rate.
 */
function ratesOf(months) {
  const staffed = months.filter(({ workers }) => workers);
  const whole = months.every((month) => month.workers || month.accidents + daysOf(month) === 0);
  const workerMonths = whole ? sum(staffed, ({ workers }) => workers) : 0;
  return {
    workers: mean(staffed, ({ workers }) => workers) ?? null,
    frequency: perHundred(
      sum(staffed, ({ accidents }) => accidents),
      workerMonths,
    ),
    severity: perHundred(sum(staffed, daysOf), workerMonths),
  };
}

/** The overview's own figures for each of these ranges, all inside the view, in one pass. */
async function measureWork(db, view, ranges) {
  const tallies = ranges.map((range) => ({
    ...spanOf({ ...view, ...range }),
    headlines: createHeadlines(range),
  }));
  await eachFact(db, view, spanOf(view), (fact) => {
    for (const { start, end, headlines } of tallies) {
      if (fact.submittedAt >= start && fact.submittedAt < end) headlines.add(fact);
    }
  });
  const punctualIn = await countPunctual(db, view);
  return tallies.map(({ headlines }, index) => {
    const { total, avgDaysToClose, hoursToRespond } = headlines.result();
    const { count, of } = punctualIn(ranges[index]);
    return {
      reports: total,
      daysToClose: avgDaysToClose,
      firstResponse: hoursToRespond.median,
      actionsOnTime: perHundred(count, of),
    };
  });
}

/**
 * The indicators of a counting view whose range is whole months: those of the range, with each of
 * its `months`. With `partial`, the view holds only some of its place, so no headcount applies.
 */
export async function computeIndicators(db, { view, partial = false }) {
  const calendar = monthsOf(view);
  const whole = { from: view.from, to: view.to };
  const rows = await loadAccidents(db, view);
  const targets = await targetsOf(db, view.orgId);
  const workers = partial ? new Map() : await workersByMonth(db, view.orgId, view.siteId);
  const [work, ...workByMonth] = await measureWork(db, view, [whole, ...calendar]);
  const judged = (figures) => ({ ...figures, verdicts: verdictsOf(figures, targets) });
  const months = calendar.map((range, index) => {
    const counts = { ...countAccidents(rows, range), workers: workers.get(range.month) };
    return judged({ ...range, ...counts, ...ratesOf([counts]), ...workByMonth[index] });
  });
  const rates = ratesOf(months.filter(({ from }) => from <= view.today));
  return {
    ...judged({ ...whole, ...countAccidents(rows, whole), ...rates, ...work }),
    months,
    targets,
  };
}
