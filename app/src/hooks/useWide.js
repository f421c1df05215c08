import { useWindowDimensions } from "react-native";

/** Whether there is room for two panes or a grid. */
export const useWide = () => useWindowDimensions().width >= 900;

/** Whether large text or zoom leaves so little room that decoration should give way to words. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 250;
}
