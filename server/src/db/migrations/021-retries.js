import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  await createTable(db, "receipts", { id: "id", sealed: "text", at: "time" });
  await createIndex(db, "receipts", ["at"]);

  await db.schema.alterTable("schedules").addColumn("clientId", dialectOf(db).types.key).execute();
  await createIndex(db, "schedules", ["orgId", "clientId"], { unique: true });

  await db.schema
    .alterTable("orgs")
    .addColumn("namesVersion", "integer", (column) => column.notNull().defaultTo(0))
    .execute();
}
