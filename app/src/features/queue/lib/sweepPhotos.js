import { isRecordKey } from "./outbox";

const MARKS_KEY = "osr:unused-photos";
const GRACE_MS = 24 * 60 * 60 * 1000;

/**
 * Removes photo files that have no record because the app was killed. All users share the files, so
 * everyone's records are searched. They are searched as text, so that a damaged record keeps its
 * photos too. An open form may have a photo that it has not stored yet, so a file is removed only
 * if it was already unused a day ago.
 */
export async function sweepPhotos({ storage, files, now = Date.now() }) {
  const kept = await files.list();
  const keys = kept.length > 0 ? (await storage.getAllKeys()).filter(isRecordKey) : [];
  const records = await Promise.all(keys.map((key) => storage.getItem(key)));
  const unused = kept.filter((clientId) => !records.some((text) => text?.includes(clientId)));

  const earlier = JSON.parse(await storage.getItem(MARKS_KEY)) ?? {};
  const marks = {};
  for (const clientId of unused) {
    const since = Math.min(earlier[clientId] ?? now, now);
    if (now - since >= GRACE_MS) await files.remove(clientId);
    else marks[clientId] = since;
  }
  await storage.setItem(MARKS_KEY, JSON.stringify(marks));
}
