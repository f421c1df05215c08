import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  await createTable(
    db,
    "notifications",
    {
      userId: "key",
      id: "key",
      kind: "key",
      reportId: "key",
      actionId: "key?",
      status: "key?",
      at: "time",
      // True or null, so that the index below holds nothing that has been read.
      unread: "boolean?",
    },
    ["userId", "id"],
  );
  await createIndex(db, "notifications", ["userId", "reportId"], { whereSet: "unread" });

  await createTable(
    db,
    "awaitedResponses",
    { orgId: "key", level: "integer", since: "time", reportId: "key" },
    ["orgId", "level", "since", "reportId"],
  );

  await createTable(db, "responseTimes", { orgId: "key", hours: "json" }, ["orgId"]);
}
