import { mkdir, readdir, rm, stat, statfs } from "node:fs/promises";
import { join } from "node:path";
import { sql } from "kysely";
import { DateTime } from "luxon";
import { connect } from "../db/connect.js";
import { dialectOf } from "../db/dialect.js";
import { putInPlace, withScratchFile } from "../db/files.js";
import { DAY } from "../time.js";

const KEPT = 3;
// A backup holds the names of people who have since deleted their accounts, which must go in 30 days.
const OLDEST = 28 * DAY;
/** What a backup must leave free, so that it never takes the room that reports need. */
export const SPARE_BYTES = 256 * 1024 * 1024;

const NAME_FORMAT = "'osr-daily-'yyyy-MM-dd'T'HHmm'Z.sqlite'";
const UTC = { zone: "utc" };

export async function freeBytesIn(folder) {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

/** The daily backups, newest first. One dated ahead, by a clock that was wrong, counts as that old. */
export async function listBackups({ config, now }) {
  const names = await readdir(config.backupFolder).catch(() => []);
  return names
    .map((name) => ({ name, madeAt: DateTime.fromFormat(name, NAME_FORMAT, UTC).toMillis() }))
    .filter(({ madeAt }) => !Number.isNaN(madeAt))
    .map((backup) => ({ ...backup, age: Math.abs(now() - backup.madeAt) }))
    .sort((a, b) => a.age - b.age);
}

/**
 * Copies the database to `file`, and returns what is wrong with the copy, if anything.
 * @public A worker thread calls it by name.
 */
export async function copyAndVerify(db, file) {
  await sql`vacuum into ${file}`.execute(db);
  const copy = await connect({ file, readonly: true });
  return dialectOf(copy)
    .damage(copy)
    .finally(() => copy.destroy());
}

/** Makes a backup, and gives null or the reason that there is none. */
async function backUp(ctx) {
  const { backupFolder, database } = ctx.config;
  await mkdir(backupFolder, { recursive: true });
  if ((await freeBytesIn(backupFolder)) < (await stat(database.file)).size + SPARE_BYTES) {
    ctx.log.warn(`The daily backup was skipped: there is too little room in ${backupFolder}`);
    return "no_room";
  }
  await withScratchFile(backupFolder, async (file) => {
    const damage = await ctx.offload(import.meta.url, "copyAndVerify", file);
    if (damage.length > 0) throw new Error(`The copy is damaged: ${damage[0]}`);
    const name = DateTime.fromMillis(ctx.now(), UTC).toFormat(NAME_FORMAT);
    putInPlace(file, join(backupFolder, name));
  });
  return null;
}

/** Backs up if a day has passed, and removes old backups. Gives null, "no_room" or "failed". */
export async function keepBackups(ctx) {
  const [newest] = await listBackups(ctx);
  let trouble = null;
  if (!newest || newest.age >= DAY) {
    trouble = await backUp(ctx).catch((error) => {
      ctx.log.error(`The daily backup failed: ${error.message}`);
      ctx.health.noteFailure(error);
      return "failed";
    });
  }
  for (const [place, { name, age }] of (await listBackups(ctx)).entries()) {
    if (place >= KEPT || age > OLDEST) await rm(join(ctx.config.backupFolder, name));
  }
  return trouble;
}
