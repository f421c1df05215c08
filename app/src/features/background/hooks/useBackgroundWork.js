import { useEffect } from "react";
import { AppState } from "react-native";
import { logError } from "../../../helpers/log";
import { useUnsent } from "../../queue";
import { askToBeWoken } from "../lib/schedule";

/** Asks again on leaving the app, since a browser gives up on a request after a few tries. */
export function useBackgroundWork() {
  const { count } = useUnsent();
  useEffect(() => {
    const ask = () =>
      askToBeWoken({ unsent: count }).catch((error) => logError("asking to be woken", error));
    ask();
    const leaving = AppState.addEventListener("change", (state) => state !== "active" && ask());
    return () => leaving?.remove();
  }, [count]);
}
