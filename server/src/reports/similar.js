import { fold } from "@osr/domain/text";
import { sql } from "kysely";
import stopword from "stopword";
import { dialectOf } from "../db/dialect.js";
import { searchWordsOf } from "./content.js";
import { hintsFor, passes } from "./filter.js";
import { ALL_KEYS } from "./order.js";
import { presentSummary, withSummary } from "./present.js";

const FILLER = new Set([...stopword.eng, ...stopword.spa].map(fold));
const SOUGHT_WORDS = 5;
const CANDIDATES = 30;
const SHOWN = 5;
const LEAST_SCORE = 0.5;

const keywordsOf = (text) =>
  searchWordsOf(text).filter((word) => word.length > 2 && !FILLER.has(word));

// The first letters stand in for a stem in both languages: leak, leaks, leaking.
const stemsOf = (text) => new Set(keywordsOf(text).map((word) => word.slice(0, 4)));

/** The cosine of two summaries' stems, plus a little for each thing that the reports share. */
function likeness(report, stems, other) {
  const otherStems = stemsOf(other.summary);
  const shared = [...stems].filter((stem) => otherStems.has(stem)).length;
  const same = (column) => report[column] !== null && report[column] === other[column];
  const wording = shared && shared / Math.sqrt(stems.size * otherStems.size);
  return wording + 0.15 * same("areaId") + 0.05 * same("category") + 0.05 * same("hazardClass");
}

/** The reports in the viewer's scope most like this one, fixed and imported ones included. */
export async function similarReports(db, viewer, report) {
  const words = keywordsOf(report.summary).slice(0, SOUGHT_WORDS);
  if (words.length === 0) return [];
  const pairs = words.flatMap((word, at) => words.slice(at + 1).map((other) => [word, other]));
  const candidates = (anyOf, filter) => {
    const search = { anyOf, hints: hintsFor(viewer.user, filter), keys: ALL_KEYS };
    return withSummary(dialectOf(db).matchReports(db, search))
      .where(passes(viewer, filter))
      .limit(sql.lit(CANDIDATES))
      .execute();
  };
  // Two shared words make a candidate nearby; elsewhere it takes the first three.
  const found = [
    ...(await candidates(pairs.length > 0 ? pairs : [words], { areaId: report.areaId })),
    ...(await candidates([words.slice(0, 3)], {})),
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
