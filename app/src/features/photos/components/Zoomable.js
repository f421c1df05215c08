import { useState } from "react";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ResumableZoom } from "react-native-zoom-toolkit";

/** Fills its parent, and zooms by a pinch or a double tap. A ScrollView does that on iOS only. */
export function Zoomable({ children }) {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return (
    // A Modal is a window of its own, outside any gesture root of the app.
    <GestureHandlerRootView style={{ flex: 1, overflow: "hidden" }} onLayout={measure}>
      <ResumableZoom maxScale={4}>
        <View style={size}>{children}</View>
      </ResumableZoom>
    </GestureHandlerRootView>
  );
}
