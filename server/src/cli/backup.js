import { existsSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, resolve } from "node:path";
import { sql } from "kysely";
import { putInPlace, withScratchFile } from "../db/files.js";
import { migrate } from "../integrity/migrate.js";
import { describe, explained, Failure } from "./failure.js";
import { copyFromPostgres, copyToPostgres } from "./postgres-copy.js";
import { keepOwner, requireUnused, snapshot } from "./sqlite-files.js";
import {
  chosenDatabase,
  databaseFile,
  postgresUrl,
  withDatabase,
  writableDatabase,
} from "./storage.js";

/* A backup is one SQLite file whichever database it came from, so it restores into either. */

async function migrationsOf(db) {
  const rows = await db.selectFrom("kysely_migration").select("name").orderBy("name").execute();
  return rows.map(({ name }) => name).join();
}

async function snapshotPostgres(database, target) {
  const file = `${target}.rows`;
  const expected = await withDatabase({ file }, (db) => migrate(db).then(() => migrationsOf(db)));
  await withDatabase(database, async (db) => {
    if ((await migrationsOf(db)) !== expected) {
      throw new Failure(`${describe(database)} is from another version. Back it up with that one.`);
    }
    await copyFromPostgres(db, file);
  });
  snapshot(file, target);
}

export async function backup(name, options) {
  const target = resolve(name);
  const database = chosenDatabase(options);
  if (target === database.file) throw new Failure("A backup cannot replace the database itself.");
  if (existsSync(target) && !options.force) {
    throw new Failure(`${target} exists. Choose another name, or add --force to replace it.`);
  }
  const writing = withScratchFile(dirname(target), async (file) => {
    if (database.url) await snapshotPostgres(database, file);
    else snapshot(database.file, file);
    putInPlace(file, target);
  });
  await explained(database, writing, `Cannot back up ${describe(database)} to ${target}`);
  console.log(`Backed up ${describe(database)} to ${target}`);
}

const occupied = (database) =>
  new Failure(`${describe(database)} already holds data. Add --force to replace all of it.`);

/** Gives `work` a checked copy of `source` with this version's migrations. */
function withUpgradedCopy(source, folder, work) {
  return withScratchFile(folder, async (file) => {
    const upgrade = async () => {
      snapshot(source, file);
      await withDatabase({ file }, migrate);
    };
    await explained({ file: source }, upgrade());
    await work(file);
  });
}

async function restoreSqlite(source, database, { force }) {
  if (existsSync(database.file) && !force) throw occupied(database);
  requireUnused(database.file);
  await withUpgradedCopy(source, dirname(database.file), (file) => {
    keepOwner(file, database.file);
    putInPlace(file, database.file);
  });
}

const restorePostgres = (source, database, { force }) =>
  withDatabase(database, async (db) => {
    const others = await sql`select 1 from pg_stat_activity where datname = current_database()
      and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(db);
    if (others.rows.length > 0) {
      throw new Failure(`Something is connected to ${describe(database)}. Stop it first.`);
    }
    await migrate(db);
    if (!force && (await db.selectFrom("orgs").select("id").executeTakeFirst())) {
      throw occupied(database);
    }
    await withUpgradedCopy(source, tmpdir(), (file) => copyToPostgres(file, db));
  });

export async function restore(name, options) {
  const database = writableDatabase(options);
  const restoreInto = database.url ? restorePostgres : restoreSqlite;
  await explained(database, restoreInto(resolve(name), database, options));
  console.log(`Restored ${resolve(name)} to ${describe(database)}`);
}

export async function moveToPostgres(options) {
  const database = { url: postgresUrl() };
  if (!database.url) throw new Failure("Set DATABASE_URL to the PostgreSQL database to move to.");
  const source = databaseFile(options.data);
  // Whatever a running server stored after the copy would be left behind.
  requireUnused(source);
  await explained(database, restorePostgres(source, database, options));
  console.log(`Copied ${source} to ${describe(database)}`);
  console.log("From now on, serve with DATABASE_URL and no data folder. The SQLite file is kept.");
}
