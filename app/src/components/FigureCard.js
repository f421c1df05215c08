import { StyleSheet } from "react-native";
import { typography } from "../assets/theme";
import { useTextScale } from "../hooks/useWide";
import { Card } from "./Card";
import { IconTile } from "./Icon";
import { Text } from "./Text";

/** Shares a wrapping row equally with its neighbours. `hintRoom` lines keep their figures level. */
export function FigureCard({ icon, tone, label, value, hints = [], hintRoom = 1, onPress, style }) {
  const figure = value ?? "–";
  const name = [`${label}: ${figure}`, ...hints].join(", ");
  const scale = useTextScale();
  const flexBasis = 96 * scale;
  return (
    <Card onPress={onPress} label={onPress && name} style={[styles.card, { flexBasis }, style]}>
      {icon && <IconTile name={icon} tone={tone} size={30} />}
      <Text variant="small" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="figure">{figure}</Text>
      {hints.length > 0 && (
        <Text
          variant="small"
          color="muted"
          style={{ minHeight: hintRoom * typography.small.lineHeight * scale }}
        >
          {hints.join("\n")}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, padding: 11, gap: 3 },
  label: { flexGrow: 1, marginTop: 3 },
});
