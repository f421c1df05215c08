import { closeSync, fsyncSync, openSync, renameSync, rmSync } from "node:fs";
import { dirname, join } from "node:path";
import { withScratchFolder } from "../scratch.js";

/** Gives `work` a file name in a folder inside `parent` that is removed afterwards. */
export const withScratchFile = (parent, work) =>
  withScratchFolder(parent, (folder) => work(join(folder, "osr.sqlite")));

function flush(path, mode) {
  const descriptor = openSync(path, mode);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Puts a finished database in place in one step, so that a crash leaves no half of one. */
export function putInPlace(file, target) {
  flush(file, "r+");
  // SQLite would apply an old database's log to the new one.
  for (const suffix of ["-wal", "-shm"]) rmSync(target + suffix, { force: true });
  renameSync(file, target);
  if (process.platform !== "win32") flush(dirname(target), "r");
}
