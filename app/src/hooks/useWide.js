import { useWindowDimensions } from "react-native";
import { BROWSER_TEXT_SCALE, MAX_TEXT_SCALE } from "../helpers/textScale";

/** Whether there is room for two panes or a grid. */
export const useWide = () => useWindowDimensions().width / useTextScale() >= 900;

/** How many times its usual size text is drawn. Room that is kept for words must grow as much. */
export const useTextScale = () =>
  Math.min(useWindowDimensions().fontScale * BROWSER_TEXT_SCALE, MAX_TEXT_SCALE);

const LEAST_ROOM = 250;

/** Whether large text or zoom leaves so little room that decoration should give way to words. */
export const useCramped = () => useWindowDimensions().width / useTextScale() < LEAST_ROOM;

/** Cramped by a browser's zoom, which, unlike large text, enlarges icons and margins too. */
export const useZoomed = () => useWindowDimensions().width < LEAST_ROOM;
