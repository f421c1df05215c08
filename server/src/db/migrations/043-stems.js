import { createTable } from "../columns.js";

export const rebuild = "stems";

export async function up(db) {
  const columns = { orgId: "key", block: "integer", stems: "text", bytes: "bytes" };
  await createTable(db, "reportStems", columns, ["orgId", "block"]);
}
