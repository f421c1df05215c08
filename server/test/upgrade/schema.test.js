import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { sql } from "kysely";
import pg from "pg";
import { dialectOf } from "../../src/db/dialect.js";
import { temporaryFolder } from "../support/process.js";
import { emptyDatabase, startServer } from "../support/server.js";
import { FIXTURES } from "./record.js";

const DEFINITIONS = {
  sqlite: sql`select type || ' ' || name || ' ' || coalesce(sql, '') as line from sqlite_schema
    where name not like 'sqlite_stat%'`,
  postgres: sql`
    select concat_ws(' ', table_name, column_name, data_type, collation_name, is_nullable,
      column_default) as line from information_schema.columns where table_schema = 'public'
    union all select indexdef from pg_indexes where schemaname = 'public'
    union all select concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
      from pg_constraint where connamespace = 'public'::regnamespace
    union all select concat_ws(' ', relname, relkind, reloptions)
      from pg_class where relnamespace = 'public'::regnamespace
    union all select pg_get_triggerdef(oid) from pg_trigger where not tgisinternal`,
};

/** Every table, column, index and trigger that a database has once a server has opened it. */
async function schemaAfterOpening(database) {
  const server = await startServer(null, database && { database });
  const { db } = server.ctx;
  const { rows } = await DEFINITIONS[dialectOf(db).name].execute(db).finally(server.close);
  return rows.map(({ line }) => line.replace(/\s+/g, " ")).sort();
}

/** A database as a release left it, on whichever kind of database the tests are using. */
async function storedBy(t, version) {
  const read = (name) => gunzipSync(readFileSync(new URL(`${version}/${name}`, FIXTURES)));
  const { database, drop } = await emptyDatabase();
  t.after(drop);
  if (database.url) {
    const client = new pg.Client(database.url);
    await client.connect();
    await client.query(String(read("postgres-schema.sql.gz"))).finally(() => client.end());
    return database;
  }
  const file = join(temporaryFolder(), "osr.sqlite");
  writeFileSync(file, read("database.sqlite.gz"));
  return { file };
}

for (const version of readdirSync(FIXTURES)) {
  test(`a database upgraded from version ${version} has the schema of a new one`, async (t) => {
    const fresh = await schemaAfterOpening();
    assert.ok(fresh.some((line) => line.includes("reportWords")));
    assert.deepEqual(await schemaAfterOpening(await storedBy(t, version)), fresh);
  });
}
