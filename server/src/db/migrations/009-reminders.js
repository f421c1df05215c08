import { createIndex, createTable } from "../columns.js";

const OCCURRENCE = { scheduleId: "key", userId: "key", dueAt: "time" };
const OCCURRENCE_KEY = ["scheduleId", "dueAt", "userId"];

export async function up(db) {
  await createTable(db, "schedules", {
    id: "id",
    orgId: "key",
    templateId: "key",
    areaIds: "json",
    rule: "key",
    weekday: "integer?",
    dayOfMonth: "integer?",
    hourLocal: "integer",
    timezone: "text",
    active: "boolean",
    startsAt: "time",
    // The occurrence to deliver next, and the last user it has reached.
    deliverAt: "time",
    deliveredTo: "key",
  });
  await createIndex(db, "schedules", ["orgId", "templateId"]);
  await createIndex(db, "schedules", ["active", "deliverAt"]);

  // Analytics reads only this table, which a confidential report never touches.
  await createTable(
    db,
    "reminderDues",
    { orgId: "key", ...OCCURRENCE, answeredOpenly: "boolean" },
    OCCURRENCE_KEY,
  );
  // A row that is not fulfilled keeps a coming reminder off Home until it is due.
  await createTable(
    db,
    "reminderAnswers",
    { ...OCCURRENCE, fulfilled: "boolean", fulfilledByReportId: "key?" },
    OCCURRENCE_KEY,
  );

  await createTable(db, "devices", { token: "id", userId: "key", registeredAt: "time" });
  await createIndex(db, "devices", ["userId"]);
  await createIndex(db, "users", ["orgId", "id"]);
}
