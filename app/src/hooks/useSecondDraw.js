import { useDeferredValue } from "react";

/**
 * False when a component is first drawn, and true once that is on screen. What lies below the first
 * screenful waits for it, and is then built in the background, where a tap can interrupt it.
 * `atOnce` skips the wait.
 */
export const useSecondDraw = (atOnce = false) => useDeferredValue(true, atOnce);
