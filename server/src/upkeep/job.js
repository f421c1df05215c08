import { tmpdir } from "node:os";
import { dirname } from "node:path";
import { clearAbandonedScratch } from "../scratch.js";
import { DAY, MINUTE, toIso } from "../time.js";
import { freeBytesIn, keepBackups, listBackups, SPARE_BYTES } from "./backups.js";
import { emptyLog, overwriteErased } from "./erasure.js";

/**
 * Overwrites what was erased, unless that was done within a day. The time is kept in the database,
 * so a restart neither repeats the work nor puts it off. Work that was cut short is done again.
 */
async function overwriteDaily({ db, now }) {
  const at = now();
  const last = await db.selectFrom("overwrites").select("at").executeTakeFirst();
  if (Math.abs(at - last.at) < DAY) return;
  await overwriteErased(db);
  await db.updateTable("overwrites").set({ at }).execute();
}

/** Starts looking after the data. Gives a function that says how the disk and the backups stand. */
export function startUpkeep(ctx) {
  const { file } = ctx.config.database;
  const backsUp = Boolean(file && ctx.config.backupFolder);
  let backupTrouble = null;

  ctx.jobs.add("upkeep", 10 * MINUTE, async () => {
    const folders = [tmpdir(), file && dirname(file), ctx.config.backupFolder].filter(Boolean);
    for (const folder of folders) await clearAbandonedScratch(folder);
    if (backsUp) backupTrouble = await keepBackups(ctx);
    if (!file) return;
    await overwriteDaily(ctx);
    await emptyLog(ctx.db);
  });

  return async () => {
    const freeBytes = file && (await freeBytesIn(dirname(file)));
    const [newest] = backsUp ? await listBackups(ctx) : [];
    return {
      disk: file ? { freeBytes, low: freeBytes < SPARE_BYTES } : null,
      backup: backsUp ? { madeAt: toIso(newest?.madeAt ?? null), trouble: backupTrouble } : null,
    };
  };
}
