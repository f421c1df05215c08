import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  await createTable(db, "outbox", {
    id: "id",
    userId: "key?",
    // Only for a sign-in code to someone who is not a user yet.
    email: "key?",
    language: "key?",
    key: "key",
    values: "json",
    urgent: "boolean",
    tries: "integer",
    sendAt: "time",
    expiresAt: "time",
  });
  await createIndex(db, "outbox", ["urgent", "sendAt"]);
}
