import { useWindowDimensions } from "react-native";

/** Whether there is room for two panes or a grid. */
export const useWide = () => useWindowDimensions().width >= 900;
