import AsyncStorage from "@react-native-async-storage/async-storage";
import { durableStorage } from "./durableStorage";

export const SESSION_KEY = "osr:last-session";

/**
 * Starts every key of what one user keeps on this device. A user's id is a UUID made by one
 * installation, so it names that installation too, at whatever address it is reached.
 */
export const storagePrefix = ({ userId }) => `osr:user:${userId}:`;

export const cacheKey = (session) => `${storagePrefix(session)}cache`;

export const keysStartingWith = async (prefix, storage = AsyncStorage) =>
  (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function eraseStorage(session) {
  for (const storage of [AsyncStorage, durableStorage]) {
    await storage.multiRemove(await keysStartingWith(storagePrefix(session), storage));
  }
}
