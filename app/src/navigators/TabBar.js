import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Animated, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius } from "../assets/theme";
import { Icon, Text, Touchable } from "../components";
import { CountBadge } from "../components/CountBadge";

const LABEL_WIDTH = 60;
const SPRING = { damping: 20, stiffness: 200, useNativeDriver: Platform.OS !== "web" };

export function TabBar({ state, navigation, tabs }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [barWidth, setBarWidth] = useState(0);
  const position = useSpringTo(state.index);
  const width = barWidth / tabs.length;
  const pill = { width, transform: [{ translateX: Animated.multiply(position, width) }] };

  const open = (route) => {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  };

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      <View
        role="tablist"
        style={styles.tabs}
        onLayout={({ nativeEvent }) =>
          nativeEvent.layout.width && setBarWidth(nativeEvent.layout.width)
        }
      >
        <Animated.View style={[styles.pill, pill]} />
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            {...tabs[index].tab}
            iconOnly={width > 0 && width < LABEL_WIDTH}
            active={index === state.index}
            onPress={() => open(route)}
          />
        ))}
      </View>
    </View>
  );
}

function useSpringTo(toValue) {
  const [value] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      still ? value.setValue(toValue) : Animated.spring(value, { ...SPRING, toValue }).start(),
    );
  }, [value, toValue]);
  return value;
}

const useNoBadge = () => 0;

function Tab({ label: labelKey, icon, useBadge = useNoBadge, active, iconOnly, onPress }) {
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
      style={styles.tab}
    >
      <View>
        <Icon name={active ? icon : `${icon}-outline`} size={22} color={color} />
        <CountBadge count={badge} />
      </View>
      {!iconOnly && (
        <Text variant="tag" color={color} center maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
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
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radius.banner,
  },
}));
