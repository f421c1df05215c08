import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { TOUCH_TARGET, useTheme } from "../../../assets/theme";
import { Icon, Inline, Text, Touchable } from "../../../components";
import { categoryLook } from "../../../constants/appearance";
import { formatNumber } from "../../../helpers/numbers";
import { heatOf } from "../lib/geometry";
import { ChartCard, useShortList } from "./ChartCard";

const FEW_AREAS = 5;
const ROOM_FOR_NAMES = 620;

/** On a narrow card each area's name sits above its cells, and the columns are named in a legend. */
export function HeatMap({ chart, onOpen }) {
  const [roomy, setRoomy] = useState(false);
  const [rows, showAll] = useShortList(chart.rows, FEW_AREAS);
  const line = roomy ? styles.beside : styles.above;
  const icon = ({ category }, size) => (
    <Icon name={categoryLook[category].icon} tone={categoryLook[category].tone} size={size} />
  );
  return (
    <ChartCard
      size="broad"
      title={chart.title}
      definition={chart.definition}
      onWidth={(width) => setRoomy(width >= ROOM_FOR_NAMES)}
    >
      <View aria-hidden style={line}>
        {roomy && <View style={styles.name} />}
        <Inline gap={4} align="flex-start" style={roomy && styles.cells}>
          {chart.categories.map((column) => (
            <View key={column.category} style={styles.column}>
              {icon(column, 20)}
              {roomy && (
                <Text variant="small" color="muted" center>
                  {column.label}
                </Text>
              )}
            </View>
          ))}
        </Inline>
      </View>
      {rows.map((row) => (
        <View key={row.cells[0].drill.areaId} style={line}>
          <Text variant={roomy ? "body" : "caption"} style={roomy && styles.name}>
            {row.label}
          </Text>
          <Inline gap={4} style={roomy && styles.cells}>
            {row.cells.map((cell) => (
              <Cell key={cell.label} cell={cell} peak={chart.peak} onOpen={onOpen} />
            ))}
          </Inline>
        </View>
      ))}
      {!roomy && (
        <Inline aria-hidden wrap style={styles.legend}>
          {chart.categories.map((column) => (
            <Inline key={column.category} gap={4}>
              {icon(column, 16)}
              <Text variant="small" color="muted">
                {column.label}
              </Text>
            </Inline>
          ))}
        </Inline>
      )}
      {showAll}
    </ChartCard>
  );
}

function Cell({ cell: { label, count, drill }, peak, onOpen }) {
  const { colors } = useTheme();
  const { opacity, ink } = heatOf(count, peak);
  const paint = count > 0 ? { fill: colors.accent, fillOpacity: opacity } : { fill: colors.page };
  return (
    <Touchable
      label={`${label}: ${formatNumber(count)}`}
      onPress={() => onOpen(drill)}
      style={styles.cell}
    >
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Rect width="100%" height="100%" rx={8} {...paint} />
      </Svg>
      <Text variant={count > 0 ? "label" : "caption"} color={ink}>
        {formatNumber(count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  above: { gap: 2 },
  beside: { flexDirection: "row", alignItems: "center", gap: 12 },
  name: { flex: 1 },
  cells: { flex: 4 },
  column: { flex: 1, alignItems: "center", gap: 2, marginTop: 4 },
  cell: { flex: 1, minHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
  legend: { marginTop: 6, columnGap: 12 },
});
