import { sql } from "kysely";
import { createIndex } from "../columns.js";

export async function up(db) {
  await createIndex(db, "boardEntries", ["orgId", "at", "id"]);
  await createIndex(db, "reminderAnswers", ["userId", "dueAt", "scheduleId"]);
  await sql`create index reports_sensitive on reports ("authorId")
    where sensitive = true`.execute(db);

  // With the matrix's filters in its index, it passes over the other reports unread.
  await db.schema.dropIndex("reports_worstFirst").execute();
  await sql`create index "reports_worstFirst" on reports
    ("orgId", (0 - coalesce(cast(assessment -> 'risk' ->> 'score' as integer), 0)), seq,
      "submittedAt", "areaId", "managementOnly", category)
    where "riskLevel" is not null`.execute(db);
}
