import { View } from "react-native";
import { makeVariants } from "../assets/theme";

const columnOf = makeVariants((gap, grow) => ({ gap, ...(grow && { flex: 1 }) }));

export function Stack({ gap = 12, grow, style, ...rest }) {
  return <View style={[columnOf(gap, grow), style]} {...rest} />;
}

// The two gaps are set apart, since in a browser a style's own `rowGap` could lose to `gap`.
const rowOf = makeVariants((gap, wrap, alignItems) => ({
  flexDirection: "row",
  alignItems,
  rowGap: gap,
  columnGap: gap,
  flexWrap: wrap ? "wrap" : "nowrap",
}));

export function Inline({ gap = 8, wrap, align = "center", style, ...rest }) {
  return <View style={[rowOf(gap, wrap, align), style]} {...rest} />;
}
