import { StyleSheet } from "react-native";
import { dark, light } from "./colors";
import { fonts } from "./fonts";
import { useScheme } from "./useScheme";

export const radius = { field: 12, card: 18, banner: 28, pill: 999 };
export const TOUCH_TARGET = 48;
export const CONTENT_WIDTH = 720;

/** Paper is always light. */
export const printTheme = light;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  title: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  heading: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

export function useTheme() {
  return useScheme() === "dark" ? dark : light;
}

/** Turns `(theme) => styles` into a hook. Each theme's sheet is built once. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
