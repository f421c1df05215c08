import { View } from "react-native";

export function Stack({ gap = 12, grow, style, ...rest }) {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Inline({ gap = 8, wrap, align = "center", style, ...rest }) {
  const row = { flexDirection: "row", alignItems: align, gap, flexWrap: wrap ? "wrap" : "nowrap" };
  return <View style={[row, style]} {...rest} />;
}
