import { useIsFocused } from "@react-navigation/native";
import { Platform, View } from "react-native";
import { QueryState, Screen } from "../components";
import { ScreenBoundary } from "../features/support";
import { useModule, useModuleAhead } from "../hooks/useModule";
import { i18n } from "../locales/i18n";
import { fetchEveryLanguage } from "../locales/texts";

const loadLateScreens = () => import("./lateScreens");

/** Fetches the late screens and the other language ahead of need, so that they work with no signal. */
export function LateScreensAhead() {
  useModuleAhead("lateScreens", loadLateScreens);
  useModuleAhead("languages", fetchEveryLanguage);
  return null;
}

/** Shows one entry of the screen table. */
export function ScreenHost({ screen, ...props }) {
  // In a browser the other tabs stay in the page, where the keyboard would still reach them.
  const hidden = !useIsFocused() && Platform.OS === "web";
  const Content = screen.component;
  return (
    <View role="main" style={{ flex: 1, display: hidden ? "none" : "flex" }}>
      <ScreenBoundary name={screen.name}>
        {Content ? <Content {...props} /> : <LoadedScreen screen={screen} {...props} />}
      </ScreenBoundary>
    </View>
  );
}

function LoadedScreen({ screen, ...props }) {
  const code = useModule("lateScreens", loadLateScreens);
  const Content = code.data?.[screen.name];
  if (Content) return <Content {...props} />;
  return (
    <Screen title={i18n.t("appName")}>
      <QueryState query={code} />
    </Screen>
  );
}
