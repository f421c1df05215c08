import { sql } from "kysely";
import { createIndex } from "../columns.js";

const STATUSES = ["submitted", "in_review", "action_planned", "resolved", "closed", "rejected"];
const FILING = ["orgId", "category", "severity", "managementOnly", "templateId"];
const INBOX = ["status", "inboxKey", "seq", "category", "nextDueDate", "managementOnly"];

const listOf = (columns) => sql.join(columns.map((column) => sql.id(column)));

/** Adds the rows that total all of the others, which have the key "every" in `summedOver`. */
const addOverallTotals = (db, table, summedOver) =>
  sql`insert into ${sql.id(table)} (${listOf([...FILING, ...summedOver, ...STATUSES])})
    select ${listOf(FILING)}, ${sql.join(summedOver.map(() => sql.lit("every")))},
      ${sql.join(STATUSES.map((status) => sql`sum(${sql.id(status)})`))}
    from ${sql.id(table)} group by ${listOf(FILING)}`.execute(db);

export async function up(db) {
  await addOverallTotals(db, "reportCounts", ["areaKey"]);
  await addOverallTotals(db, "heldCounts", ["areaKey", "handlerId"]);

  // With the handler in these two, a list of what nobody has passes over the rest unread.
  for (const place of ["orgId", "areaId"]) {
    await db.schema.dropIndex(["reports", place, ...INBOX].join("_").slice(0, 63)).execute();
    await createIndex(db, "reports", [place, ...INBOX, "handlerId"]);
  }
  await createIndex(db, "reports", ["authorId", "inboxKey", "seq", "status"]);
}
