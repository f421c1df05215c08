import { useIsFocused } from "@react-navigation/native";
import { Component } from "react";
import { Platform, View } from "react-native";
import { EmptyState, QueryState, Screen } from "../components";
import { useModule } from "../hooks/useModule";
import { i18n } from "../locales/i18n";

/** Shows one entry of the screen table. */
export function ScreenHost({ screen, ...props }) {
  // In a browser the other tabs stay in the page, where the keyboard would still reach them.
  const hidden = !useIsFocused() && Platform.OS === "web";
  const Content = screen.component;
  return (
    <View role="main" style={{ flex: 1, display: hidden ? "none" : "flex" }}>
      <CrashBoundary>
        {Content ? <Content {...props} /> : <LoadedScreen screen={screen} {...props} />}
      </CrashBoundary>
    </View>
  );
}

function LoadedScreen({ screen, ...props }) {
  const code = useModule("lateScreens", () => import("./lateScreens"));
  const Content = code.data?.[screen.name];
  if (Content) return <Content {...props} />;
  return (
    <Screen title={i18n.t("appName")}>
      <QueryState query={code} />
    </Screen>
  );
}

class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const retry = { label: i18n.t("tryAgain"), onPress: () => this.setState({ crashed: false }) };
    return (
      <Screen title={i18n.t("appName")}>
        <EmptyState icon="alert-circle" tone="red" title={i18n.t("crashed")} action={retry} />
      </Screen>
    );
  }
}
