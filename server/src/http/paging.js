import { problem } from "@osr/domain/fields";
import { invalid } from "../refusal.js";

/** The sort values inside a cursor, checked by a zod tuple; undefined on the first page. */
export function readCursor(cursor, tuple) {
  if (!cursor) return undefined;
  try {
    return tuple.parse(JSON.parse(Buffer.from(cursor, "base64url")));
  } catch {
    throw invalid({ cursor: problem("invalid") });
  }
}

/**
 * Makes a page from up to `limit + 1` fetched rows. `sortValues(row)` returns the values by which
 * the list is sorted, and those of the page's last row become the cursor for the next page.
 */
export function toPage(rows, limit, sortValues) {
  const items = rows.slice(0, limit);
  const last = rows.length > limit && JSON.stringify(sortValues(items.at(-1)));
  return { items, nextCursor: last ? Buffer.from(last).toString("base64url") : null };
}
