/** Opens `{ url }` on PostgreSQL, `{ file }` on SQLite, and `{}` in memory. */
export async function connect(database) {
  if (database.url) return (await import("./postgres.js")).openPostgres(database);
  return (await import("./sqlite.js")).openSqlite(database);
}
