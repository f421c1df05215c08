import { sql } from "kysely";
import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export const rebuild = true;

const STATUSES = ["submitted", "in_review", "action_planned", "resolved", "closed", "rejected"];
const INBOX = ["status", "inboxKey", "seq", "category", "nextDueDate"];

/** The indexes from which a supervisor's lists and figures are read without a look at the rows. */
const COVERING = [
  ["reports", ["orgId", ...INBOX]],
  ["reports", ["areaId", ...INBOX]],
  ["reports", ["orgId", "areaId", "nextDueDate", "status", "category", "severity"], "nextDueDate"],
  [
    "reports",
    ["orgId", "submittedAt", "topic", "authorId", "confidential", "number", "areaId"],
    "topic",
  ],
  ["actions", ["orgId", "status", "dueDate", "id", "areaId", "ownerId"]],
  ["actions", ["areaId", "status", "dueDate", "id", "ownerId"]],
  ["actions", ["orgId", "doneOn", "areaId", "controlLevel", "firstDueDate"], "doneOn"],
];

async function widenIndexes(db) {
  for (const [table, columns, whereSet] of COVERING) {
    await db.schema.dropIndex([table, ...columns].join("_").slice(0, 63)).execute();
    await createIndex(db, table, [...columns, "managementOnly"], { whereSet });
  }
  await db.schema.dropIndex("reports_trainingNeeds").execute();
  await db.schema
    .createIndex("reports_trainingNeeds")
    .on("reports")
    .columns(["orgId", "topic", "submittedAt", "areaId", "managementOnly"])
    .where(
      sql`category = 'training_need' and (status in ('submitted', 'in_review') or "needsAction")`,
    )
    .execute();
}

/** The rebuild fills the new table. */
async function splitTotals(db) {
  const key = {
    orgId: "key",
    areaKey: "key",
    category: "key",
    severity: "integer",
    managementOnly: "boolean",
  };
  const amounts = Object.fromEntries(STATUSES.map((status) => [status, "integer"]));
  await db.schema.dropTable("reportCounts").execute();
  await createTable(db, "reportCounts", { ...key, ...amounts }, Object.keys(key));
}

export async function up(db) {
  for (const table of ["reports", "actions", "templateVersions"]) {
    await db.schema
      .alterTable(table)
      .addColumn("managementOnly", "boolean", (column) => column.notNull().defaultTo(false))
      .execute();
  }
  const addKey = (table, column) =>
    db.schema.alterTable(table).addColumn(column, dialectOf(db).types.key).execute();
  // Whether a report can be passed to the supervisor: null, "asked", "declined" or "never".
  await addKey("reports", "passOn");
  await addKey("reports", "secondLookOfId");
  await createIndex(db, "reports", ["orgId", "secondLookOfId"], { whereSet: "secondLookOfId" });
  // Whom an internal note is for: "handlers" or "management". Null on an ordinary comment.
  await addKey("comments", "internalTo");
  await widenIndexes(db);
  await splitTotals(db);
}
