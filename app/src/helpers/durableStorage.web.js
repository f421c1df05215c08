import { delMany, get, keys, promisifyRequest } from "idb-keyval";
import { strictStore } from "./strictStore";

// Not localStorage: Chromium writes that to disk up to a minute late, and a worker cannot read it.
const store = strictStore("osr-storage", "texts");
const otherTabs = new BroadcastChannel("osr-storage");
let askedToKeep = false;

async function update(key, decide) {
  let changed = false;
  await store("readwrite", async (texts) => {
    const before = (await promisifyRequest(texts.get(key))) ?? null;
    const after = decide(before);
    changed = after !== before;
    if (changed && after === null) texts.delete(key);
    else if (changed) texts.put(after, key);
    await promisifyRequest(texts.transaction);
  });
  if (changed) otherTabs.postMessage(key);
}

/** durableStorage.js describes these. */
export const durableStorage = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, text) => update(key, () => text),
  getAllKeys: () => keys(store),
  multiRemove: (some) => delMany(some, store),
  update,
  watch(onWrite) {
    const listener = ({ data }) => onWrite(data);
    otherTabs.addEventListener("message", listener);
    return () => otherTabs.removeEventListener("message", listener);
  },
  /** Asks the browser not to clear this site when space runs low. Firefox asks the person. */
  askToKeep() {
    if (!askedToKeep) navigator.storage?.persist?.().catch(() => {});
    askedToKeep = true;
  },
};
