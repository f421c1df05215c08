import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Length as people count it. Hermes has no Intl.Segmenter, so both sides use one library. */
export const lengthOf = countGraphemes;

// Word breaks its lines and pages with these two.
const OTHER_LINE_BREAKS = /[\v\f]/g;
const CONTROLS = /[^\P{Cc}\t\n\r]/gu;
// Anything but spaces, joiners, direction marks, loose accents and the letters that are drawn blank.
const VISIBLE = /[^\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

/** Typed or pasted text as it is kept: trimmed, without control codes, and empty if nothing shows. */
export function tidy(typed) {
  const text = typed.replace(OTHER_LINE_BREAKS, "\n").replace(CONTROLS, "").trim();
  return VISIBLE.test(text) ? text : "";
}

// Twice the longest emoji, and far more than a syllable of any script takes.
const MOST_UNITS_IN_A_CHARACTER = 32;
// Nothing below the combining accents can join the character before it, except a line feed.
const MAY_JOIN = /[\u0300-\uFFFF]/;

/** Whether some character has more combining marks or parts than any real writing uses. */
export function hasOverloadedCharacter(text) {
  if (!MAY_JOIN.test(text)) return false;
  for (const character of splitGraphemes(text)) {
    if (character.length > MOST_UNITS_IN_A_CHARACTER) return true;
  }
  return false;
}

// The last two are the half-width voicing marks of Japanese, which decompose to combining ones.
const MARKS = /[\p{M}\uFF9E\uFF9F]/gu;

/**
 * Removes case and accents from a text, for comparing. Marks are removed before normalising as well
 * as after, because normalising sorts each run of marks in a time that grows with the square of its
 * length.
 */
export const fold = (text) =>
  text.replace(MARKS, "").normalize("NFKD").replace(MARKS, "").toLowerCase();

/** The distinct folded words of a text. */
export const wordsOf = (text) => [...new Set(fold(text).match(/[\p{L}\p{N}]+/gu))];

/** One line of at most `max` characters, ending in an ellipsis if cut. */
export function shorten(text, max) {
  const line = text.replace(/\s+/g, " ").trim();
  if (line.length <= max) return line;
  const kept = [];
  for (const character of splitGraphemes(line)) {
    if (kept.length === max) return `${kept.slice(0, -1).join("").trimEnd()}…`;
    kept.push(character);
  }
  return line;
}
