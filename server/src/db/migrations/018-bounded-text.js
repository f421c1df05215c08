import { sql } from "kysely";
import { dialectOf } from "../dialect.js";

/*
 * Earlier versions took a letter with thousands of marks piled on it, which stalls whatever draws
 * it. Each pile keeps its first marks. Codes such as MC-07 are now indexed without their gaps too.
 */
export const rebuild = true;

const PILE = /([\p{M}\uFF9E\uFF9F]{8})[\p{M}\uFF9E\uFF9F]{24,}/gu;

/** Each table's key, then its columns of typed text. */
const TYPED = {
  reports: ["seq", "summary topicLabel answers assessment original"],
  reportEvents: ["seq", "note data"],
  comments: ["seq", "text"],
  actions: ["id", "title description doneNote cancelReason"],
  courses: ["id", "title note"],
  users: ["id", "displayName"],
  areas: ["id", "name"],
  orgs: ["id", "name emergencyInstruction"],
  templateVersions: ["templateId version", "title description questions"],
};

async function flatten(db, table, key, column) {
  const text = sql`cast(${sql.id(column)} as text)`;
  // Each mark takes two bytes or more, so only these rows can hold a pile.
  const suspect = sql`octet_length(${text}) - length(${text}) >= 32`;
  for (const row of await db.selectFrom(table).select(key).where(suspect).execute()) {
    const isRow = (eb) => eb.and(row);
    const [{ typed }] = await db.selectFrom(table).select(text.as("typed")).where(isRow).execute();
    const flat = typed.replace(PILE, "$1");
    if (flat !== typed) await db.updateTable(table).set(column, flat).where(isRow).execute();
  }
}

export async function up(db) {
  for (const [table, [key, columns]] of Object.entries(TYPED)) {
    for (const column of columns.split(" ")) await flatten(db, table, key.split(" "), column);
  }
  if (dialectOf(db).name === "sqlite") {
    // With a row id, each word would be stored twice.
    await sql`drop table vocabulary`.execute(db);
    await sql`create table vocabulary ("orgId" text not null, word text not null,
      primary key ("orgId", word)) without rowid`.execute(db);
  }
}
