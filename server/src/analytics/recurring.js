import { bisectRight } from "d3-array";
import { DAY } from "../time.js";
import { createStemmer, indexStems } from "./alike.js";
import { entry } from "../facts/counts.js";
import { queryOf } from "./view.js";

const RECENT = 90 * DAY;
// Asking for the same training again, or filing the weekly check again, is not a failed fix.
const PROBLEMS = ["unsafe_condition", "hazard", "incident"];
const NUMBERS_A_READ = 5000;

const newMap = () => new Map();
const newCell = () => ({ recent: [], fixed: [] });

const reportsOf = (db, { orgId }) => db.selectFrom("reports").where("reports.orgId", "=", orgId);

/** Gives each of the reports, a map by rising number, its `summary`. */
async function readSummaries(db, view, reports) {
  const numbers = [...reports.keys()];
  for (let start = 0; start < numbers.length; start += NUMBERS_A_READ) {
    const rows = await reportsOf(db, view)
      .select(["number", "summary"])
      .where("number", "in", numbers.slice(start, start + NUMBERS_A_READ))
      .execute();
    for (const { number, summary } of rows) reports.get(number).summary = summary;
  }
}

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

/** A report with no text has its form's title as its summary, which says nothing of the problem. */
async function readFormTitles(db, { orgId }) {
  const rows = await db
    .selectFrom("templateVersions")
    .innerJoin("templates", "templates.id", "templateId")
    .select("title")
    .where("orgId", "=", orgId)
    .execute();
  return new Set(rows.map(({ title }) => title));
}

/**
 * Returns `latestLike(report)`. Among the `fixed` reports with much the same words, it finds the
 * last one that was fixed before `report`.
 */
function matcherOf(fixed, stems) {
  const sorted = fixed.toSorted((a, b) => a.resolvedAt - b.resolvedAt);
  const times = sorted.map(({ resolvedAt }) => resolvedAt);
  const lastAlike = indexStems(sorted.map(stems));
  return (report) => {
    const place = lastAlike(stems(report), bisectRight(times, report.submittedAt));
    return sorted[sorted[place] === report ? lastAlike(stems(report), place) : place];
  };
}

/** The problems of one area and category; reports that repeat a common fixed one are the same problem. */
function problemsIn({ recent, fixed }, { stems, linkedTo }) {
  const latestLike = matcherOf(fixed, stems);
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

const patternOf = (query, { first, back }) => ({
  kind: "recurring",
  areaId: first.areaId,
  category: first.category,
  summary: back.at(-1).summary,
  times: back.length,
  count: back.length + 1,
  numbers: [first, ...back].map(({ number }) => number),
  records: { figure: "recurring", key: String(first.number), ...query },
});

/** Collects the recent and the fixed reports of the patterns' year, then finds those that came back. */
export function createRecurring(view, windows) {
  const reports = new Map();
  const cells = new Map();
  return {
    add(fact) {
      if (!PROBLEMS.includes(fact.category)) return;
      const { number, areaId, category, submittedAt } = fact;
      const resolvedAt = submittedAt + fact.timeToClose;
      const fixed = !Number.isNaN(resolvedAt);
      const recent = submittedAt >= windows.end - RECENT && !fact.imported;
      if (!fixed && !recent) return;
      const report = {
        number,
        areaId,
        category,
        submittedAt,
        resolvedAt,
        summary: "",
        stems: null,
      };
      const cell = entry(entry(cells, areaId, newMap), category, newCell);
      if (fixed) cell.fixed.push(report);
      if (recent) cell.recent.push(report);
      reports.set(number, report);
    },
    async find(db) {
      if (reports.size === 0) return [];
      const [links, unfixed, titles] = await Promise.all(
        [readLinks, readUnfixed, readFormTitles, readSummaries].map((read) =>
          read(db, view, reports),
        ),
      );
      const stemmer = createStemmer();
      const stems = (report) =>
        (report.stems ??= titles.has(report.summary) ? [] : stemmer(report.summary));
      const wasFixed = ({ number }) => !unfixed.has(number);
      function linkedTo(report) {
        const earlier = reports.get(links.get(report.number));
        return earlier?.resolvedAt <= report.submittedAt && wasFixed(earlier) ? earlier : null;
      }
      const query = queryOf(view);
      return [...cells.values()]
        .flatMap((categories) => [...categories.values()])
        .flatMap(({ recent, fixed }) =>
          problemsIn({ recent, fixed: fixed.filter(wasFixed) }, { stems, linkedTo }),
        )
        .map((problem) => patternOf(query, problem))
        .sort((a, b) => b.times - a.times || b.numbers.at(-1) - a.numbers.at(-1));
    },
  };
}
