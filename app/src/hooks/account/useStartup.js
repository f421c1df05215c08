import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useState } from "react";
import { watchConnection } from "../../api/connection";
import { restoreSession } from "../../api/session";
import { fontFiles } from "../../assets/theme/fonts";

preventAutoHideAsync();

/** True once the fonts and the last session are loaded. The splash screen stays until then. */
export function useStartup() {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...Ionicons.font });
  const [restored, setRestored] = useState(false);
  const ready = restored && (fontsLoaded || Boolean(fontError));

  useEffect(watchConnection, []);
  useEffect(() => {
    restoreSession().finally(() => setRestored(true));
  }, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
