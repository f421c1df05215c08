import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  const { key, json } = dialectOf(db).types;
  const add = (table, column, type, build) =>
    db.schema.alterTable(table).addColumn(column, type, build).execute();
  const emptyList = (column) => column.notNull().defaultTo("[]");
  const named = { id: "id", orgId: "key", name: "text", nameKey: "key" };

  await createTable(db, "sites", {
    ...named,
    emergencyInstruction: "text?",
    emergencyPhone: "text?",
  });
  await createIndex(db, "sites", ["orgId", "nameKey"], { unique: true });
  await add("areas", "siteId", key);
  // The name that was typed. `name` adds the site to it while another area has the same one.
  await add("areas", "ownName", "text");
  await db
    .updateTable("areas")
    .set((eb) => ({ ownName: eb.ref("name") }))
    .execute();
  await add("users", "siteIds", json, emptyList);

  await createTable(db, "shifts", named);
  await createIndex(db, "shifts", ["orgId", "nameKey"], { unique: true });
  await add("users", "shiftId", key);
  await add("schedules", "shiftIds", json, emptyList);
  await add("schedules", "weekdays", json);
  // The country whose public holidays a daily schedule skips, if it skips any.
  await add("schedules", "holidaysOf", key);
}
