import { createIndex } from "../columns.js";

/* With the Inbox's key in this index, a list ranks a person's own reports without reading them. */
export async function up(db) {
  await db.schema.dropIndex("reports_authorId_submittedAt_seq_status").execute();
  await createIndex(db, "reports", ["authorId", "submittedAt", "seq", "status", "inboxKey"]);
}
