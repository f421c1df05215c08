import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent } from "react";

let waiting = [];

function catchTraversal(event) {
  if (event.navigationType !== "traverse" || !event.userInitiated || !event.cancelable) return;
  event.preventDefault();
  waiting.at(-1)();
}

/** Gives the browser's Back to whichever caller mounted last, instead of leaving the screen. */
export function useBrowserBack(onBack) {
  const screen = useContext(NavigationContext);
  const back = useEffectEvent(onBack);

  useEffect(() => {
    const mine = () => back();
    waiting = [...waiting, mine];
    window.navigation?.addEventListener("navigate", catchTraversal);
    return () => {
      waiting = waiting.filter((other) => other !== mine);
      if (waiting.length === 0) window.navigation?.removeEventListener("navigate", catchTraversal);
    };
  }, []);

  // An older browser lets no page catch Back, and a newer one not twice in a row.
  useEffect(() => screen?.addListener("blur", () => back()), [screen]);
}
