import { promisify } from "node:util";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import yauzl from "yauzl";
import { Refusal } from "../../refusal.js";
import { damaged, overLimit } from "./refusals.js";
import { elementsOf } from "./xml.js";

const MOST_PARTS = 2000;

// Trouble with our own disk is not the file's fault.
const blameFile = (error) => (error instanceof Refusal || error.syscall ? error : damaged());

async function listParts(zip) {
  if (zip.entryCount > MOST_PARTS) throw damaged();
  const parts = new Map();
  await new Promise((resolve, reject) => {
    zip.on("entry", (entry) => parts.set(entry.fileName.toLowerCase(), entry));
    zip.on("end", resolve).on("error", reject);
  });
  // yauzl stops a part that unpacks to more than it declares, so this sum can be trusted.
  const size = [...parts.values()].reduce((sum, part) => sum + part.uncompressedSize, 0);
  const { unpackedMegabytes } = IMPORT_LIMITS;
  if (size > unpackedMegabytes * MEGABYTE) throw overLimit("unpacks_too_large", unpackedMegabytes);
  return parts;
}

/**
 * Gives `work` a zip file as `{ has, read }`. `read(part, ...)` is `elementsOf` that part. The names
 * of parts match in any case.
 */
export async function withArchive(path, work) {
  const fail = (error) => Promise.reject(blameFile(error));
  const zip = await promisify(yauzl.open)(path, { autoClose: false }).catch(fail);
  try {
    const parts = await listParts(zip).catch(fail);
    const openPart = promisify(zip.openReadStream).bind(zip);
    const find = (part) => parts.get(part?.toLowerCase());
    return await work({
      has: (part) => Boolean(find(part)),
      async *read(part, wanted, syntax) {
        try {
          if (find(part)) yield* elementsOf(await openPart(find(part)), wanted, syntax);
        } catch (error) {
          throw blameFile(error);
        }
      },
    });
  } finally {
    zip.close();
  }
}
