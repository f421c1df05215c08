import { fold, wordsOf } from "@osr/domain/text";

/** Whether every word of `search` is in `text`, whatever the case and accents. */
export const matchesSearch = (text, search) =>
  wordsOf(search).every((word) => fold(text).includes(word));
