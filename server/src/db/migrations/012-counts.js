import { sql } from "kysely";
import { createIndex, createTable } from "../columns.js";

const STATUSES = ["submitted", "in_review", "action_planned", "resolved", "closed", "rejected"];

export async function up(db) {
  const amounts = Object.fromEntries(STATUSES.map((status) => [status, "integer"]));
  await createTable(db, "authorCounts", { authorId: "key", ...amounts }, ["authorId"]);
  const counts = STATUSES.map((status) => sql`count(*) filter (where status = ${status})`);
  await sql`insert into "authorCounts" select "authorId", ${sql.join(counts)} from reports
    where "authorId" is not null group by "authorId"`.execute(db);

  const late = ["areaId", "nextDueDate", "status", "category", "severity"];
  await createIndex(db, "reports", ["orgId", ...late], { whereSet: "nextDueDate" });
}
