import { fold, shorten } from "@osr/domain/text";

const LONGEST_NAME = 200;

/** A name or word without case, accents or punctuation, for comparing. */
export const plain = (text) =>
  fold(text)
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();

/** The position of the column that a request names, or -1. */
export function findColumn(names, name) {
  const exact = names.indexOf(name);
  return exact >= 0 ? exact : names.findIndex((each) => each && plain(each) === plain(name));
}

/** The item with the highest scores, compared in order; the first among equals. */
export function best(items, scoresOf) {
  const scored = items.map((item) => ({ item, scores: scoresOf(item) }));
  const difference = (a, b) => b.scores.map((score, at) => score - a.scores[at]).find(Boolean) ?? 0;
  return scored.sort(difference)[0]?.item;
}

/** Heading cells as names that can be told apart: a second "Date" becomes "Date (2)". */
function namesOf(cells) {
  const seen = new Map();
  return cells.map((cell) => {
    const name = shorten(cell, LONGEST_NAME);
    seen.set(name, (seen.get(name) ?? 0) + 1);
    return name && seen.get(name) > 1 ? `${name} (${seen.get(name)})` : name;
  });
}

const isLabel = (cell) => cell !== "" && !/^[\d\s.,:-]+$|@/.test(cell);
const groupOf = (upper, at) => upper.findLastIndex((cell, left) => cell && left <= at);

/** Whether `lower` divides some headings of the row above into parts, and leaves others whole. */
function continues(upper, lower) {
  if (lower?.number !== upper.number + 1 || lower.dated) return false;
  const [above, below] = [upper.own, lower.own];
  return (
    below.every((cell) => !cell || isLabel(cell)) &&
    above.some((cell, at) => cell && !below[at]) &&
    below.some((cell, at) => cell && !above[at] && below[groupOf(above, at)])
  );
}

/** A part keeps its own name unless another column has it too: then it is "Group / Part". */
function joined(upper, lower) {
  const length = Math.max(upper.length, lower.length);
  const short = Array.from({ length }, (_, at) => lower[at] || upper[at] || "");
  return short.map((name, at) => {
    const shared = short.indexOf(name) !== short.lastIndexOf(name);
    const group = upper[groupOf(upper, at)];
    return lower[at] && shared && group ? `${group} / ${name}` : name;
  });
}

/**
 * The heading among a sheet's first rows, as `{ names, lastRow, matches }`: titles above it are
 * narrower, and the rows below it have dates or numbers. `matches` counts the `wanted` names in it.
 */
export function findHeading(rows, wanted) {
  const lastDated = rows.findLastIndex((row) => row.dated);
  const candidates = rows.map((row, at) => {
    const lower = !row.dated && continues(row, rows[at + 1]) ? rows[at + 1] : null;
    const cells = lower ? joined(row.own, lower.own) : row.own;
    const names = namesOf(cells);
    const matches = wanted.filter((name) => findColumn(names, name) >= 0).length;
    const scores = [matches, !row.dated && at < lastDated, cells.filter(isLabel).length];
    return { names, lastRow: (lower ?? row).number, matches, scores };
  });
  return best(candidates, ({ scores }) => scores);
}
