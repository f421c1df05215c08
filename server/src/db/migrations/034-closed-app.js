import { dialectOf } from "../dialect.js";

export async function up(db) {
  const users = db.schema.alterTable("users");
  await users
    .addColumn("digestEnabled", "boolean", (column) => column.notNull().defaultTo(true))
    .execute();
  // The last day for which this person's digest was worked out.
  await users.addColumn("digestDay", dialectOf(db).types.key).execute();
  // When a phone last asked for news with its app closed.
  await db.schema.alterTable("devices").addColumn("wokeAt", "bigint").execute();
}
