import { createTable } from "../columns.js";

export async function up(db) {
  const columns = { orgId: "key", id: "key", rows: "integer", done: "integer" };
  await createTable(db, "imports", columns, ["orgId", "id"]);
}
