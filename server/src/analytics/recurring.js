import { stemsOf, wordingLikeness } from "../reports/wording.js";
import { DAY } from "../time.js";
import { entry } from "../facts/counts.js";
import { queryOf } from "./view.js";

const RECENT = 90 * DAY;
const LEAST_LIKENESS = 0.6;
// Asking for the same training again, or filing the weekly check again, is not a failed fix.
const PROBLEMS = ["unsafe_condition", "hazard", "incident"];
// Wording is compared pair by pair, so only this many of the newest reports take part.
const MOST_RECENT = 300;
const MOST_FIXED = 1000;

const selectProblems = (db, view) =>
  db
    .selectFrom("reports")
    .where("reports.orgId", "=", view.orgId)
    .select(["id", "number", "areaId", "category", "confidential", "followUpOfId", "summary"])
    .select(["submittedAt", "resolvedAt"])
    .select((eb) =>
      eb
        .selectFrom("templateVersions as form")
        .select("title")
        .whereRef("form.templateId", "=", "reports.templateId")
        .whereRef("form.version", "=", "reports.templateVersion")
        .as("formTitle"),
    );

/** A report with no text has its form's title as its summary, which says nothing of the problem. */
const stemsIn = (report) =>
  (report.stems ??= stemsOf(report.summary === report.formTitle ? "" : report.summary));

/** Following a link between a named and a confidential report would tell who wrote the second. */
const followsUp = (report, earlier) =>
  report.followUpOfId === earlier.id && report.confidential === earlier.confidential;

const repeats = (report, earlier) =>
  earlier.resolvedAt <= report.submittedAt &&
  earlier.number !== report.number &&
  (followsUp(report, earlier) ||
    wordingLikeness(stemsIn(report), stemsIn(earlier)) >= LEAST_LIKENESS);

/** Problems by area and category; reports that repeat a common fixed one are the same problem. */
function findProblems(recent, fixed) {
  const fixedIn = new Map();
  const cellOf = (report) => entry(fixedIn, `${report.areaId} ${report.category}`, () => []);
  for (const report of fixed) cellOf(report).push(report);
  const problemOf = new Map();
  for (const report of recent) {
    const earlier = cellOf(report).findLast((other) => repeats(report, other));
    if (!earlier) continue;
    const problem = entry(problemOf, earlier.number, () => ({ first: earlier, back: [] }));
    problem.back.push(report);
    problemOf.set(report.number, problem);
  }
  return [...new Set(problemOf.values())];
}

/** Collects the recent and the fixed reports of the patterns' year, then finds those that came back. */
export function createRecurring(view, windows) {
  const recentNumbers = [];
  const fixedNumbers = [];
  return {
    add(fact) {
      if (!PROBLEMS.includes(fact.category)) return;
      if (!Number.isNaN(fact.timeToClose)) fixedNumbers.push(fact.number);
      if (fact.submittedAt >= windows.end - RECENT && !fact.imported) {
        recentNumbers.push(fact.number);
      }
    },
    async find(db) {
      const recent = new Set(recentNumbers.slice(-MOST_RECENT));
      const fixed = new Set(fixedNumbers.slice(-MOST_FIXED));
      if (recent.size === 0 || fixed.size === 0) return [];
      const reports = await selectProblems(db, view)
        .where("number", "in", [...new Set([...recent, ...fixed])])
        .orderBy("number")
        .execute();
      const among = (numbers) => reports.filter(({ number }) => numbers.has(number));
      return findProblems(among(recent), among(fixed))
        .map(({ first, back }) => ({
          kind: "recurring",
          areaId: first.areaId,
          category: first.category,
          summary: back.at(-1).summary,
          times: back.length,
          count: back.length + 1,
          numbers: [first, ...back].map(({ number }) => number),
          records: { figure: "recurring", key: String(first.number), ...queryOf(view) },
        }))
        .sort((a, b) => b.times - a.times || b.numbers.at(-1) - a.numbers.at(-1));
    },
  };
}
