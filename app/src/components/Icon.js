import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { useTheme } from "../assets/theme";
import { useCramped } from "../hooks/useWide";

/** Always decorative: the glyph is a character, which would leak into its control's name. */
export function Icon({ name, size = 20, color = "text", tone }) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].solid : colors[color]}
    />
  );
}

export function IconTile({ name, tone = "brand", size = 40 }) {
  const { tones } = useTheme();
  if (useCramped()) return null;
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: tones[tone].fill,
    alignItems: "center",
    justifyContent: "center",
  };
  return (
    <View style={tile}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}
