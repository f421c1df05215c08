/*
 * These functions turn many rows into query parameters. Each yields one or more `{ source, values
 * }`, where `source` is SQL that produces the rows. Both keep the number of different statements
 * small, because every statement stays prepared.
 */

// SQLite limits a statement to some tens of thousands of values.
const MOST_VALUES = 4000;

export function* sqliteRows(table, columns, rows) {
  const tuple = `(${columns.map(() => "?")})`;
  for (let start = 0, size; start < rows.length; start += size) {
    size = 2 ** Math.floor(Math.log2(Math.min(rows.length - start, MOST_VALUES / columns.length)));
    const values = [];
    for (const row of rows.slice(start, start + size)) {
      for (const column of columns) values.push(row[column] ?? null);
    }
    yield { source: `values ${Array(size).fill(tuple)}`, values };
  }
}

/**
 * Passes each column as one array. `coalesce` gives the array the type of its column in `table`.
 */
export function* postgresRows(table, columns, rows) {
  // Inside an array, a photo's bytes would be sent as text, so a single row is passed directly.
  if (rows.length === 1) {
    const values = columns.map((column) => rows[0][column]);
    return yield { source: `values (${columns.map((_, at) => `$${at + 1}`)})`, values };
  }
  const arrays = columns.map(
    (column, at) => `coalesce($${at + 1}, array[(null::"${table}")."${column}"])`,
  );
  const values = columns.map((column) => rows.map((row) => row[column]));
  yield { source: `select * from unnest(${arrays})`, values };
}
