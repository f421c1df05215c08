import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { View } from "react-native";
import { makeVariants, useTheme } from "../assets/theme";
import { useCramped } from "../hooks/useWide";

/** Always decorative: the glyph is a character, which would leak into its control's name. */
export const Icon = memo(function Icon({ name, size = 20, color = "text", tone }) {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].solid : colors[color]}
    />
  );
});

const tileOf = makeVariants((size, backgroundColor) => ({
  width: size,
  height: size,
  borderRadius: size * 0.3,
  backgroundColor,
  alignItems: "center",
  justifyContent: "center",
}));

export const IconTile = memo(function IconTile({ name, tone = "brand", size = 40 }) {
  const { tones } = useTheme();
  if (useCramped()) return null;
  return (
    <View style={tileOf(size, tones[tone].fill)}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
});
