import { del, get, keys, set } from "idb-keyval";
import { strictStore } from "../../../helpers/strictStore";
import { jpegDataUri } from "./jpegDataUri";

const store = strictStore("osr-photos", "photos");
const read = async (clientId) => (await get(clientId, store)) ?? null;

/** Kept as ArrayBuffers, since Safari's private windows cannot store a Blob. */
export const photoFiles = {
  keep: async (clientId, blob) => set(clientId, await blob.arrayBuffer(), store),
  read,
  list: () => keys(store),
  uriOf: async (clientId) => jpegDataUri(new Uint8Array(await read(clientId))),
  remove: (clientId) => del(clientId, store),
};
