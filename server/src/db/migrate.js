import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";

const FOLDER = new URL("migrations/", import.meta.url);

async function getMigrations() {
  const files = await readdir(FOLDER);
  const load = async (file) => [file.replace(".js", ""), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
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
