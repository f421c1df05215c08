import { useSyncExternalStore } from "react";
import { Appearance } from "react-native";

// Chromium drops the change event of a query that is read before the next frame, and
// react-native-web reads its own on every render. This one is only listened to.
const watched = window.matchMedia("(prefers-color-scheme: dark)");

function subscribe(onChange) {
  watched.addEventListener("change", onChange);
  return () => watched.removeEventListener("change", onChange);
}

export const useScheme = () => useSyncExternalStore(subscribe, Appearance.getColorScheme);
