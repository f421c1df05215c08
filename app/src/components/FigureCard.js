import { StyleSheet } from "react-native";
import { useTextScale } from "../hooks/useWide";
import { Card } from "./Card";
import { IconTile } from "./Icon";
import { Text } from "./Text";

/** Shares a wrapping row equally with its neighbours. */
export function FigureCard({ icon, tone, label, value, hint, onPress, style }) {
  const figure = value ?? "–";
  const name = [`${label}: ${figure}`, hint].filter(Boolean).join(", ");
  const flexBasis = 96 * useTextScale();
  return (
    <Card onPress={onPress} label={onPress && name} style={[styles.card, { flexBasis }, style]}>
      {icon && <IconTile name={icon} tone={tone} size={30} />}
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="figure">{figure}</Text>
      {hint ? (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: 11, gap: 3 },
  label: { flexGrow: 1, marginTop: 3 },
});
