import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { Platform } from "react-native";
import { accessToken } from "../../../api/client";
import { watchConnection } from "../../../api/connection";
import { currentGrant, restoreSession, watchSession } from "../../../api/session";
import { fontFiles } from "../../../assets/theme/fonts";
import { restoreLanguage } from "../../../locales/preference";

preventAutoHideAsync();

/** A browser draws text in the system's font until Inter arrives, so only a phone has to wait. */
function loadFonts() {
  const loading = loadAsync({ ...fontFiles, ...Ionicons.font }).catch(() => {});
  return Platform.OS === "web" ? null : loading;
}

async function resumeSession(prepareSignedIn) {
  await restoreSession();
  if (!currentGrant()) return;
  const prepared = prepareSignedIn();
  // The token is on its way while the screens are drawn. The first request meets any failure again.
  accessToken().catch(() => {});
  await prepared;
}

/**
 * True once the language and the last session are loaded. If someone is signed in, it also waits
 * for `prepareSignedIn()`. The splash screen stays until then.
 */
export function useStartup(prepareSignedIn) {
  const [ready, setReady] = useState(false);

  useEffect(() => watchConnection(), []);
  useEffect(() => watchSession(), []);
  useEffect(() => {
    const steps = [resumeSession(prepareSignedIn), restoreLanguage(), loadFonts()];
    Promise.allSettled(steps).then(() => setReady(true));
  }, [prepareSignedIn]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
