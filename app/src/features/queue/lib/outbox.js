import { z } from "zod";
import { takingTurns } from "../../../helpers/takingTurns";
import { isDraft } from "./records";

/*
 * A record is one report that is on the device. By `syncState` it is:
 *   local    a draft: { content, photos, revision, savedAt, fieldErrors? }
 *   pending  queued and frozen: a draft's fields, with `submittedAt` and `tries`
 *   failed   the same, with a `failure`, shown with Retry
 *   synced   on the server but for its photos: { reportId, number, photos }
 * The photos of an action's result are a synced record too: { actionId, title, photos }.
 * `content` is { template, values, areaId, homeArea?, confidential, managementOnly?,
 * consentVersion?, followUpOfId }. It holds the
 * whole form, so that an edit of the form changes nothing here. A photo is
 * { clientId, tries?, failure?, held? }, and is `held` back until its action is marked done.
 * Content can also have a guest's `guestName` and `guestCompany`, or the person it is `onBehalfOf`.
 * With `asCheck` it is sent as a check, and a synced record then has a `checkId` too.
 * Every record but a draft names the `server` address that it was queued for, and goes to no other.
 */
const storedRecord = z.looseObject({
  clientId: z.string(),
  syncState: z.enum(["local", "pending", "failed", "synced"]),
  photos: z.array(z.looseObject({ clientId: z.string() })),
});

function parse(text) {
  if (text === null) return null;
  const record = JSON.parse(text);
  // The schema's own result has its keys in another order, which would pass for a change.
  storedRecord.parse(record);
  return record;
}

const RECORD = "report:";

/** Whether a storage key is that of a record, whichever user it belongs to. */
export const isRecordKey = (key) => key.includes(`:${RECORD}`);

/**
 * One user's drafts and unsent reports. `storage` is the truth, with one key a report; the copy in
 * memory is only for showing them and for choosing what to send next. `server` is the address that
 * the user is signed in at, and `upgrade` brings in what earlier versions stored.
 */
export function createOutbox({ storage, prefix, files, server, upgrade = async () => {} }) {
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

  const read = async (clientId) => parse(await storage.getItem(keyPrefix + clientId));

  function addressed(record, before) {
    if (!record || isDraft(record) || record.server) return record;
    return { ...record, server: !before || isDraft(before) ? server : before.server };
  }

  async function storedIds() {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  /** Picks up records that are not in memory yet. One that cannot be read is left as it is. */
  async function load() {
    const [upgraded] = await Promise.allSettled([upgrade()]);
    const ids = await storedIds().catch(() => null);
    if (!ids) return publish({ loaded: true, unreadable: true });
    const stored = new Set(ids);
    const gone = [...known.keys()].filter((id) => !stored.has(id));
    const unseen = ids.filter((id) => !known.has(id));
    for (const id of gone) known.delete(id);
    const reads = await Promise.allSettled(unseen.map(async (id) => remember(id, await read(id))));
    const unreadable = [upgraded, ...reads].some(({ status }) => status === "rejected");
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
    let before, after;
    await storage.update(keyPrefix + clientId, (text) => {
      before = parse(text);
      const decided = decide(before);
      after = decided === before ? before : addressed(decided, before);
      return after === before ? text : after && JSON.stringify(after);
    });
    if (after?.syncState === "pending") storage.askToKeep();
    if (JSON.stringify(after) !== JSON.stringify(known.get(clientId) ?? null)) {
      remember(clientId, after);
      publish();
    }
    if (after !== before) await releasePhotos(before?.photos ?? []);
    return after;
  }

  return {
    files,
    server,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    load: () => inTurn(load),
    /**
     * Replaces a record with `decide(stored)` and returns the result. Null stands for no record.
     */
    change: (clientId, decide) => inTurn(() => change(clientId, decide)),
    /** Call it with a key that another tab has written. */
    async noticeKey(key) {
      if (!key.startsWith(keyPrefix)) return;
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
