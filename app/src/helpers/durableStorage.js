import AsyncStorage from "@react-native-async-storage/async-storage";
import { takingTurns } from "./takingTurns";

const inTurn = takingTurns();

/**
 * Stores texts by key, for data that must survive the app being killed. A write resolves only once
 * it has been stored.
 */
export const durableStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  /**
   * Replaces a text with `decide(stored)`, with no other update in between. Null stands for no
   * text.
   */
  update: (key, decide) =>
    inTurn(async () => {
      const before = await AsyncStorage.getItem(key);
      const after = decide(before);
      if (after === before) return;
      await (after === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, after));
    }),
  /** Calls `onWrite(key)` for what another tab stores. A phone has no other tabs. */
  watch: () => () => {},
  /** A phone never clears an app's storage by itself. */
  askToKeep() {},
};
