import { accessSync, constants, existsSync, mkdirSync } from "node:fs";
import { join, resolve } from "node:path";
import { connect } from "../db/connect.js";
import { Failure } from "./failure.js";

export const DEFAULT_FOLDER = "data";

export const databaseFile = (folder = DEFAULT_FOLDER) => join(resolve(folder), "osr.sqlite");

export function checkedUrl(name, value, protocols) {
  if (!value) return undefined;
  if (URL.canParse(value) && protocols.includes(new URL(value).protocol.slice(0, -1))) return value;
  const starts = protocols.join(":// or ");
  const hint = value.includes("@") ? " Percent-encode special characters in its password." : "";
  throw new Failure(`${name} must be a URL that starts with ${starts}://.${hint}`);
}

export const postgresUrl = () =>
  checkedUrl("DATABASE_URL", process.env.DATABASE_URL, ["postgres", "postgresql"]);

/** The database that `--data` or DATABASE_URL names. */
export function chosenDatabase({ data }) {
  const url = postgresUrl();
  if (url && data) throw new Failure("Give a data folder or DATABASE_URL, not both.");
  return url ? { url } : { file: databaseFile(data) };
}

/** The chosen database, with its folder made if it has one. */
export function writableDatabase(options) {
  const database = chosenDatabase(options);
  if (database.url) return database;
  const folder = join(database.file, "..");
  try {
    mkdirSync(folder, { recursive: true });
    accessSync(folder, constants.W_OK);
  } catch (error) {
    throw new Failure(
      `Cannot write to the data folder ${folder} (${error.code}). Choose another with --data.`,
    );
  }
  return database;
}

/** SQLite would open a read-only file without a word, and fail at the first report. */
export function requireWritableFile(file) {
  try {
    if (existsSync(file)) accessSync(file, constants.W_OK);
  } catch (error) {
    throw new Failure(`Cannot write to ${file} (${error.code}). Check its owner and permissions.`);
  }
}

/** Opens a database for as long as `work(db)` takes. */
export async function withDatabase(database, work) {
  const db = await connect(database);
  return work(db).finally(() => db.destroy());
}

export function memoryDatabase({ data }) {
  if (data || process.env.DATABASE_URL) {
    throw new Failure(
      "The stand-in lets anyone in, so it refuses a data folder or DATABASE_URL. Leave them out.",
    );
  }
  return {};
}
