import { createIndex, createTable } from "../columns.js";

export async function up(db) {
  await db.schema
    .alterTable("templateVersions")
    .addColumn("sensitive", "boolean", (column) => column.notNull().defaultTo(false))
    .execute();
  await db.schema.alterTable("reports").addColumn("sensitive", "boolean").execute();

  await createTable(
    db,
    "privacyNotices",
    { orgId: "key", version: "integer", publishedAt: "time", text: "text" },
    ["orgId", "version"],
  );
  // One for each sensitive report. It outlives the answers.
  await createTable(db, "consents", {
    reportId: "id",
    noticeVersion: "integer?",
    givenAt: "time?",
    erasedAt: "time?",
    lockedToAuthor: "boolean",
  });
  await createTable(db, "sensitiveAnswers", { reportId: "id", sealedAnswers: "json" });
  await createTable(db, "readings", { id: "id", reportId: "key", readerId: "key", at: "time" });
  await createIndex(db, "readings", ["reportId", "at"]);

  // For the download of what is held about a person.
  await createIndex(db, "comments", ["authorId"]);
}
