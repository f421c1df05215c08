import { can } from "@osr/domain/access";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "../assets/theme";
import { TaskBoundary } from "../features/crashes";
import { navigationRef } from "../helpers/openScreen";
import { useWide } from "../hooks/useWide";
import { guestTable } from "./guestTable";
import { linkingFor } from "./linking";
import { LateScreensAhead, ScreenHost } from "./ScreenHost";
import { SideBar } from "./SideBar";
import { TAB_BAR_POSITION, TabBar } from "./TabBar";
import { background, screens } from "./table";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

function planFor(user) {
  const table = user.guest ? guestTable : { screens, background };
  const allowed = table.screens.filter(({ needs }) => !needs || can(user, needs));
  const isTab = ({ tab }) => tab && (tab.when?.(user) ?? true);
  const tabs = allowed.filter(isTab).sort((a, b) => a.tab.order - b.tab.order);
  const pushed = allowed.filter((screen) => !isTab(screen));
  return {
    tabs,
    pushed,
    tasks: [...table.background, LateScreensAhead],
    linking: linkingFor(user, tabs, pushed),
  };
}

/** A screen is a tab for one role and pushed for another, so callers name only the screen. */
function openTab(tabs, { type, payload }) {
  if (type !== "NAVIGATE" || !tabs.some(({ name }) => name === payload.name)) return;
  navigationRef.navigate("Tabs", { screen: payload.name, params: payload.params }, { pop: true });
}

const routesOf = (Navigator, list) =>
  list.map((screen) => (
    <Navigator.Screen key={screen.name} name={screen.name}>
      {(props) => <ScreenHost screen={screen} {...props} />}
    </Navigator.Screen>
  ));

// The side bar follows every change of screen, which is no reason to draw them all again.
const Screens = memo(function Screens({ tabs, pushed, wide }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">
        {() => (
          <Tabs.Navigator
            screenOptions={{ headerShown: false, tabBarPosition: TAB_BAR_POSITION }}
            tabBar={(props) => !wide && <TabBar {...props} tabs={tabs} />}
          >
            {routesOf(Tabs, tabs)}
          </Tabs.Navigator>
        )}
      </Stack.Screen>
      {routesOf(Stack, pushed)}
    </Stack.Navigator>
  );
});

/** A stack over the tabs of the user's role. Mount it anew when the role or committee seat changes. */
export function AppNavigator({ user }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const [{ tabs, pushed, tasks, linking }] = useState(() => planFor(user));
  const wide = useWide();
  const [state, setState] = useState(null);
  const followState = () => setState(navigationRef.getRootState());
  return (
    <>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
        documentTitle={{
          formatter: (options) => [options?.title, t("appName")].filter(Boolean).join(" · "),
        }}
        onUnhandledAction={(action) => openTab(tabs, action)}
        onReady={followState}
        onStateChange={followState}
      >
        <View style={{ flex: 1, flexDirection: "row" }}>
          {wide && <SideBar {...{ tabs, pushed, state }} />}
          <View style={{ flex: 1 }}>
            <Screens {...{ tabs, pushed, wide }} />
          </View>
        </View>
      </NavigationContainer>
      {Boolean(state) &&
        tasks.map((Task, index) => (
          <TaskBoundary key={index}>
            <Task />
          </TaskBoundary>
        ))}
    </>
  );
}
