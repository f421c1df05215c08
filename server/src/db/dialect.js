import { PostgresAdapter, sql } from "kysely";
import { postgresRows, sqliteRows } from "./dialect-rows.js";
import { postgresWords, sqliteWords } from "./dialect-words.js";

/* This file holds all the SQL that differs between SQLite and PostgreSQL. */

const sqlite = {
  name: "sqlite",
  types: { key: "text", json: sql`json_text`, bytes: "blob", serial: "integer" },
  rowSources: sqliteRows,
  /** How to select a column that holds megabytes in all, and to make a Buffer of each value. */
  bulkBytes: { select: (column) => column, decode: (bytes) => bytes },
  lockRows: (query) => query,
  /** Whether the database knows how many rows a condition holds, and so which index suits it. */
  hasStatistics: false,
  // SQLite merges the ordered parts of a union row by row only if they have no limit of their own.
  limitOfPart: () => sql``,
  /** What is wrong with the database's own pages and indexes. */
  async damage(db) {
    const { rows } = await sql`pragma integrity_check(10)`.execute(db);
    return rows.map((row) => row.integrity_check).filter((line) => line !== "ok");
  },
  ...sqliteWords,
};

const postgres = {
  name: "postgres",
  types: { key: sql`text collate "C"`, json: "json", bytes: "bytea", serial: "bigserial" },
  rowSources: postgresRows,
  // Bytes would come in hexadecimal, which takes nearly twice as long to receive and decode.
  bulkBytes: {
    select: (column) => sql`encode(${sql.ref(column)}, 'base64')`.as(column),
    decode: (text) => Buffer.from(text, "base64"),
  },
  lockRows: (query) => query.forNoKeyUpdate(),
  hasStatistics: true,
  // Without a limit, PostgreSQL would plan each part of a union as if all of it were read.
  limitOfPart: (size) => sql`limit ${sql.lit(size)}`,
  // Whoever runs PostgreSQL checks its pages, with pg_amcheck.
  damage: async () => [],
  ...postgresWords,
};

export const dialectOf = (db) =>
  db.getExecutor().adapter instanceof PostgresAdapter ? postgres : sqlite;
