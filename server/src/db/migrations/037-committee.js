import { dialectOf } from "../dialect.js";

export async function up(db) {
  const offAtFirst = (column) => column.notNull().defaultTo(false);
  await db.schema.alterTable("users").addColumn("committee", "boolean", offAtFirst).execute();
  await db.schema.alterTable("orgs").addColumn("hasCommittee", "boolean", offAtFirst).execute();
  await db.schema.alterTable("actions").addColumn("purpose", dialectOf(db).types.key).execute();
}
