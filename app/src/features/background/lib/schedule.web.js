/** A browser's background work is in its service worker, which is built from `serviceWorker.js`. */
export function defineBackgroundWork() {}

/** Only Chromium has Background Sync, and only over HTTPS or on localhost. */
export async function askToBeWoken({ unsent }) {
  if (unsent === 0) return;
  const worker = await navigator.serviceWorker?.ready;
  await worker?.sync?.register("send-reports");
}
