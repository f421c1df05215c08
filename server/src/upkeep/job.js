import { tmpdir } from "node:os";
import { dirname } from "node:path";
import { clearAbandonedScratch } from "../scratch.js";
import { DAY, MINUTE, toIso } from "../time.js";
import { freeBytesIn, keepBackups, listBackups, SPARE_BYTES } from "./backups.js";
import { emptyLog, overwriteErased } from "./erasure.js";

/** Starts looking after the data. Gives a function that says how the disk and the backups stand. */
export function startUpkeep(ctx) {
  const { file } = ctx.config.database;
  const backsUp = Boolean(file && ctx.config.backupFolder);
  let backupTrouble = null;
  let overwrittenAt = -Infinity;

  ctx.jobs.add("upkeep", 10 * MINUTE, async () => {
    const folders = [tmpdir(), file && dirname(file), ctx.config.backupFolder].filter(Boolean);
    for (const folder of folders) await clearAbandonedScratch(folder);
    if (backsUp) backupTrouble = await keepBackups(ctx);
    if (!file) return;
    if (Math.abs(ctx.now() - overwrittenAt) >= DAY) {
      await overwriteErased(ctx.db);
      overwrittenAt = ctx.now();
    }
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
