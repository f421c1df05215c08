import { Text as NativeText, PixelRatio } from "react-native";
import { typography, useTheme } from "../assets/theme";
import { BROWSER_TEXT_SCALE, MAX_TEXT_SCALE, scaledText } from "../helpers/textScale";

// Any larger, and one long word of a display title is wider than a phone.
const MAX_DISPLAY_SCALE = 1.7;

/** A preview keeps as many words when text is large. */
const linesAtScale = (lines) =>
  lines && Math.round(lines * Math.max(1, PixelRatio.getFontScale() * BROWSER_TEXT_SCALE));

/** `color` names a theme colour and `tone` a chip tone. */
export function Text({
  variant = "body",
  color = "text",
  tone,
  center,
  maxFontSizeMultiplier = variant === "display" ? MAX_DISPLAY_SCALE : MAX_TEXT_SCALE,
  numberOfLines,
  style,
  ...rest
}) {
  const { colors, tones } = useTheme();
  // In a browser, without minWidth, one long word would push its row off the screen.
  const paint = { minWidth: 0, color: tone ? tones[tone].text : colors[color] };
  const look = [typography[variant], paint, center && { textAlign: "center" }, style];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      numberOfLines={linesAtScale(numberOfLines)}
      style={scaledText(look, maxFontSizeMultiplier)}
      {...rest}
    />
  );
}
