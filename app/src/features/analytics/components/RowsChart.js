import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { TOUCH_TARGET, useTheme } from "../../../assets/theme";
import { Icon, Inline, Text, Touchable } from "../../../components";
import { useCramped } from "../../../hooks/useWide";
import { trackWidth } from "../lib/geometry";
import { ChartCard, useShortList } from "./ChartCard";

const FEW_ROWS = 5;
const TRACK = { height: 6, rx: 3 };

export function RowsChart({ chart, size, onOpen }) {
  const [rows, showAll] = useShortList(chart.rows, FEW_ROWS);
  return (
    <ChartCard title={chart.title} definition={chart.definition} size={size}>
      {rows.length > 0 ? (
        <Rows rows={rows} onOpen={onOpen} />
      ) : (
        <Text variant="caption" color="muted" center style={styles.empty}>
          {chart.empty}
        </Text>
      )}
      {showAll}
    </ChartCard>
  );
}

/** Each row reads as its own text equivalent, and opens what it counts if there is `onOpen`. */
export function Rows({ rows, onOpen }) {
  const cramped = useCramped();
  const hintBeside = (row) => row.share !== undefined && !cramped;
  const Line = onOpen ? Touchable : View;
  const pressing = (row) =>
    onOpen && {
      label: [`${row.label}: ${row.value}`, row.hint].filter(Boolean).join(", "),
      onPress: () => onOpen(row.drill),
    };
  return (
    <View>
      {rows.map((row, index) => (
        <Line key={index} {...pressing(row)} style={styles.row}>
          <Inline>
            <View style={styles.words}>
              <Text>{row.label}</Text>
              {!hintBeside(row) && <Note>{row.hint}</Note>}
            </View>
            {hintBeside(row) && <Note>{row.hint}</Note>}
            <Text variant="heading">{row.value}</Text>
            {row.share === undefined && <Icon name="chevron-forward" size={16} color="muted" />}
          </Inline>
          {row.share !== undefined && <Track row={row} />}
          <Note>{row.definition}</Note>
        </Line>
      ))}
    </View>
  );
}

function Note({ children }) {
  if (!children) return null;
  return (
    <Text variant="small" color="muted">
      {children}
    </Text>
  );
}

function Track({ row: { share, tone, highest } }) {
  const { colors, tones } = useTheme();
  const fill = tone ? tones[tone].solid : colors[highest ? "primary" : "accent"];
  return (
    <Svg aria-hidden width="100%" height={TRACK.height}>
      <Rect width="100%" fill={colors.track} {...TRACK} />
      <Rect width={trackWidth(share)} fill={fill} {...TRACK} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: "center", gap: 4, paddingVertical: 6 },
  words: { flex: 1 },
  empty: { marginVertical: "auto", paddingVertical: 20 },
});
