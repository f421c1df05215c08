import { View } from "react-native";
import { makeStyles, radius, TOUCH_TARGET, useTheme } from "../assets/theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Options may carry a `count` and a `tone` for their dot. They wrap, so none is ever hidden. */
export function Segments({ label, options, value, onChange }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.thumb]}
          >
            {option.tone && (
              <View style={[styles.dot, { backgroundColor: tones[option.tone].solid }]} />
            )}
            <Text variant="label" color={chosen ? "text" : "muted"}>
              {[option.label, option.count].filter((part) => part != null).join(" ")}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.field + 3,
    backgroundColor: colors.track,
  },
  // The border in the track's colour is the gap around the thumb, and still counts as target.
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: radius.field + 3,
    borderWidth: 3,
    borderColor: colors.track,
  },
  thumb: { backgroundColor: colors.thumb },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
}));
