import { mkdtempSync } from "node:fs";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";

/*
 * A backup, a restore or an import works in a folder that can hold a whole copy of the data. The
 * folder's name has its process's id, so that what a killed process left can be told from work
 * that is still under way.
 */
const SCRATCH_NAME = /^(?:\.osr|osr-import)-(?:(\d+)-)?\w{6}$/;
const ownFolders = new Set();

const remove = (folder) => rm(folder, { recursive: true, force: true });

function isRunning(processId) {
  try {
    return process.kill(processId, 0);
  } catch (error) {
    return error.code === "EPERM";
  }
}

/** Removes the scratch folders in `parent` whose process has ended. */
export async function clearAbandonedScratch(parent) {
  for (const name of await readdir(parent).catch(() => [])) {
    const match = SCRATCH_NAME.exec(name);
    if (!match) continue;
    const [folder, owner] = [join(parent, name), Number(match[1])];
    // In a container every start has the same process id.
    const inUse = owner === process.pid ? ownFolders.has(folder) : owner > 0 && isRunning(owner);
    // Another user's folder cannot be removed, and is not ours to remove.
    if (!inUse) await remove(folder).catch(() => {});
  }
}

/** Gives `work` a new folder inside `parent`, and removes it afterwards. */
export async function withScratchFolder(parent, work) {
  await clearAbandonedScratch(parent);
  const folder = mkdtempSync(join(parent, `.osr-${process.pid}-`));
  ownFolders.add(folder);
  try {
    return await work(folder);
  } finally {
    await remove(folder);
    ownFolders.delete(folder);
  }
}
