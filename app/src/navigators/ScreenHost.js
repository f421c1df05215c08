import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { memo, useContext, useEffect, useMemo, useState } from "react";
import { Platform, View } from "react-native";
import { ScreenPlace } from "../components/ScreenPlace";
import { ScreenBoundary } from "../features/crashes";
import { whenIdle } from "../helpers/whenIdle";

// An `import` would run the code of all these screens before the first one could be shown.
const lateScreens = () => require("./lateScreens");

/** Shows nothing. It gets the late screens ready once the first screen is drawn. */
export function LateScreensAhead() {
  useEffect(() => whenIdle(lateScreens), []);
  return null;
}

// Gaining or losing the focus is no reason to draw a whole screen again.
const Content = memo(function Content({ screen, navigation, route }) {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const place = useMemo(() => ({ navigation, route, inTabs }), [navigation, route, inTabs]);
  const Component = screen.component ?? lateScreens()[screen.name];
  return (
    <ScreenPlace value={place}>
      <ScreenBoundary name={screen.name}>
        <Component navigation={navigation} route={route} />
      </ScreenBoundary>
    </ScreenPlace>
  );
});

/** Shows one entry of the screen table. */
export function ScreenHost(props) {
  // In a browser the other tabs stay in the page, where the keyboard would still reach them.
  const hidden = !useIsFocused() && Platform.OS === "web";
  // A link opens its screen on top of others, which are not drawn until Back leads to them.
  const [seen, setSeen] = useState(!hidden);
  if (!seen && !hidden) setSeen(true);
  if (!seen) return null;
  return (
    <View role="main" style={{ flex: 1, display: hidden ? "none" : "flex" }}>
      <Content {...props} />
    </View>
  );
}
