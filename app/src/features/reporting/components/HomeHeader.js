import { useIsFocused } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, radius, useTheme } from "../../../assets/theme";
import { Card, columnStyle, IconTile, Inline, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useAreas } from "../../areas";
import { BellButton } from "../../notifications";

const OVERLAP = 30;

function partOfDay(hour = new Date().getHours()) {
  if (hour >= 4 && hour < 12) return "morning";
  return hour >= 12 && hour < 19 ? "afternoon" : "evening";
}

/** The greeting, with the main `action` ({label, onPress}), if any, across its lower edge. */
export function HomeHeader({ action }) {
  const { t } = useTranslation("reporting");
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { user, org } = useMe();
  const own = (useAreas().data ?? []).filter(
    ({ id, active }) => active && user.areaIds.includes(id),
  );
  const place = own.length === 1 ? `${org.name} · ${own[0].name}` : org.name;
  return (
    <View>
      {useIsFocused() && <StatusBar style="dark" />}
      <LinearGradient
        colors={colors.gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.gradient, { paddingTop: insets.top + 8 }, action && styles.underAction]}
      >
        <View style={styles.words}>
          <Inline>
            <View style={styles.place}>
              <Text variant="label" color="onGradient">
                {user.guest ? t("guests:asGuest") : t("signedInAs", { name: user.displayName })}
              </Text>
              <Text variant="caption" color="onGradient">
                {place}
              </Text>
            </View>
            <BellButton color="onGradient" />
          </Inline>
          <Text role="heading" variant="display" color="onGradient">
            {t(`home.greeting.${partOfDay()}`)}
          </Text>
          <Text color="onGradient">{t("home.invitation")}</Text>
        </View>
      </LinearGradient>
      {action && (
        <View style={styles.actionRow}>
          <Card {...action} style={styles.action}>
            <IconTile name="add" size={34} />
            <Text variant="title" color="link" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Card>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  gradient: {
    paddingBottom: 22,
    borderBottomLeftRadius: radius.banner,
    borderBottomRightRadius: radius.banner,
  },
  underAction: { paddingBottom: OVERLAP + 18 },
  words: { ...columnStyle, gap: 2, paddingVertical: 0, paddingLeft: 20, paddingRight: 8 },
  place: { flex: 1 },
  actionRow: { ...columnStyle, marginTop: -OVERLAP, paddingVertical: 0 },
  action: {
    minHeight: OVERLAP * 2,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 8,
    borderRadius: OVERLAP,
    boxShadow: `0 6px 16px ${colors.shadow}, 0 2px 4px ${colors.shadow}`,
  },
  actionLabel: { flexShrink: 1, fontSize: 16 },
}));
