import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { Worker } from "node:worker_threads";

/*
 * Workbooks are written on a thread of their own, since the library is slow to load and to run.
 * The exports under way share it, a step at a time, and it ends with the last of them.
 */

// A row is garbage once it is written, and Node's default would keep 20 MB more of it.
const YOUNG_HEAP_MEGABYTES = 12;

let shared = null;

function startThread() {
  const worker = new Worker(new URL("xlsx-worker.js", import.meta.url), {
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MEGABYTES },
  });
  const thread = { files: 0, ask, end };
  let latest = Promise.resolve();

  // Once a step has failed the thread is gone, and every later step fails with it.
  function ask(message) {
    latest = latest.then(() => {
      worker.postMessage(message);
      return once(worker, "message");
    });
    return latest.then(([reply]) => reply);
  }

  function end() {
    if (shared === thread) shared = null;
    return worker.terminate();
  }

  worker.once("error", end);
  return thread;
}

/** Asks for another page only once the last is zipped and the reader has taken its bytes. */
async function* write({ title, headings, sheetRows }, pages) {
  const file = { id: randomUUID(), title, headings, sheetRows };
  let thread;
  async function bytesOf(step, rows) {
    if (!thread) (thread = shared ??= startThread()).files += 1;
    return Buffer.from(await thread.ask({ file, step, rows }));
  }
  try {
    for await (const rows of pages) yield await bytesOf("add", rows);
    yield await bytesOf("finish");
  } finally {
    // A file counts until its last step is answered, or another could end the thread under it.
    await thread?.ask({ file, step: "forget" });
    if (thread && --thread.files === 0) await thread.end();
  }
}

export const xlsx = { pack: (rows) => rows, write };
