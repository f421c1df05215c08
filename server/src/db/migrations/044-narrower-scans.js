import { createIndex } from "../columns.js";
import { dialectOf } from "../dialect.js";

export async function up(db) {
  await createIndex(db, "heldCounts", ["orgId", "handlerId"]);
  // PostgreSQL looks for common words by scanning reports in Inbox order, and with this index it
  // scans only those of the area that was asked for. SQLite's word index holds the area itself.
  if (dialectOf(db).name === "postgres") {
    await createIndex(db, "reports", ["areaId", "inboxKey", "seq"]);
  }
}
