import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Length as people count it. Hermes has no Intl.Segmenter, so both sides use one library. */
export const lengthOf = countGraphemes;

/** Text without case or accents, for comparing. */
export const fold = (text) => text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();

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
