import { View } from "react-native";
import { makeStyles, radius, useTheme } from "../assets/theme";
import { Touchable } from "./Touchable";

/** `tone` colours the border; `filled` tints the whole card too. */
export function Card({ onPress, tone, filled, style, ...rest }) {
  const styles = useStyles();
  const { tones } = useTheme();
  const look = [
    styles.card,
    tone && { borderColor: filled ? tones[tone].fill : tones[tone].solid },
    filled && { backgroundColor: tones[tone].fill },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={look} {...rest} />;
  return <View style={look} {...rest} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: 14,
    gap: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
