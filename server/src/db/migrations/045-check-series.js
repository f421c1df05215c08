import { sql } from "kysely";
import { createIndex } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  for (const column of ["orgId", "areaId", "templateId"]) {
    await db.schema.dropIndex(`checks_${column}_submittedAt_seq`).execute();
  }
  await createIndex(db, "checks", ["orgId", "submittedAt", "seq", "areaId", "templateId"]);

  // PostgreSQL refuses an index entry as long as the ids of a hundred failed questions.
  const failedIds = dialectOf(db).name === "sqlite" ? sql`, "failedIds"` : sql``;
  await sql`create index checks_series on checks
    ("areaId", "templateId", category, "managementOnly",
      (case when "reportId" is null then 1 else 0 end), "submittedAt", seq, day ${failedIds})`.execute(
    db,
  );
}
