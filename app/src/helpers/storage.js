import AsyncStorage from "@react-native-async-storage/async-storage";

/** Starts every key of what one user keeps on this device for one server. */
export const storagePrefix = ({ server, userId }) => `osr:${server}:${userId}:`;

export const cacheKey = (session) => `${storagePrefix(session)}cache`;

export const keysStartingWith = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export const eraseStorage = async (session) =>
  AsyncStorage.multiRemove(await keysStartingWith(storagePrefix(session)));
