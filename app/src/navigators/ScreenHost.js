import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { Component } from "react";
import { Platform, View } from "react-native";
import { ApiError } from "../api/errors";
import { EmptyState, QueryState, Screen } from "../components";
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

// Not React.lazy, which remembers a failed download for good.
function LoadedScreen({ screen, ...props }) {
  const code = useQuery({
    queryKey: ["screen", screen.name],
    queryFn: () => screen.load().catch(throwOffline),
    staleTime: "static",
    structuralSharing: false,
    meta: { persist: false },
  });
  const Content = code.data?.default;
  if (Content) return <Content {...props} />;
  return (
    <Screen title={i18n.t("appName")}>
      <QueryState query={code} />
    </Screen>
  );
}

function throwOffline(cause) {
  throw cause.name === "AsyncRequireError" ? new ApiError("offline", { cause }) : cause;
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
