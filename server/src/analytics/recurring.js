import { bisectRight } from "d3-array";
import { DAY } from "../time.js";
import { indexStems } from "./alike.js";
import { entry } from "../facts/counts.js";
import { addStems, readSummaries } from "./summaries.js";
import { queryOf } from "./view.js";

const RECENT = 90 * DAY;
// Asking for the same training again, or filing the weekly check again, is not a failed fix.
const PROBLEMS = ["unsafe_condition", "hazard", "incident"];
// Every report is compared, and the problems that came back most often are listed.
const MOST_LISTED = 500;

const newMap = () => new Map();
const newCell = () => ({ recent: [], fixed: [] });

const reportsOf = (db, { orgId }) => db.selectFrom("reports").where("reports.orgId", "=", orgId);

/** The number of the earlier report that each linked one points at. */
async function readLinks(db, view) {
  const linkedBy = (column) =>
    reportsOf(db, view)
      .innerJoin("reports as earlier", "earlier.id", `reports.${column}`)
      .select(["reports.number", "earlier.number as earlier"])
      .where(`reports.${column}`, "is not", null);
  // Following an author's link between a named and a confidential report would tell who wrote both.
  const rows = await linkedBy("followUpOfId")
    .whereRef("reports.confidential", "=", "earlier.confidential")
    .execute();
  rows.push(...(await linkedBy("repeatOfId").execute()));
  return new Map(rows.map(({ number, earlier }) => [number, earlier]));
}

async function readUnfixed(db, view) {
  const rows = await reportsOf(db, view).select("number").where("noFix", "is not", null).execute();
  return new Set(rows.map(({ number }) => number));
}

/**
 * Returns `latestLike(report)`. Among the `fixed` reports with much the same words, it finds the
 * last one that was fixed before `report`.
 */
function matcherOf(fixed) {
  const sorted = fixed.toSorted((a, b) => a.resolvedAt - b.resolvedAt);
  const times = sorted.map(({ resolvedAt }) => resolvedAt);
  const lastAlike = indexStems(sorted.map(({ stems }) => stems));
  return (report) => {
    const place = lastAlike(report.stems, bisectRight(times, report.submittedAt));
    return sorted[sorted[place] === report ? lastAlike(report.stems, place) : place];
  };
}

/** The problems of one area and category; reports that repeat a common fixed one are the same problem. */
function problemsIn(recent, fixed, linkedTo) {
  const latestLike = matcherOf(fixed);
  const problemOf = new Map();
  for (const report of recent) {
    const earlier = linkedTo(report) ?? latestLike(report);
    if (!earlier) continue;
    const problem = entry(problemOf, earlier.number, () => ({ first: earlier, back: [] }));
    problem.back.push(report);
    problemOf.set(report.number, problem);
  }
  return [...new Set(problemOf.values())];
}

const numbersOf = ({ first, back }) => [first, ...back].map(({ number }) => number);
const lastNumberOf = ({ back }) => back.at(-1).number;

const patternOf = (query, { first, back }, summary) => ({
  kind: "recurring",
  areaId: first.areaId,
  category: first.category,
  summary,
  times: back.length,
  count: back.length + 1,
  numbers: numbersOf({ first, back }),
  records: { figure: "recurring", key: String(first.number), ...query },
});

/** Collects the recent and the fixed reports of the patterns' year, then finds those that came back. */
export function createRecurring(view, windows) {
  const reports = new Map();
  const cells = new Map();

  /** Each problem has the `first` report, and the reports in which it came `back`. */
  async function findProblems(db) {
    if (reports.size === 0) return [];
    const [links, unfixed] = await Promise.all([
      readLinks(db, view),
      readUnfixed(db, view),
      addStems(db, view.orgId, reports),
    ]);
    const wasFixed = ({ number }) => !unfixed.has(number);
    function linkedTo(report) {
      const earlier = reports.get(links.get(report.number));
      return earlier?.resolvedAt <= report.submittedAt && wasFixed(earlier) ? earlier : null;
    }
    return [...cells.values()]
      .flatMap((categories) => [...categories.values()])
      .flatMap(({ recent, fixed }) => problemsIn(recent, fixed.filter(wasFixed), linkedTo));
  }

  return {
    add(fact) {
      if (!PROBLEMS.includes(fact.category)) return;
      const { number, areaId, category, submittedAt, imported } = fact;
      const resolvedAt = submittedAt + fact.timeToClose;
      const fixed = !Number.isNaN(resolvedAt);
      const recent = submittedAt >= windows.end - RECENT && !imported;
      if (!fixed && !recent) return;
      const report = { number, areaId, category, submittedAt, resolvedAt, imported, stems: null };
      const cell = entry(entry(cells, areaId, newMap), category, newCell);
      if (fixed) cell.fixed.push(report);
      if (recent) cell.recent.push(report);
      reports.set(number, report);
    },
    async patterns(db) {
      const problems = (await findProblems(db))
        .sort((a, b) => b.back.length - a.back.length || lastNumberOf(b) - lastNumberOf(a))
        .slice(0, MOST_LISTED);
      const summaries = await readSummaries(db, view.orgId, problems.map(lastNumberOf));
      const query = queryOf(view);
      return problems.map((problem) =>
        patternOf(query, problem, summaries.get(lastNumberOf(problem))),
      );
    },
    /** The numbers of the reports of the problem that a pattern's `key` names. */
    async numbersBehind(db, key) {
      const problem = (await findProblems(db)).find(({ first }) => String(first.number) === key);
      return problem ? numbersOf(problem) : [];
    },
  };
}
