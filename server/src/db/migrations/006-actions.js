import { sql } from "kysely";
import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  await createTable(db, "actions", {
    id: "id",
    orgId: "key",
    reportId: "key",
    areaId: "key?",
    round: "integer",
    clientId: "key?",
    courseId: "key?",
    ownerId: "key",
    status: "key",
    controlLevel: "key?",
    onTheSpot: "boolean",
    dueDate: "key",
    firstDueDate: "key",
    alertOn: "key?",
    escalated: "boolean",
    createdAt: "time",
    doneAt: "time?",
    doneOn: "key?",
    title: "text",
    description: "text?",
    doneNote: "text?",
    cancelReason: "text?",
  });
  await createIndex(db, "actions", ["reportId"]);
  await createIndex(db, "actions", ["ownerId", "status", "dueDate", "id"]);
  await createIndex(db, "actions", ["orgId", "status", "dueDate", "id", "areaId", "ownerId"]);
  await createIndex(db, "actions", ["areaId", "status", "dueDate", "id", "ownerId"]);
  await createIndex(db, "actions", ["orgId", "alertOn"], { whereSet: "alertOn" });
  await createIndex(db, "actions", ["courseId"], { whereSet: "courseId" });

  await db.schema
    .createIndex("users_former")
    .on("users")
    .columns(["orgId", "id"])
    .where(sql`not active`)
    .execute();

  await createTable(db, "courses", {
    id: "id",
    orgId: "key",
    clientId: "key?",
    plannerId: "key",
    ownerId: "key",
    title: "text",
    date: "key",
    status: "key",
    attendeeIds: "json",
    note: "text?",
    createdAt: "time",
  });
  await createIndex(db, "courses", ["orgId", "status", "date", "id"]);
  await createIndex(db, "courses", ["plannerId", "clientId"], { unique: true });

  // Holds only training needs that no action answers yet; training/needs.js repeats the condition.
  await db.schema
    .createIndex("reports_trainingNeeds")
    .on("reports")
    .columns(["orgId", "topic", "submittedAt", "areaId"])
    .where(
      sql`category = 'training_need' and (status in ('submitted', 'in_review') or "needsAction")`,
    )
    .execute();
}
