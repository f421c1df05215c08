import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  // The pictures come last, so that SQLite lists a report's photos without reading through them.
  await createTable(db, "photos", {
    id: "id",
    reportId: "key",
    actionId: "key?",
    clientId: "key",
    width: "integer",
    height: "integer",
    at: "time",
    thumbnail: "bytes",
    full: "bytes",
  });
  await createIndex(db, "photos", ["reportId", "clientId"], { unique: true });
}
