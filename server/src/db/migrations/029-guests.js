import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  const { key } = dialectOf(db).types;
  const add = (table, column, type) =>
    db.schema.alterTable(table).addColumn(column, type).execute();
  await add("orgs", "guestReports", "boolean");
  // The key of the poster that a guest scanned last. A member has none.
  await add("users", "guestKey", key);
  await add("reports", "guest", "boolean");
  await add("reports", "guestName", "text");
  // Who entered the report on its author's behalf.
  await add("reports", "enteredById", key);

  await createTable(db, "posters", { key: "id", orgId: "key", areaId: "key", createdAt: "time" });
  await createIndex(db, "posters", ["orgId"]);
}
