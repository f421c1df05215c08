import { dirname, join } from "node:path";
import Database from "better-sqlite3";
import { Failure } from "./failure.js";

/**
 * Keeps a second server out of a database's folder until the function that this gives is called.
 * The lock is SQLite's, so the system releases it however the process ends.
 */
export function lockFolder(file) {
  const folder = dirname(file);
  const lock = new Database(join(folder, "serve.lock"), { timeout: 0 });
  try {
    lock.exec("pragma journal_mode = memory; begin exclusive");
  } catch (error) {
    if (error.code !== "SQLITE_BUSY") throw error;
    throw new Failure(`Another osr serve is using ${folder}. Stop it first.`);
  }
  return () => lock.close();
}
