import { PostgresAdapter, sql } from "kysely";
import { postgresRows, sqliteRows } from "./dialect-rows.js";
import { postgresWords, sqliteWords } from "./dialect-words.js";

/* Everything that SQLite and PostgreSQL spell differently. */

const sqlite = {
  name: "sqlite",
  types: { key: "text", json: sql`json_text`, bytes: "blob", serial: "integer" },
  rowSources: sqliteRows,
  lockRows: (query) => query,
  ...sqliteWords,
};

const postgres = {
  name: "postgres",
  types: { key: sql`text collate "C"`, json: "json", bytes: "bytea", serial: "bigserial" },
  rowSources: postgresRows,
  lockRows: (query) => query.forNoKeyUpdate(),
  ...postgresWords,
};

export const dialectOf = (db) =>
  db.getExecutor().adapter instanceof PostgresAdapter ? postgres : sqlite;
