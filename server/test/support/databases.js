import { createHash, randomUUID } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "kysely";
import { withDatabase } from "../../src/cli/storage.js";
import { migrate } from "../../src/integrity/migrate.js";

const POSTGRES = process.env.TEST_DATABASE_URL;
const urlOf = (name) => Object.assign(new URL(POSTGRES), { pathname: name }).href;

/** The options of a test that needs PostgreSQL. */
export const onPostgres = { skip: !POSTGRES && "NOT RUN: it needs TEST_DATABASE_URL" };
/** The options of a test that does not depend on the kind of database, or that always uses SQLite. */
export const onSqlite = { skip: Boolean(POSTGRES) && "The run without TEST_DATABASE_URL has it" };

async function withAdministrator(work) {
  const { default: pg } = await import("pg");
  const client = new pg.Client(POSTGRES);
  await client.connect();
  return work(client).finally(() => client.end());
}

/** Runs one statement on the PostgreSQL that TEST_DATABASE_URL names. */
export const administer = (statement) => withAdministrator((client) => client.query(statement));

async function copyOf(template) {
  const name = `osr_test_${randomUUID().replaceAll("-", "")}`;
  await withAdministrator(async (client) => {
    // Copying the files is the faster way. Before version 15 it was the only one, and had no name.
    const { rows } = await client.query("show server_version_num");
    const strategy = rows[0].server_version_num >= 150_000 ? "strategy file_copy" : "";
    await client.query(`create database ${name} template ${template} ${strategy}`);
    await client.query(`alter database ${name} set synchronous_commit = off`);
  });
  const drop = () => administer(`drop database ${name} with (force)`);
  return { name, database: { url: urlOf(name) }, drop };
}

/** An empty database: in memory, or a new one on the PostgreSQL that TEST_DATABASE_URL names. */
export const emptyDatabase = async () =>
  POSTGRES ? copyOf("template1") : { database: {}, drop: async () => {} };

function hashOfMigrations() {
  const folder = join(import.meta.dirname, "../../src/db");
  const hash = createHash("sha256");
  for (const file of readdirSync(folder, { recursive: true }).sort()) {
    if (file.endsWith(".js")) hash.update(file).update(readFileSync(join(folder, file)));
  }
  return hash.digest("hex").slice(0, 16);
}

/** The name of a migrated database that all test processes copy. The first to ask makes it. */
const postgresTemplate = () =>
  withAdministrator(async (client) => {
    const name = `osr_template_${hashOfMigrations()}`;
    await client.query("select pg_advisory_lock(hashtext($1))", [name]);
    const found = await client.query("select from pg_database where datname = $1", [name]);
    if (found.rowCount > 0) return name;
    const made = await emptyDatabase();
    await withDatabase(made.database, migrate);
    await client.query(`alter database ${made.name} rename to ${name}`);
    return name;
  });

async function sqliteImage() {
  const folder = mkdtempSync(join(tmpdir(), "osr-test-"));
  const file = join(folder, "image");
  await withDatabase({}, (db) => migrate(db).then(() => sql`vacuum into ${file}`.execute(db)));
  const image = readFileSync(file);
  rmSync(folder, { recursive: true });
  return image;
}

let original;

/** Like `emptyDatabase`, but a copy of a migrated one, which takes far less time than migrating. */
export async function migratedDatabase() {
  if (POSTGRES) return copyOf(await (original ??= postgresTemplate()));
  return { database: { image: await (original ??= sqliteImage()) }, drop: async () => {} };
}
