import { Text as NativeText } from "react-native";
import { typography, useTheme } from "../assets/theme";

/** `color` names a theme colour and `tone` a chip tone. */
export function Text({ variant = "body", color = "text", tone, center, style, ...rest }) {
  const { colors, tones } = useTheme();
  // In a browser, without minWidth, one long word would push its row off the screen.
  const paint = { minWidth: 0, color: tone ? tones[tone].text : colors[color] };
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], paint, center && { textAlign: "center" }, style]}
      {...rest}
    />
  );
}
