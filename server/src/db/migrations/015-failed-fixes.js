import { sql } from "kysely";

// A query must have this very condition: PostgreSQL would not infer "is not null" from it.
export const up = (db) =>
  sql`create index "reports_failedFixes" on reports ("authorId") where "fixWorked" = false`.execute(
    db,
  );
