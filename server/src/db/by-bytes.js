import { sql } from "kysely";

const PAGE_BYTES = 2 * 1024 * 1024;

/** A text or JSON column's size, for a query to select as `bytes`. */
export const bytesOf = (column) => sql`octet_length(cast(${sql.ref(column)} as text))`.as("bytes");

/**
 * Splits rows that know their `bytes` into runs that are small enough to read whole, since a
 * thousand reports can be half a megabyte or a gigabyte. A run has at least one row.
 */
export function* runsByBytes(rows) {
  let [run, bytes] = [[], 0];
  for (const row of rows) {
    if (run.length > 0 && bytes + row.bytes > PAGE_BYTES) {
      yield run;
      [run, bytes] = [[], 0];
    }
    run.push(row);
    bytes += row.bytes;
  }
  if (run.length > 0) yield run;
}
