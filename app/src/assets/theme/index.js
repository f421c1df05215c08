import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { madeOnce } from "../../helpers/madeOnce";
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

const Theme = createContext(light);

/** Follows the device's light or dark setting once, so that no text on screen has to. */
export const ThemeProvider = ({ children }) => (
  <Theme value={useScheme() === "dark" ? dark : light}>{children}</Theme>
);

export const useTheme = () => useContext(Theme);

/**
 * Turns `(...choices) => style` into a function that builds each style once, as part of a sheet. In
 * a browser, a style outside a sheet is translated to CSS again each time it is drawn. Use it where
 * there are few choices, and each is a plain value.
 */
export const makeVariants = (build) =>
  madeOnce((...choices) => StyleSheet.create({ variant: build(...choices) }).variant);

/** Turns `(theme) => styles` into a hook. Each theme's sheet is built once. */
export function makeStyles(build) {
  const sheets = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
}
