import { sql } from "kysely";

const PAGE_BYTES = 2 * 1024 * 1024;

/** The size of a row's text or JSON columns, for a query to select as `bytes`. */
export function bytesOf(...columns) {
  const sizeOf = (column) => sql`coalesce(octet_length(cast(${sql.ref(column)} as text)), 0)`;
  return sql`(${sql.join(columns.map(sizeOf), sql` + `)})`;
}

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

/** How many of these rows fit in the first run, or 1 if there are no rows. */
export const pageSizeOf = (rows) => runsByBytes(rows).next().value?.length ?? 1;
