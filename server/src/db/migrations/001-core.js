import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  await createTable(db, "orgs", {
    id: "id",
    name: "text",
    country: "key",
    timezone: "text",
    emergencyInstruction: "text?",
    emergencyPhone: "text?",
    createdAt: "time",
  });

  await createTable(db, "areas", {
    id: "id",
    orgId: "key",
    name: "text",
    nameKey: "key",
    active: "boolean",
  });
  await createIndex(db, "areas", ["orgId", "nameKey"], { unique: true });

  await createTable(db, "users", {
    id: "id",
    orgId: "key",
    authSubject: "key?",
    email: "key?",
    displayName: "text",
    role: "key",
    areaIds: "json",
    active: "boolean",
    pushEnabled: "boolean",
    language: "key?",
    createdAt: "time",
    joinedAt: "time?",
    deletedAt: "time?",
  });
  await createIndex(db, "users", ["email"], { unique: true });
  await createIndex(db, "users", ["authSubject"], { unique: true });
  await createIndex(db, "users", ["orgId", "role"]);

  await createTable(db, "templates", {
    id: "id",
    orgId: "key",
    version: "integer",
    active: "boolean",
    starter: "key?",
    createdAt: "time",
  });
  await createIndex(db, "templates", ["orgId"]);

  await createTable(
    db,
    "templateVersions",
    {
      templateId: "key",
      version: "integer",
      title: "text",
      description: "text?",
      category: "key",
      questions: "json",
      createdAt: "time",
    },
    ["templateId", "version"],
  );
}
