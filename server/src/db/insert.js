import { CompiledQuery } from "kysely";
import { dialectOf } from "./dialect.js";

// Both databases limit a statement to some tens of thousands of values.
const MOST_VALUES = 4000;

/**
 * Inserts many rows that all have the first one's columns, followed by `suffix` (an `on conflict`
 * or `returning` clause). It writes the SQL itself: Kysely's builder takes longer over a large
 * insert than the database does.
 */
export async function insertRows(db, table, rows, suffix = "") {
  if (rows.length === 0) return [];
  const columns = Object.keys(rows[0]);
  const head = `insert into "${table}" (${columns.map((column) => `"${column}"`)}) values`;
  const { placeholder } = dialectOf(db);
  const size = Math.floor(MOST_VALUES / columns.length);
  const returned = [];
  for (let start = 0; start < rows.length; start += size) {
    const values = [];
    const tuples = rows
      .slice(start, start + size)
      .map((row) => `(${columns.map((column) => placeholder(values.push(row[column] ?? null)))})`);
    const result = await db.executeQuery(CompiledQuery.raw(`${head} ${tuples} ${suffix}`, values));
    returned.push(...result.rows);
  }
  return returned;
}

/** Adds the other columns of `rows` to the totals that `key`, the table's primary key, names. */
export function addToTotals(db, table, key, rows) {
  const totals = new Map();
  const amounts = Object.keys(rows[0] ?? {}).filter((column) => !key.includes(column));
  for (const row of rows) {
    const name = key.map((column) => row[column]).join("\n");
    const total = totals.get(name);
    if (total) for (const column of amounts) total[column] += row[column];
    else totals.set(name, { ...row });
  }
  const changed = [...totals.values()].filter((row) => amounts.some((column) => row[column]));
  const sums = amounts.map(
    (column) => `"${column}" = "${table}"."${column}" + excluded."${column}"`,
  );
  const conflict = `on conflict (${key.map((column) => `"${column}"`)}) do update set ${sums}`;
  return insertRows(db, table, changed, conflict);
}
