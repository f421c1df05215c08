import { clearInitialURL, getLinkingURL } from "expo-linking";

/** The latest link that opened the app, once: the next person to sign in starts at Home. */
export function takeLink() {
  const link = getLinkingURL();
  clearInitialURL();
  return link;
}
