import AsyncStorage from "@react-native-async-storage/async-storage";
import { newId } from "../../../helpers/newId";

const TOKEN_KEY = "osr:push:token";
const ASKED_KEY = "osr:push:asked";

/** Our own, since asking the system for one would need a push vendor. */
export async function deviceToken() {
  const stored = await AsyncStorage.getItem(TOKEN_KEY);
  if (stored) return stored;
  const token = newId();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

// Android reports "denied" both before its prompt and after a first refusal.
export const wasAsked = async () => Boolean(await AsyncStorage.getItem(ASKED_KEY));
export const noteAsked = () => AsyncStorage.setItem(ASKED_KEY, "yes");
