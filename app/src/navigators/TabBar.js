import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, TOUCH_TARGET } from "../assets/theme";
import { Icon, Text, Touchable } from "../components";
import { CountBadge } from "../components/CountBadge";
import { useTextScale } from "../hooks/useWide";
import { Slider } from "./Slider";

const LABEL_WIDTH = 60;
const WEB = Platform.OS === "web";

/**
 * In a browser the bar comes first in the page and is only drawn last. After a list that keeps
 * growing, a keyboard would never reach it.
 */
export const TAB_BAR_POSITION = WEB ? "top" : "bottom";

/** The navigator draws its bar again whenever any screen sets a title, with new `descriptors`. */
export const TabBar = ({ state, navigation, tabs }) => <Bar {...{ state, navigation, tabs }} />;

const Bar = memo(function Bar({ state, navigation, tabs }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [barWidth, setBarWidth] = useState(0);
  const width = barWidth / tabs.length;
  const scale = useTextScale();
  const iconOnly = width > 0 && width < LABEL_WIDTH;
  // Large labels do not fit side by side under their icons, so the tabs take two lines.
  const wrapped = width >= LABEL_WIDTH && width < LABEL_WIDTH * scale;

  const open = (route) => {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <View
        role="tablist"
        style={[styles.tabs, wrapped && styles.wrapped]}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width && setBarWidth(nativeEvent.layout.width)
        }
      >
        {!wrapped && <Slider index={state.index} width={width} style={styles.pill} />}
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            {...tabs[index].tab}
            {...{ iconOnly, wrapped }}
            active={index === state.index}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </View>
  );
});

const useNoBadge = () => 0;

export function Tab({ label: labelKey, icon, useBadge = useNoBadge, active, onPress, ...layout }) {
  const { iconOnly, wrapped, atSide } = layout;
  const { t } = useTranslation();
  const styles = useStyles();
  const badge = useBadge();
  const label = t(labelKey);
  const color = active ? "onTint" : "muted";
  return (
    <Touchable
      role="tab"
      label={badge ? t("tabWithBadge", { label, badge }) : label}
      aria-selected={active}
      onPress={onPress}
      style={[
        styles.tab,
        wrapped ? styles.inLine : atSide ? styles.atSide : styles.inColumn,
        (wrapped || atSide) && active && styles.tinted,
      ]}
    >
      <View>
        <Icon name={active ? icon : `${icon}-outline`} size={22} color={color} />
        <CountBadge count={badge} />
      </View>
      {!iconOnly && (
        <Text variant="tag" color={color} center>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    ...(WEB && { order: 1 }),
    alignItems: "center",
    paddingTop: 6,
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: 560 },
  pill: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: radius.banner,
    backgroundColor: colors.tint,
  },
  wrapped: { flexWrap: "wrap" },
  tab: { alignItems: "center", justifyContent: "center", borderRadius: radius.banner },
  inColumn: { flex: 1, minHeight: 54, gap: 2 },
  atSide: { minHeight: 60, gap: 2, borderRadius: radius.card },
  inLine: {
    flexGrow: 1,
    flexDirection: "row",
    minWidth: "34%",
    minHeight: TOUCH_TARGET,
    gap: 14,
    paddingHorizontal: 6,
  },
  tinted: { backgroundColor: colors.tint },
}));
