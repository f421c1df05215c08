import { memo } from "react";
import { Text as NativeText } from "react-native";
import { makeVariants, typography, useTheme } from "../assets/theme";
import { MAX_TEXT_SCALE, scaledText } from "../helpers/textScale";
import { useTextScale } from "../hooks/useWide";

// Any larger, and one long word of a display title is wider than a phone.
const MAX_DISPLAY_SCALE = 1.7;

const lookOf = makeVariants((variant, color, center) => ({
  ...typography[variant],
  color,
  // In a browser, without this, one long word would push its row off the screen.
  minWidth: 0,
  ...(center && { textAlign: "center" }),
}));

/** `color` names a theme colour and `tone` a chip tone. */
export const Text = memo(function Text({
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
  const scale = useTextScale();
  const look = lookOf(variant, tone ? tones[tone].text : colors[color], center);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      // A preview keeps as many words when text is large.
      numberOfLines={numberOfLines && Math.round(numberOfLines * Math.max(1, scale))}
      style={scaledText([look, style], maxFontSizeMultiplier)}
      {...rest}
    />
  );
});
