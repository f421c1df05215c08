import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated } from "react-native";

const SPRING = { damping: 20, stiffness: 200, useNativeDriver: true };

/** A view that slides to the place numbered `index`, in a row of places that are `width` wide. */
export function Slider({ index, width, style }) {
  const [position] = useState(() => new Animated.Value(index));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      still
        ? position.setValue(index)
        : Animated.spring(position, { ...SPRING, toValue: index }).start(),
    );
  }, [position, index]);
  const transform = [{ translateX: Animated.multiply(position, width) }];
  return <Animated.View style={[style, { width, transform }]} />;
}
