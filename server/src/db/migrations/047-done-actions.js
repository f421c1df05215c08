import { createIndex } from "../columns.js";

const DONE = ["orgId", "doneOn", "areaId", "controlLevel", "firstDueDate", "managementOnly"];

/** With the report's id in this index, a count by category need not read the actions' rows. */
export async function up(db) {
  await db.schema.dropIndex(["actions", ...DONE].join("_").slice(0, 63)).execute();
  await createIndex(db, "actions", [...DONE, "reportId"], { whereSet: "doneOn" });
}
