import { quickselect } from "d3-array";
import { entry } from "../facts/counts.js";
import { oncePerCell } from "../facts/facts.js";
import { readStems } from "../reports/stems.js";
import { DAY } from "../time.js";
import { createStemIndex } from "./alike.js";
import { Cell } from "./cell.js";
import { inOrderOfTime } from "./sorting.js";
import { queryOf } from "./view.js";

const RECENT = 90 * DAY;
// Asking for the same training again, or filing the weekly check again, is not a failed fix.
const PROBLEMS = ["unsafe_condition", "hazard", "incident"];
// Every report is compared, and the problems that came back most often are listed.
const MOST_LISTED = 500;

const newMap = () => new Map();

const reportsOf = (db, { orgId }) => db.selectFrom("reports").where("reports.orgId", "=", orgId);

/** For the number of each linked report, the `number` and the place of the earlier one. */
async function readLinks(db, view) {
  const linkedBy = (column) =>
    reportsOf(db, view)
      .innerJoin("reports as earlier", "earlier.id", `reports.${column}`)
      .select(["reports.number as later", "earlier.number", "earlier.areaId", "earlier.category"])
      .where(`reports.${column}`, "is not", null);
  // Following an author's link between a named and a confidential report would tell who wrote both.
  const followUps = await linkedBy("followUpOfId")
    .whereRef("reports.confidential", "=", "earlier.confidential")
    .execute();
  const repeats = await linkedBy("repeatOfId").execute();
  return new Map([...followUps, ...repeats].map((link) => [link.later, link]));
}

async function readUnfixed(db, view) {
  const rows = await reportsOf(db, view).select("number").where("noFix", "is not", null).execute();
  return new Set(rows.map(({ number }) => number));
}

async function readSummaries(db, view, numbers) {
  const query = reportsOf(db, view).select(["number", "summary"]).where("number", "in", numbers);
  const rows = numbers.length > 0 ? await query.execute() : [];
  return new Map(rows.map(({ number, summary }) => [number, summary]));
}

/**
 * Goes through a cell in the order of time. For each recent report, it gives the last one with much
 * the same words that had been fixed by then, or -1.
 */
function matchByWords(cell, stems, unfixed) {
  const { count, sentAt, fixedAt, recent } = cell;
  const fixes = inOrderOfTime(cell.fixedExcept(unfixed), fixedAt);
  const index = createStemIndex(stems);
  const matches = new Int32Array(count);
  let next = 0;
  for (const report of inOrderOfTime(recent, sentAt)) {
    while (next < fixes.length && fixedAt[fixes[next]] <= sentAt[report]) index.add(fixes[next++]);
    matches[report] = index.lastAlike(report);
  }
  return matches;
}

/**
 * The problems of a cell. Each has the `numbers` of the first report and of those in which it came
 * back, and the first report's `place`. Reports that repeat a common fixed one are the same problem.
 */
function problemsIn({ place, numbers, sentAt, recent }, matches, linkOf) {
  const problems = [];
  const problemOf = new Map();
  for (const report of recent) {
    const link = linkOf(numbers[report], sentAt[report]);
    if (!link && matches[report] < 0) continue;
    const earlier = link ? link.number : numbers[matches[report]];
    let problem = problemOf.get(earlier);
    if (!problem) {
      problems.push((problem = { place: link ?? place, numbers: [earlier] }));
      problemOf.set(earlier, problem);
    }
    problem.numbers.push(numbers[report]);
    problemOf.set(numbers[report], problem);
  }
  return problems;
}

async function findProblems(db, view, areas) {
  const cells = [...areas.values()]
    .flatMap((categories) => [...categories.values()])
    .filter(({ recent }) => recent.length > 0);
  if (cells.length === 0) return [];
  const groups = cells.map(({ numbers, count }) => numbers.subarray(0, count));
  const [links, unfixed, stems] = await Promise.all([
    readLinks(db, view),
    readUnfixed(db, view),
    readStems(db, view.orgId, groups),
  ]);
  /** A report's link, if the earlier report is in view and had been fixed by `time`. */
  function linkOf(number, time) {
    const link = links.get(number);
    const cell = link && areas.get(link.areaId)?.get(link.category);
    return cell && !unfixed.has(link.number) && cell.wasFixedBy(link.number, time) ? link : null;
  }
  return cells.flatMap((cell, at) =>
    problemsIn(cell, matchByWords(cell, stems[at], unfixed), linkOf),
  );
}

const latestOf = ({ numbers }) => numbers[numbers.length - 1];
const byRank = (a, b) => b.numbers.length - a.numbers.length || latestOf(b) - latestOf(a);

const patternOf = ({ place, numbers }, summary, query) => ({
  kind: "recurring",
  areaId: place.areaId,
  category: place.category,
  summary,
  times: numbers.length - 1,
  count: numbers.length,
  records: { figure: "recurring", key: String(numbers[0]), ...query },
});

/** Collects the recent and the fixed reports of the patterns' year, then finds those that came back. */
export function createRecurring(view, windows) {
  const areas = new Map();
  const cellOf = oncePerCell(({ areaId, category }) =>
    entry(entry(areas, areaId, newMap), category, () => new Cell({ areaId, category })),
  );
  return {
    add(fact) {
      const { category, submittedAt } = fact;
      if (!PROBLEMS.includes(category)) return;
      const fixedAt = submittedAt + fact.timeToClose;
      const isRecent = submittedAt >= windows.end - RECENT && !fact.imported;
      if (Number.isNaN(fixedAt) && !isRecent) return;
      cellOf(fact).add(fact.number, submittedAt, fixedAt, isRecent);
    },
    async patterns(db) {
      const all = await findProblems(db, view, areas);
      quickselect(all, MOST_LISTED, 0, all.length - 1, byRank);
      const problems = all.slice(0, MOST_LISTED).sort(byRank);
      const summaries = await readSummaries(db, view, problems.map(latestOf));
      const query = queryOf(view);
      return problems.map((problem) => patternOf(problem, summaries.get(latestOf(problem)), query));
    },
    /** The numbers of the reports of the problem that a pattern's `key` names. */
    async numbersBehind(db, key) {
      const problems = await findProblems(db, view, areas);
      return problems.find(({ numbers }) => String(numbers[0]) === key)?.numbers ?? [];
    },
  };
}
