import { Children } from "react";
import { View } from "react-native";
import { makeStyles, radius } from "../assets/theme";
import { useCramped } from "../hooks/useWide";
import { Card } from "./Card";
import { Icon, IconTile } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** One card of rows with a hairline between them. */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

/** A row leads to another screen, unless it says whether it is unfolded. */
function chevronOf(expanded) {
  if (expanded === undefined) return "chevron-forward";
  return expanded ? "chevron-up" : "chevron-down";
}

export function Row({ icon, tone, left, label, hint, right, onPress, danger, flush, ...rest }) {
  const styles = useStyles();
  const cramped = useCramped();
  const mark = rest.role === "radio" || rest.role === "checkbox";
  const rightGoesBelow = cramped && !mark;
  const style = [styles.row, flush && styles.flush];
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={danger ? "red" : tone} /> : left}
      <View style={styles.words}>
        <Text variant="strong" color={danger ? "danger" : "text"}>
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
        {rightGoesBelow && right ? <View style={styles.below}>{right}</View> : null}
      </View>
      {!rightGoesBelow && right}
      {onPress && !rest.role && !cramped && (
        <Icon name={chevronOf(rest["aria-expanded"])} size={18} color="muted" />
      )}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style} {...rest}>
      {content}
    </Touchable>
  );
}

/** The whole row is the switch, so that it can be hit in gloves. */
export function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={Boolean(value)}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.knob} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { padding: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  flush: { paddingHorizontal: 0 },
  words: { flex: 1 },
  below: { alignItems: "flex-start", marginTop: 6 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary, alignItems: "flex-end" },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
