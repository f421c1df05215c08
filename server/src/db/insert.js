import { CompiledQuery } from "kysely";
import { dialectOf } from "./dialect.js";

/**
 * Inserts many rows that all have the first one's columns, followed by `suffix` (an `on conflict`
 * or `returning` clause). It writes the SQL itself: Kysely's builder takes longer over a large
 * insert than the database does.
 */
export async function insertRows(db, table, rows, suffix = "") {
  if (rows.length === 0) return [];
  const columns = Object.keys(rows[0]);
  const head = `insert into "${table}" (${columns.map((column) => `"${column}"`)})`;
  const returned = [];
  for (const { source, values } of dialectOf(db).rowSources(table, columns, rows)) {
    const result = await db.executeQuery(CompiledQuery.raw(`${head} ${source} ${suffix}`, values));
    returned.push(...result.rows);
  }
  return returned;
}

/**
 * Adds to a table that has only a primary key and these `amounts`. Each step is
 * `{ key, column, amount }`, where `key` holds the columns of the primary key.
 */
export async function addToTotals(db, table, amounts, steps) {
  if (steps.length === 0) return;
  const zeros = Object.fromEntries(amounts.map((column) => [column, 0]));
  const totals = new Map();
  for (const { key, column, amount } of steps) {
    const name = Object.values(key).join("\n");
    if (!totals.has(name)) totals.set(name, Object.assign({}, key, zeros));
    totals.get(name)[column] += amount;
  }
  const changed = [...totals.values()].filter((row) => amounts.some((column) => row[column]));
  const sums = amounts.map(
    (column) => `"${column}" = "${table}"."${column}" + excluded."${column}"`,
  );
  const key = Object.keys(steps[0].key).map((column) => `"${column}"`);
  await insertRows(db, table, changed, `on conflict (${key}) do update set ${sums}`);
}
