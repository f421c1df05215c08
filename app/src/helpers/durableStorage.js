import AsyncStorage from "@react-native-async-storage/async-storage";
import { takingTurns } from "./takingTurns";

const inTurn = takingTurns();

/** Texts by key, for what must outlive a kill: a write resolves only once it has been stored. */
export const durableStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  /** Stores what `decide` makes of the stored text, with no other update between. Null is none. */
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
