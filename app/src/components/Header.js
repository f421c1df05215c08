import { startTransition, useContext, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { makeStyles, TOUCH_TARGET } from "../assets/theme";
import { useCramped, useZoomed } from "../hooks/useWide";
import { IconButton } from "./Button";
import { ClosePane } from "./Panes";
import { ScreenPlace } from "./ScreenPlace";
import { Text } from "./Text";

/** Pushed screens get a back button. `onBack` replaces what it does; `null` removes it. */
export function Header({ title, left, right, onBack, maxWidth }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top: paddingTop, left: paddingLeft, right: paddingRight } = useSafeAreaInsets();
  const cramped = useCramped();
  const titleBelow = useZoomed() && Boolean(right);
  const { navigation, route } = useContext(ScreenPlace);
  const closePane = useContext(ClosePane);
  const pushed = route && !closePane && navigation.getState().type === "stack";
  const back = onBack === undefined ? pushed && navigation.goBack : onBack;
  useEffect(() => {
    // It redraws the navigator, which can wait until the screen is shown.
    if (route?.key && !closePane) startTransition(() => navigation.setOptions({ title }));
  }, [navigation, route?.key, title, closePane]);
  const close = closePane && <IconButton icon="close" label={t("putAway")} onPress={closePane} />;
  return (
    <View style={[styles.header, { paddingTop, paddingLeft, paddingRight }]}>
      <View style={[styles.row, titleBelow && styles.twoLines, { maxWidth }]}>
        <View style={styles.side}>
          {back ? (
            <IconButton icon="chevron-back" label={t("back")} onPress={back} />
          ) : (
            (left ?? close)
          )}
        </View>
        <Text
          role="heading"
          variant={cramped ? "heading" : "title"}
          color="primary"
          center
          style={titleBelow ? styles.below : styles.title}
        >
          {title}
        </Text>
        {(Boolean(right) || !cramped || !back) && (
          <View style={[styles.side, styles.end]}>{right}</View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { alignItems: "center", backgroundColor: colors.card },
  row: { width: "100%", flexDirection: "row", alignItems: "center", padding: 4 },
  side: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, flexDirection: "row" },
  end: { justifyContent: "flex-end" },
  title: { flex: 1 },
  twoLines: { flexWrap: "wrap", justifyContent: "space-between" },
  below: { width: "100%", order: 1 },
}));
