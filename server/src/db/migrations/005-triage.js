import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  await createTable(db, "comments", {
    seq: "seq",
    id: "key",
    reportId: "key",
    authorId: "key",
    asAuthor: "boolean",
    clientId: "key?",
    text: "text",
    at: "time",
  });
  await createIndex(db, "comments", ["reportId", "authorId", "clientId"], { unique: true });
}
