import { once } from "node:events";
import { stat } from "node:fs/promises";
import { Worker } from "node:worker_threads";
import { IMPORT_LIMITS, MEGABYTE } from "@osr/domain/transfer";
import { overLimit, unreadable } from "./refusals.js";

const HEAP_MEGABYTES = 128;
const PATIENCE = 60_000;

/**
 * Each visible sheet of an Excel 97-2003 workbook as a reading. The library takes the whole file at
 * once, so it runs in a thread whose memory and time are limited.
 */
export async function xlsReadings({ path }) {
  const tooLarge = overLimit("xls_too_large", IMPORT_LIMITS.xlsMegabytes);
  if ((await stat(path)).size > IMPORT_LIMITS.xlsMegabytes * MEGABYTE) throw tooLarge;
  const worker = new Worker(new URL("xls-worker.js", import.meta.url), {
    workerData: path,
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });
  const [sheets] = await once(worker, "message", { signal: AbortSignal.timeout(PATIENCE) })
    .catch((error) => {
      const overflowed = error.code === "ERR_WORKER_OUT_OF_MEMORY" || error.status === 413;
      throw overflowed ? tooLarge : unreadable("not_an_xls");
    })
    .finally(() => worker.terminate());
  if (sheets.length === 0) throw unreadable("not_an_xls");
  return sheets.map(({ name, rows }) => ({ sheet: name, rows: () => rows }));
}
