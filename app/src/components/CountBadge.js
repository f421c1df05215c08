import { View } from "react-native";
import { makeStyles, radius } from "../assets/theme";
import { Text } from "./Text";

/** Sits on an icon's corner. The control's own label must carry the count. */
export function CountBadge({ count }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="tag" color="onBadge" maxFontSizeMultiplier={1.3}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    position: "absolute",
    top: -6,
    left: 13,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.badge,
  },
}));
