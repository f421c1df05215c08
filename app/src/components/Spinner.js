import { ActivityIndicator } from "react-native";
import { useTheme } from "../assets/theme";

export function Spinner({ color = "primary", size, label }) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator color={colors[color]} size={size} aria-label={label} aria-hidden={!label} />
  );
}
