import { chownSync, existsSync, statSync } from "node:fs";
import { dirname } from "node:path";
import Database from "better-sqlite3";
import { Failure } from "./failure.js";

/** Writes the database in `source` as it is at one moment, even while a server writes to it. */
export function snapshot(source, target) {
  if (!existsSync(source)) throw new Failure(`${source} does not exist.`);
  const database = new Database(source, { readonly: true });
  try {
    const isOurs = database
      .prepare("select 1 from sqlite_schema where name = 'reportEvents'")
      .get();
    if (!isOurs) throw new Failure(`${source} is not an osr database or backup.`);
    database.prepare("vacuum into ?").run(target);
  } finally {
    database.close();
  }
}

/** What root puts in place of `target` must stay open to the service's own user. */
export function keepOwner(file, target) {
  if (process.getuid?.() !== 0) return;
  const { uid, gid } = statSync(existsSync(target) ? target : dirname(target));
  chownSync(file, uid, gid);
}

export function requireUnused(file) {
  if (!existsSync(file)) return;
  const database = new Database(file, { timeout: 0 });
  try {
    database.exec("pragma locking_mode = exclusive; begin exclusive; commit");
  } catch (error) {
    // Any other error means a damaged file, which is what a restore is for.
    if (error.code === "SQLITE_BUSY")
      throw new Failure(`A server is using ${file}. Stop it first.`);
  } finally {
    database.close();
  }
}
