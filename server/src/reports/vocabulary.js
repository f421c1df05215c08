import { sql } from "kysely";
import { insertRows } from "../db/insert.js";

/*
 * Every word that reports hold. A word index can stop at the first page of whole words, but reads
 * all matches of a word's beginning, so a search first turns beginnings into whole words.
 */
const MOST_COMPLETIONS = 24;
const LAST_CHARACTER = "\u{10FFFF}";

export function learnWords(tx, changes) {
  const reworded = changes.filter(({ before, after }) => after && after.words !== before?.words);
  const words = new Set(reworded.flatMap(({ after }) => after.words.split(" ")));
  const rows = [...words].map((word) => ({ orgId: tx.org.id, word }));
  return insertRows(tx.db, "vocabulary", rows, "on conflict do nothing");
}

/** What to seek in the word index for a typed word or its beginning. */
export async function completionsOf(db, orgId, typed) {
  const found = await db
    .selectFrom("vocabulary")
    .select("word")
    .where("orgId", "=", orgId)
    .where("word", ">", typed)
    .where("word", "<", typed + LAST_CHARACTER)
    .limit(sql.lit(MOST_COMPLETIONS))
    .execute();
  if (found.length === MOST_COMPLETIONS) return { startingWith: typed };
  return { startingWith: typed, words: [typed, ...found.map(({ word }) => word)] };
}
