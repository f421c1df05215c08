import { sql } from "kysely";
import { dialectOf } from "../db/dialect.js";
import { hintsFor, passes } from "./filter.js";
import { ALL_KEYS } from "./order.js";
import { presentSummary, withSummary } from "./present.js";
import { keywordsOf, stemsOf, wordingLikeness } from "./wording.js";

const SOUGHT_WORDS = 5;
const CANDIDATES = 30;
const SHOWN = 5;
const LEAST_SCORE = 0.5;

/** How alike two summaries are, plus a little for each thing that the reports share. */
function likeness(report, stems, other) {
  const same = (column) => report[column] !== null && report[column] === other[column];
  const wording = wordingLikeness(stems, stemsOf(other.summary));
  return wording + 0.15 * same("areaId") + 0.05 * same("category") + 0.05 * same("hazardClass");
}

/** The reports in the viewer's scope most like this one, fixed and imported ones included. */
export async function similarReports(db, viewer, report) {
  const words = keywordsOf(report.summary).slice(0, SOUGHT_WORDS);
  if (words.length === 0) return [];
  const pairs = words
    .slice(0, -1)
    .map((word, at) => ({ all: [word, { any: words.slice(at + 1) }] }));
  const candidates = (sought, filter) => {
    const search = { sought, hints: hintsFor(viewer.user, filter), keys: ALL_KEYS };
    return withSummary(dialectOf(db).matchReports(db, search))
      .where(passes(viewer, filter))
      .limit(sql.lit(CANDIDATES))
      .execute();
  };
  // Two shared words make a candidate nearby; elsewhere it takes the first three.
  const found = [
    ...(await candidates({ any: pairs.length > 0 ? pairs : words }, { areaId: report.areaId })),
    ...(await candidates({ all: words.slice(0, 3) }, {})),
  ];
  const stems = stemsOf(report.summary);
  return [...new Map(found.map((row) => [row.id, row])).values()]
    .filter(({ id }) => id !== report.id)
    .map((row) => ({ row, score: likeness(report, stems, row) }))
    .filter(({ score }) => score >= LEAST_SCORE)
    .sort((a, b) => b.score - a.score || b.row.submittedAt - a.row.submittedAt)
    .slice(0, SHOWN)
    .map(({ row }) => presentSummary(viewer, row));
}
