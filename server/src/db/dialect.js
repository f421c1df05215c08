import { PostgresAdapter, sql } from "kysely";
import { postgresWords, sqliteWords } from "./dialect-words.js";

/* Everything that SQLite and PostgreSQL spell differently. */

const sqlite = {
  name: "sqlite",
  types: { key: "text", json: sql`json_text`, bytes: "blob", serial: "integer" },
  placeholder: () => "?",
  // Each number of rows is a statement of its own, kept in memory. Powers of two make few of them.
  rowsAtOnce: (rows) => 2 ** Math.floor(Math.log2(rows)),
  lockRows: (query) => query,
  ...sqliteWords,
};

const postgres = {
  name: "postgres",
  types: { key: sql`text collate "C"`, json: "json", bytes: "bytea", serial: "bigserial" },
  placeholder: (position) => `$${position}`,
  rowsAtOnce: (rows) => rows,
  lockRows: (query) => query.forNoKeyUpdate(),
  ...postgresWords,
};

export const dialectOf = (db) =>
  db.getExecutor().adapter instanceof PostgresAdapter ? postgres : sqlite;
