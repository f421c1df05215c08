import Database from "better-sqlite3";
import { sql } from "kysely";
import { insertRows } from "../db/insert.js";

/*
 * Copies every table between PostgreSQL and a SQLite file with the same migrations. Values travel
 * undecoded: JSON as its text, and booleans as 0 and 1, which both databases take.
 */

/** The product's tables as PostgreSQL describes them. Each database builds its own word index. */
async function sharedTables(postgres, sqlite) {
  const names = sqlite.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
  const { rows } = await sql`select current_schema() as schema`.execute(postgres);
  const tables = await postgres.introspection.getTables();
  return tables.filter(({ name, schema }) => schema === rows[0].schema && names.includes(name));
}

// A row with a photo can hold a megabyte.
const rowsAtATime = ({ columns }) => (columns.some((c) => c.dataType === "bytea") ? 20 : 1000);

async function readTable(postgres, table, take) {
  const columns = table.columns.map(({ name, dataType }) => {
    const cast = { json: "::text", bool: "::int" }[dataType] ?? "";
    return sql`${sql.id(name)}${sql.raw(cast)} as ${sql.id(name)}`;
  });
  const select = sql`select ${sql.join(columns)} from ${sql.id(table.name)}`;
  await sql`declare copied no scroll cursor for ${select}`.execute(postgres);
  const fetch = sql`fetch ${sql.lit(rowsAtATime(table))} from copied`;
  for (let rows; (rows = (await fetch.execute(postgres)).rows).length > 0;) rows.forEach(take);
  await sql`close copied`.execute(postgres);
}

async function withFile(file, work) {
  const sqlite = new Database(file);
  try {
    return await work(sqlite);
  } finally {
    sqlite.close();
  }
}

/** Replaces the rows of `file` with those that PostgreSQL holds at one moment. */
export const copyFromPostgres = (db, file) =>
  withFile(file, async (sqlite) => {
    sqlite.exec("pragma journal_mode = memory; begin");
    await db
      .transaction()
      .setIsolationLevel("repeatable read")
      .execute(async (postgres) => {
        for (const table of await sharedTables(postgres, sqlite)) {
          const names = table.columns.map(({ name }) => name);
          sqlite.exec(`delete from "${table.name}"`);
          const insert = sqlite.prepare(
            `insert into "${table.name}" (${names.map((name) => `"${name}"`)})
              values (${names.map((name) => `@${name}`)})`,
          );
          await readTable(postgres, table, (row) => insert.run(row));
        }
      });
    sqlite.exec("commit");
  });

async function writeTable(postgres, table, rows) {
  const name = sql.id(table.name);
  await sql`truncate ${name}`.execute(postgres);
  const batch = [];
  const size = rowsAtATime(table);
  for (const row of rows) {
    if (batch.push(row) === size) await insertRows(postgres, table.name, batch.splice(0));
  }
  await insertRows(postgres, table.name, batch);
  for (const column of table.columns.filter(({ isAutoIncrementing }) => isAutoIncrementing)) {
    const sequence = sql`pg_get_serial_sequence(${`"${table.name}"`}, ${column.name})`;
    await sql`select setval(${sequence}, max(${sql.id(column.name)})) from ${name}`.execute(
      postgres,
    );
  }
  await sql`analyze ${name}`.execute(postgres);
}

/** Replaces the rows of PostgreSQL with those of `file`, wholly or not at all. */
export const copyToPostgres = (file, db) =>
  withFile(file, (sqlite) =>
    db.transaction().execute(async (postgres) => {
      for (const table of await sharedTables(postgres, sqlite)) {
        await writeTable(
          postgres,
          table,
          sqlite.prepare(`select * from "${table.name}"`).iterate(),
        );
      }
    }),
  );
