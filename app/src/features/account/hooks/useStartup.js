import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { watchConnection } from "../../../api/connection";
import { restoreSession, watchSession } from "../../../api/session";
import { fontFiles } from "../../../assets/theme/fonts";
import { restoreLanguage } from "../../../locales/preference";

preventAutoHideAsync();

/** True once the fonts, the language and the last session are loaded. The splash screen stays until then. */
export function useStartup() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(() => watchConnection(), []);
  useEffect(() => watchSession(), []);
  useEffect(() => {
    Promise.allSettled([restoreSession(), restoreLanguage()]).then(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
