import { createContext, useContext, useMemo } from "react";
import { useWindowDimensions } from "react-native";
import { BROWSER_TEXT_SCALE, MAX_TEXT_SCALE } from "../helpers/textScale";

const LEAST_ROOM = 250;
const ROOM_FOR_TWO_PANES = 900;

const Room = createContext({ textScale: 1, wide: false, cramped: false, zoomed: false });

/** Follows the window for the hooks below. A keyboard that opens changes none of their answers. */
export function RoomProvider({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale * BROWSER_TEXT_SCALE, MAX_TEXT_SCALE);
  const wide = width / textScale >= ROOM_FOR_TWO_PANES;
  const cramped = width / textScale < LEAST_ROOM;
  const zoomed = width < LEAST_ROOM;
  const room = useMemo(
    () => ({ textScale, wide, cramped, zoomed }),
    [textScale, wide, cramped, zoomed],
  );
  return <Room value={room}>{children}</Room>;
}

/** Whether there is room for two panes or a grid. */
export const useWide = () => useContext(Room).wide;

/** How many times its usual size text is drawn. Room that is kept for words must grow as much. */
export const useTextScale = () => useContext(Room).textScale;

/** Whether large text or zoom leaves so little room that decoration should give way to words. */
export const useCramped = () => useContext(Room).cramped;

/** Cramped by a browser's zoom, which, unlike large text, enlarges icons and margins too. */
export const useZoomed = () => useContext(Room).zoomed;
