import { createIndex } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  await db.schema.alterTable("templates").addColumn("clientId", dialectOf(db).types.key).execute();
  await createIndex(db, "templates", ["orgId", "clientId"], { unique: true });
}
