import { MOST_SIMILAR } from "@osr/domain/reports";
import { sql } from "kysely";
import { dialectOf } from "../db/dialect.js";
import { prepared } from "../db/prepared.js";
import { hintsFor, matchesFilter } from "./filter.js";
import { ALL_KEYS } from "./order.js";
import { presentSummary, withSummary } from "./present.js";
import { keywordsOf, stemsOf, wordingLikeness } from "./wording.js";

const SOUGHT_WORDS = 5;
const MOST_NEARBY = 30;
const MOST_ELSEWHERE = 10;
const LEAST_SCORE = 0.5;

const summariesWithIds = prepared((db, ids) =>
  withSummary(db.selectFrom("reports")).where("reports.id", "in", ids),
);

/** How alike two summaries are, plus a little for each thing that the reports share. */
function likeness(report, stems, other) {
  const same = (column) => report[column] !== null && report[column] === other[column];
  const wording = wordingLikeness(stems, stemsOf(other.summary));
  return wording + 0.15 * same("areaId") + 0.05 * same("category") + 0.05 * same("hazardClass");
}

/** The reports in the viewer's scope most like this one, fixed and imported ones included. */
export async function similarReports(db, viewer, report) {
  const words = keywordsOf(report.summary).slice(0, SOUGHT_WORDS);
  // A sensitive report's summary is only its form's title.
  if (words.length === 0 || report.sensitive) return [];
  const pairs = words
    .slice(0, -1)
    .map((word, at) => ({ all: [word, { any: words.slice(at + 1) }] }));
  const candidates = (sought, filter, most) =>
    dialectOf(db)
      .matchReports(db, { sought, keys: ALL_KEYS, ...hintsFor(viewer.user, filter) })
      .select(["id", "summary", "areaId", "category", "hazardClass", "submittedAt", "sensitive"])
      .where(matchesFilter(viewer, filter))
      .limit(sql.lit(most))
      .execute();
  // Two shared words make a candidate nearby; elsewhere it takes the first three.
  const found = await Promise.all([
    candidates({ any: pairs.length > 0 ? pairs : words }, { areaId: report.areaId }, MOST_NEARBY),
    candidates({ all: words.slice(0, 3) }, {}, MOST_ELSEWHERE),
  ]);
  const stems = stemsOf(report.summary);
  const best = [...new Map(found.flat().map((row) => [row.id, row])).values()]
    .filter(({ id, sensitive }) => id !== report.id && !sensitive)
    .map((row) => ({ row, score: likeness(report, stems, row) }))
    .filter(({ score }) => score >= LEAST_SCORE)
    .sort((a, b) => b.score - a.score || b.row.submittedAt - a.row.submittedAt)
    .slice(0, MOST_SIMILAR)
    .map(({ row }) => row.id);
  const rows = best.length > 0 ? await summariesWithIds(db, best) : [];
  return rows
    .sort((a, b) => best.indexOf(a.id) - best.indexOf(b.id))
    .map((row) => presentSummary(viewer, row));
}
