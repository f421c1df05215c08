import { sql } from "kysely";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  await sql`create index reports_unassessed on reports
    ("orgId", (0 - coalesce(severity, 0)), seq, "submittedAt", "areaId", "managementOnly", category)
    where "riskLevel" is null
      and category in ('hazard', 'unsafe_condition')
      and status not in ('resolved', 'closed', 'rejected')`.execute(db);

  // With the topic's wording in the index, the list of needs reads no report. PostgreSQL would
  // refuse an entry with the longest wordings.
  if (dialectOf(db).name === "postgres") return;
  await db.schema.dropIndex("reports_trainingNeeds").execute();
  await sql`create index "reports_trainingNeeds" on reports
    ("orgId", topic, "submittedAt", "areaId", "managementOnly", "topicLabel")
    where category = 'training_need'
      and (status in ('submitted', 'in_review') or "needsAction")`.execute(db);
}
