import { sql } from "kysely";
import { createIndex } from "../columns.js";
import { dialectOf } from "../dialect.js";

/** The listed training topics, as their names were stored when somebody typed them. */
const TYPED_TOPICS = {
  heights: ["working at heights", "trabajo en alturas"],
  forklift: ["forklifts and vehicles", "montacargas y vehiculos"],
  lifting: ["lifting loads", "manejo de cargas"],
  chemicals: ["handling chemicals", "manejo de quimicos"],
  machines: ["machines and lockout", "maquinas y bloqueo"],
  electrical: ["electrical safety", "seguridad electrica"],
  first_aid: ["first aid", "primeros auxilios"],
  fire: ["fire and evacuation", "incendios y evacuacion"],
  protective_equipment: ["protective equipment", "elementos de proteccion"],
  confined_space: ["confined spaces", "espacios confinados"],
};

const hasAction = (status) =>
  sql`exists (select 1 from actions where "courseId" = courses.id and status = ${status})`;

export async function up(db) {
  const { types } = dialectOf(db);
  const add = (table, column, type) =>
    db.schema.alterTable(table).addColumn(column, type).execute();
  await add("reports", "repeatOfId", types.key);
  await createIndex(db, "reports", ["orgId", "repeatOfId"], { whereSet: "repeatOfId" });
  // True or null, so that its index holds only these few reports.
  await add("reports", "noFix", "boolean");
  await createIndex(db, "reports", ["orgId", "authorId", "number"], { whereSet: "noFix" });
  await add("actions", "noFix", "boolean");
  await add("notifications", "data", types.json);

  for (const [topic, names] of Object.entries(TYPED_TOPICS)) {
    await db
      .updateTable("reports")
      .set({ topic })
      .where("topic", "is not", null)
      .where("topic", "in", names)
      .execute();
  }
  await sql`update courses set status = case when ${hasAction("done")} then 'done' else 'cancelled' end
    where status = 'open' and not ${hasAction("open")}`.execute(db);
}
