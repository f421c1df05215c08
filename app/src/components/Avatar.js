import { View } from "react-native";
import { radius, useTheme } from "../assets/theme";
import { useCramped } from "../hooks/useWide";
import { Icon } from "./Icon";
import { Text } from "./Text";

const TONES = ["brand", "blue", "purple", "green", "teal", "amber"];

/** Initials on a colour that stays with the name. With no name, a grey figure. */
export function Avatar({ name, size = 40 }) {
  const { tones } = useTheme();
  if (useCramped()) return null;
  const words = name?.match(/[\p{L}\p{N}]+/gu) ?? [];
  const initials = words.slice(0, 2).map(([first]) => first.toUpperCase());
  const sum = [...words.join("")].reduce((total, letter) => total + letter.codePointAt(0), 0);
  const tone = words.length > 0 ? TONES[sum % TONES.length] : "grey";
  const circle = {
    width: size,
    height: size,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones[tone].fill,
  };
  return (
    <View aria-hidden style={circle}>
      {words.length > 0 ? (
        <Text variant={size > 48 ? "title" : "label"} tone={tone} maxFontSizeMultiplier={1}>
          {initials.join("")}
        </Text>
      ) : (
        <Icon name="person" tone={tone} size={size / 2} />
      )}
    </View>
  );
}
