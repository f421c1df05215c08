import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export const rebuild = true;

const STATUSES = ["submitted", "in_review", "action_planned", "resolved", "closed", "rejected"];
const IN_ORDER = ["status", "inboxKey", "seq"];

/** The rebuild fills both tables. */
async function createTotals(db) {
  const amounts = Object.fromEntries(STATUSES.map((status) => [status, "integer"]));
  const create = (table, key) => createTable(db, table, { ...key, ...amounts }, Object.keys(key));
  const key = {
    orgId: "key",
    areaKey: "key",
    category: "key",
    severity: "integer",
    managementOnly: "boolean",
    templateId: "key",
  };
  await db.schema.dropTable("reportCounts").execute();
  await create("reportCounts", key);
  await create("heldCounts", { ...key, handlerId: "key" });
}

export async function up(db) {
  await db.schema.alterTable("reports").addColumn("handlerId", dialectOf(db).types.key).execute();
  await createIndex(db, "reports", ["handlerId", ...IN_ORDER], { whereSet: "handlerId" });
  await createIndex(db, "reports", ["templateId", ...IN_ORDER, "areaId"]);
  await createTotals(db);

  await createTable(db, "covers", {
    id: "id",
    orgId: "key",
    userId: "key",
    coverId: "key",
    from: "key",
    to: "key",
    // Whether open apps have been told that it has begun.
    announced: "boolean",
  });
  await createIndex(db, "covers", ["orgId"]);
  await createIndex(db, "covers", ["coverId"]);
}
