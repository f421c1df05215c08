import { createIndex, createTable } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  await createTable(db, "boardEntries", {
    id: "id",
    orgId: "key",
    reportId: "key",
    state: "key",
    wordedAs: "key",
    at: "time",
    beforePhotoId: "key?",
    afterPhotoId: "key?",
    // A hidden author's answer for each photo, by its id.
    photoAnswers: "json",
    title: "text",
    text: "text",
  });
  await createIndex(db, "boardEntries", ["reportId"], { unique: true });
  await createIndex(db, "boardEntries", ["orgId", "state", "at"]);

  await createTable(db, "boardVoices", { entryId: "key", userId: "key" }, ["entryId", "userId"]);
  await createIndex(db, "boardVoices", ["userId"]);

  await db.schema
    .alterTable("notifications")
    .addColumn("entryId", dialectOf(db).types.key)
    .execute();
}
