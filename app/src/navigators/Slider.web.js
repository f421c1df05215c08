import { View } from "react-native";

const reducedMotion = window.matchMedia("(prefers-reduced-motion: reduce)");

/** The browser moves it off the main thread, where Animated would redraw it on every frame. */
export function Slider({ index, width, style }) {
  const place = {
    width,
    transform: `translateX(${index * 100}%)`,
    transition: reducedMotion.matches ? "none" : "transform 250ms ease-out",
  };
  return <View style={[style, place]} />;
}
