import { can } from "@osr/domain/access";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "../assets/theme";
import { TaskBoundary } from "../features/support";
import { navigationRef } from "../helpers/openScreen";
import { guestTable } from "./guestTable";
import { linkingFor } from "./linking";
import { ScreenHost } from "./ScreenHost";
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
  return { tabs, pushed, tasks: table.background, linking: linkingFor(user, tabs, pushed) };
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

/** A stack over the tabs of the user's role. Mount it anew when the role changes. */
export function AppNavigator({ user }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const base = scheme === "dark" ? DarkTheme : DefaultTheme;
  const [{ tabs, pushed, tasks, linking }] = useState(() => planFor(user));
  const [ready, setReady] = useState(false);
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
        onReady={() => setReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs">
            {() => (
              <Tabs.Navigator
                screenOptions={{ headerShown: false, tabBarPosition: TAB_BAR_POSITION }}
                tabBar={(props) => <TabBar {...props} tabs={tabs} />}
              >
                {routesOf(Tabs, tabs)}
              </Tabs.Navigator>
            )}
          </Stack.Screen>
          {routesOf(Stack, pushed)}
        </Stack.Navigator>
      </NavigationContainer>
      {ready &&
        tasks.map((Task, index) => (
          <TaskBoundary key={index}>
            <Task />
          </TaskBoundary>
        ))}
    </>
  );
}
