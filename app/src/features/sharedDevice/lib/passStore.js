import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const keyOf = (userId) => `osr.pass.${userId}`;

/** The token of each user's sending pass. */
export const passStore = {
  load: (userId) => getItemAsync(keyOf(userId), OPTIONS),
  save: (userId, token) => setItemAsync(keyOf(userId), token, OPTIONS),
  clear: (userId) => deleteItemAsync(keyOf(userId), OPTIONS),
};
