import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

const KEY = "osr.tokens";
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore = {
  /** Added to sign-in requests. */
  delivery: {},
  load: async () => JSON.parse(await getItemAsync(KEY, OPTIONS)) ?? {},
  save: (tokens) => setItemAsync(KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
  /** Whether `clear` left something behind that only the server can remove. */
  hasRemains: () => false,
};
