import { fold, wordsOf } from "@osr/domain/text";
import { eng, spa } from "stopword";
import { searchWordsOf } from "./words.js";

const FILLER = new Set([...eng, ...spa].map(fold));

const isKeyword = (word) => word.length > 2 && !FILLER.has(word);

export const keywordsOf = (text) => searchWordsOf(text).filter(isKeyword);

// The first letters stand in for a stem in both languages: leak, leaks, leaking. Stems are stored
// (see stems.js), so a change here takes a migration.
export const stemsOf = (text) =>
  new Set(
    wordsOf(text)
      .filter(isKeyword)
      .map((word) => word.slice(0, 4)),
  );

/** The cosine of two sets of stems, from 0 to 1. */
export function wordingLikeness(stems, others) {
  const shared = [...stems].filter((stem) => others.has(stem)).length;
  return shared && shared / Math.sqrt(stems.size * others.size);
}
