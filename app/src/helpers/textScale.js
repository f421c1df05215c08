import { Platform, StyleSheet } from "react-native";

export const MAX_TEXT_SCALE = 2;
const USUAL_FONT_SIZE = 16;

function browserScale() {
  const { fontSize } = window.getComputedStyle(document.documentElement);
  return Math.max(1, parseFloat(fontSize) / USUAL_FONT_SIZE);
}

/** A phone enlarges text by itself, but react-native-web ignores the browser's font size. */
export const BROWSER_TEXT_SCALE = Platform.OS === "web" ? browserScale() : 1;

/** A text style at the size that the browser asks for, up to `most` times its own. */
export function scaledText(style, most = MAX_TEXT_SCALE) {
  const scale = Math.min(BROWSER_TEXT_SCALE, most);
  if (scale === 1) return style;
  const { fontSize, lineHeight, ...rest } = StyleSheet.flatten(style);
  return { ...rest, fontSize: fontSize * scale, lineHeight: lineHeight && lineHeight * scale };
}
