import { z } from "zod";
import { takingTurns } from "../../../helpers/takingTurns";

/*
 * A record is one report that is on the device. By `syncState` it is:
 *   local    a draft: { content, photos, revision, savedAt, fieldErrors? }
 *   pending  queued and frozen: a draft's fields, with `submittedAt` and `tries`
 *   failed   the same, with a `failure`, waiting for Retry
 *   synced   on the server but for its photos: { reportId, number, photos }
 * The photos of an action's result are a synced record too: { actionId, title, photos }.
 * `content` is { template, values, areaId, homeArea?, confidential, followUpOfId }. It holds the
 * whole form, so that an edit of the form changes nothing here. A photo is
 * { clientId, tries?, failure?, held? }, and is `held` back until its action is marked done.
 */
const storedRecord = z.looseObject({
  clientId: z.string(),
  syncState: z.enum(["local", "pending", "failed", "synced"]),
  photos: z.array(z.looseObject({ clientId: z.string() })),
});

const RECORD = "report:";

/** Whoever's it is. */
export const isRecordKey = (key) => key.includes(`:${RECORD}`);

/**
 * One user's drafts and unsent reports. `storage` is the truth, with one key a report; the copy in
 * memory is only for showing them and for choosing what to send next.
 */
export function createOutbox({ storage, prefix, files }) {
  const keyPrefix = prefix + RECORD;
  const known = new Map();
  const listeners = new Set();
  const inTurn = takingTurns();
  let state = { loaded: false, unreadable: false, records: [] };

  function publish(patch) {
    state = { ...state, ...patch, records: [...known.values()] };
    for (const listener of listeners) listener();
  }

  function remember(clientId, record) {
    if (record) known.set(clientId, record);
    else known.delete(clientId);
  }

  async function read(clientId) {
    const text = await storage.getItem(keyPrefix + clientId);
    return text === null ? null : storedRecord.parse(JSON.parse(text));
  }

  async function storedIds() {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  /** Picks up records that are not in memory yet. One that cannot be read is left as it is. */
  async function load() {
    const ids = await storedIds().catch(() => null);
    if (!ids) return publish({ loaded: true, unreadable: true });
    const stored = new Set(ids);
    const gone = [...known.keys()].filter((id) => !stored.has(id));
    const unseen = ids.filter((id) => !known.has(id));
    for (const id of gone) known.delete(id);
    const reads = await Promise.allSettled(unseen.map(async (id) => remember(id, await read(id))));
    const unreadable = reads.some(({ status }) => status === "rejected");
    const changed = gone.length + unseen.length > 0 || unreadable !== state.unreadable;
    if (changed || !state.loaded) publish({ loaded: true, unreadable });
  }

  // A draft that two tabs edited becomes two drafts, which share their photos.
  async function releasePhotos(photos) {
    if (photos.length === 0) return;
    const used = new Set(state.records.flatMap((record) => record.photos.map((p) => p.clientId)));
    const unused = photos.filter(({ clientId }) => !used.has(clientId));
    await Promise.allSettled(unused.map(async ({ clientId }) => files.remove(clientId)));
  }

  async function change(clientId, decide) {
    const before = await read(clientId);
    const after = decide(before);
    if (after !== before) {
      const key = keyPrefix + clientId;
      await (after ? storage.setItem(key, JSON.stringify(after)) : storage.removeItem(key));
    }
    if (JSON.stringify(after) !== JSON.stringify(known.get(clientId) ?? null)) {
      remember(clientId, after);
      publish();
    }
    if (after !== before) await releasePhotos(before?.photos ?? []);
    return after;
  }

  return {
    files,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: () => inTurn(load),
    /** Stores what `decide` makes of the stored record, where null is none, and gives it back. */
    change: (clientId, decide) => inTurn(() => change(clientId, decide)),
    /** Call it with a key that another tab has written. */
    async noticeKey(key) {
      if (!key?.startsWith(keyPrefix)) return;
      await inTurn(() => change(key.slice(keyPrefix.length), (record) => record)).catch(() => {});
    },
    erase: () =>
      inTurn(async () => {
        const photos = state.records.flatMap((record) => record.photos);
        await storage.multiRemove((await storedIds()).map((id) => keyPrefix + id));
        await load();
        await releasePhotos(photos);
      }),
  };
}
