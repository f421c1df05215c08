import { clearInitialURL, getLinkingURL } from "expo-linking";

let chosen = null;

/** Where the navigator starts when it next mounts, whatever link opened the app. */
export function startAt(path) {
  chosen = `osr://${path}`;
}

/** Returns the latest link and forgets it, so that the next person to sign in starts at Home. */
export function takeLink() {
  const link = chosen ?? getLinkingURL();
  chosen = null;
  clearInitialURL();
  return link;
}

export const forgetLink = () => void takeLink();
