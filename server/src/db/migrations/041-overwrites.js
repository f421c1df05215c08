import { createTable } from "../columns.js";

/* Its one row says when what was erased was last overwritten in a SQLite file. */
export async function up(db) {
  await createTable(db, "overwrites", { at: "time" });
  await db.insertInto("overwrites").values({ at: 0 }).execute();
}
