import { addBytesUsed } from "../db/allowances.js";
import { Refusal } from "../refusal.js";

// A report is read whole, so it cannot grow without end. This is thousands of long comments.
const MOST_BYTES_EACH = 4 * 1024 * 1024;

/** Counts a row that someone adds to a report, and refuses it once they have added too much. */
export async function countGrowth(tx, reportId, userId, row) {
  const allowance = { key: `${reportId} ${userId}`, period: "ever" };
  const used = await addBytesUsed(tx.db, allowance, Buffer.byteLength(JSON.stringify(row)));
  if (used > MOST_BYTES_EACH) throw new Refusal(413, "core:report_full");
}
