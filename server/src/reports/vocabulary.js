import { sql } from "kysely";
import { insertRows } from "../db/insert.js";

/*
 * The vocabulary lists every word that occurs in reports. The word index can stop after one page
 * when it looks for whole words, but it reads every match of a prefix. So a search first looks up
 * the whole words that a typed prefix could be.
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
