import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles } from "../assets/theme";
import { navigationRef } from "../helpers/openScreen";
import { useTextScale } from "../hooks/useWide";
import { Tab } from "./TabBar";

const WIDTH = 112;

/** The navigation of a wide window: the tabs, and the pushed screens that have a `side` entry. */
export function SideBar({ tabs, pushed, state }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const width = WIDTH * useTextScale() + insets.left;
  const entries = [...tabs, ...pushed.filter(({ side }) => side)]
    .map(({ name, tab, side }) => ({ name, ...(side ?? tab) }))
    .sort((a, b) => a.order - b.order);
  const [below, ...above] = state?.routes ?? [];
  const tabRoutes = below?.state?.routes ?? [];
  const shownTab = tabRoutes[below?.state?.index ?? 0]?.name ?? tabs[0].name;
  const isListed = ({ name }) => entries.some((entry) => entry.name === name);
  const active = above.findLast(isListed)?.name ?? shownTab;

  function open({ name, params }) {
    if (!tabs.some((tab) => tab.name === name)) {
      return navigationRef.navigate(name, params, { pop: true });
    }
    const kept = tabRoutes.find((route) => route.name === name)?.params;
    navigationRef.navigate("Tabs", { screen: name, params: kept }, { pop: true });
  }

  return (
    <View
      role="navigation"
      style={[styles.bar, { width, paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <ScrollView>
        <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
          {entries.map((entry) => (
            <Tab
              key={entry.name}
              {...entry}
              atSide
              active={entry.name === active}
              onPress={() => open(entry)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.card },
  tabs: { gap: 6, padding: 8 },
}));
