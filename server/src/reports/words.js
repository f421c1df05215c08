import { kindOf } from "@osr/domain/question-kinds";
import { fold } from "@osr/domain/text";

/* How text becomes words, for the word index and for what is typed into a search. */

// Longer runs of letters are not words, and would overflow an index entry.
const LONGEST_WORD = 40;
// About four answers filled to their limit with real writing. Each new word costs a page write.
const MOST_INDEXED = 500;
const MOST_READ = 20_000;
const MOST_TYPED = 8;

const WORD_AND_GAP = /([\p{L}\p{N}]+)([^\p{L}\p{N}]*)/gu;
const GAP_IN_A_CODE = /^[\p{Pd}_./# ]$/u;
const MOST_PARTS_IN_A_CODE = 4;
// "MC 07" and "220 V" are codes; "dock 4" is two words.
const PLAIN_WORD = /^\p{L}{4,}$/u;

const clipped = (word) =>
  word.length < LONGEST_WORD ? word : word.slice(0, LONGEST_WORD).replace(/\p{Cs}$/u, "");

const partsOf = (text) =>
  Array.from(fold(text).matchAll(WORD_AND_GAP), ([, word, gap]) => ({ word: clipped(word), gap }));

const isDigit = (character) => character >= "0" && character <= "9";

/**
 * Whether people also write these two neighbouring words as one, which they do where letters and
 * digits meet.
 */
function joins({ word, gap }, { word: next }) {
  if (isDigit(word.at(-1)) === isDigit(next[0]) || !GAP_IN_A_CODE.test(gap)) return false;
  return gap !== " " || !(PLAIN_WORD.test(word) || PLAIN_WORD.test(next));
}

/** Each word, and each run of words that may be a code, written without its gaps. */
function* runsOf(parts) {
  for (let first = 0; first < parts.length; first++) {
    const end = Math.min(first + MOST_PARTS_IN_A_CODE, parts.length);
    let joined = "";
    for (let last = first; last < end; last++) {
      if (last > first && !joins(parts[last - 1], parts[last])) break;
      joined += parts[last].word;
      yield { first, last, word: clipped(joined) };
    }
  }
}

export const searchWordsOf = (text) => [...new Set(partsOf(text).map(({ word }) => word))];

/** The words by which a report is found, with spaces between them. */
export function indexedWordsOf({ answers, summary }, questions) {
  const searched = new Set(questions.filter((one) => kindOf(one).isSearched).map(({ id }) => id));
  const written = answers
    .filter(({ questionId }) => searched.has(questionId))
    .map(({ value }) => value);
  const words = new Set();
  for (const { word } of runsOf(partsOf((written.join("\n") || summary).slice(0, MOST_READ)))) {
    if (words.add(word).size === MOST_INDEXED) break;
  }
  return [...words].join(" ");
}

/**
 * For each typed word, lists the prefixes of which a report must contain one. For example, "MC-07"
 * may have been written "mc07".
 */
export function spellingsOf(typed) {
  const parts = partsOf(typed).slice(0, MOST_TYPED);
  const runs = [...runsOf(parts)];
  return parts.map((_, at) =>
    runs.filter(({ first, last }) => first <= at && at <= last).map(({ word }) => word),
  );
}
