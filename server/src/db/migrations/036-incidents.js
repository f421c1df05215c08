import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  // True or null, so that the index holds only the few reports of an injury.
  await db.schema.alterTable("reports").addColumn("hurt", "boolean").execute();
  await createIndex(db, "reports", ["orgId", "hurt", "submittedAt"], { whereSet: "hurt" });

  await createTable(db, "incidents", {
    reportId: "id",
    orgId: "key",
    type: "key",
    occurredOn: "key",
    lostDays: "integer",
    chargedDays: "integer",
    serious: "boolean",
    fatal: "boolean",
    notifyBy: "key?",
    notifiedOn: "key?",
    investigateBy: "key?",
    investigatedOn: "key?",
    filingNumber: "text?",
    injured: "json?",
    investigation: "json?",
  });
  await createIndex(db, "incidents", ["orgId", "type", "occurredOn"]);

  // One for each clock that is running.
  await createTable(
    db,
    "incidentAlerts",
    {
      reportId: "key",
      clock: "key",
      orgId: "key",
      dueDate: "key",
      alertOn: "key?",
      escalated: "boolean",
    },
    ["reportId", "clock"],
  );
  await createIndex(db, "incidentAlerts", ["orgId", "alertOn"]);

  await createTable(db, "incidentSettings", { orgId: "id", deadlines: "json?", targets: "json?" });
  await createTable(
    db,
    "headcounts",
    { orgId: "key", month: "key", siteKey: "key", workers: "integer" },
    ["orgId", "month", "siteKey"],
  );
}
