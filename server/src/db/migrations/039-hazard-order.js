import { sql } from "kysely";

export async function up(db) {
  await sql`create index "reports_worstFirst" on reports
    ("orgId", (0 - coalesce(cast(assessment -> 'risk' ->> 'score' as integer), 0)), seq)
    where "riskLevel" is not null`.execute(db);
}
