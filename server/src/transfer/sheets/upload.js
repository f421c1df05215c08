import { open } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import Database from "better-sqlite3";
import { withScratchFolder } from "../../scratch.js";
import { overLimit, unreadable } from "./refusals.js";

function checkSize(bytes) {
  const { megabytes } = IMPORT_LIMITS;
  if (bytes > megabytes * MEGABYTE) throw overLimit("file_too_large", megabytes);
}

async function save(body, path) {
  const file = await open(path, "w");
  let size = 0;
  try {
    // Destroying the request would close its socket before a refusal could be sent.
    for await (const chunk of body?.iterator({ destroyOnReturn: false }) ?? []) {
      checkSize((size += chunk.length));
      await file.appendFile(chunk);
    }
  } catch (error) {
    throw error.code === "ECONNRESET" ? unreadable("upload_broken") : error;
  } finally {
    await file.close();
  }
}

/** A throwaway database, for what would otherwise grow in memory with the file. */
function openScratch(path) {
  const scratch = new Database(path);
  scratch.exec(`pragma journal_mode = memory; pragma synchronous = off;
    pragma locking_mode = exclusive; pragma cache_size = -4000; begin`);
  return scratch;
}

/** Gives `work` the request's body as `{ path, scratch }`, and leaves nothing on the disk. */
export async function withUpload(request, work) {
  checkSize(Number(request.headers["content-length"]));
  return withScratchFolder(tmpdir(), async (folder) => {
    const path = join(folder, "upload");
    await save(request.body, path);
    const scratch = openScratch(join(folder, "scratch"));
    try {
      return await work({ path, scratch });
    } finally {
      scratch.close();
    }
  });
}
