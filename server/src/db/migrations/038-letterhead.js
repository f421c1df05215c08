import { createTable } from "../columns.js";

export async function up(db) {
  await createTable(db, "logos", { orgId: "id", picture: "bytes" });
  await createTable(
    db,
    "documentMarks",
    { orgId: "key", document: "key", code: "text", version: "text" },
    ["orgId", "document"],
  );
}
