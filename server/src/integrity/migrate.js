import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";
import { fillStems } from "../reports/stems.js";
import { rebuildDerived } from "./rebuild.js";

const FOLDER = new URL("../db/migrations/", import.meta.url);

/**
 * A migration that changes what is derived from reports says `export const rebuild = true`. The
 * rebuild is today's code and needs today's tables, so it runs once, after the last migration.
 * With `rebuild = "stems"`, a migration that leaves `reportStems` empty has only that table filled.
 */
async function getMigrations() {
  const files = (await readdir(FOLDER)).sort();
  const asked = new Set();
  const upOf = (file) => async (db) => {
    const { up, rebuild } = await import(new URL(file, FOLDER));
    await up?.(db);
    asked.add(rebuild);
    if (file !== files.at(-1)) return;
    if (asked.has(true)) await rebuildDerived(db);
    else if (asked.has("stems")) await fillStems(db);
  };
  return Object.fromEntries(files.map((file) => [file.replace(".js", ""), { up: upOf(file) }]));
}

/** Whether the database has exactly this version's migrations. It writes nothing. */
export async function isUpToDate(db) {
  const done = await db.selectFrom("kysely_migration").select("name").execute();
  const known = await getMigrations();
  return done.length === Object.keys(known).length && done.every(({ name }) => name in known);
}

/** Brings the database up to date, wholly or not at all. */
export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  const [, unknown] = /previously executed migration (\S+) is missing/.exec(error?.message) ?? [];
  if (unknown) {
    const message = `This database is from a newer version (it has the migration ${unknown}). Upgrade osr.`;
    throw Object.assign(new Error(message), { code: "NEWER_DATABASE" });
  }
  if (error) throw error;
}
