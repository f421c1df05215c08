import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Line, Rect, Text as SvgText } from "react-native-svg";
import { typography, useTheme } from "../../../assets/theme";
import { Button, Text, Touchable } from "../../../components";
import { useTextScale } from "../../../hooks/useWide";
import { countRows } from "../lib/charts";
import { AXIS_FONT, layOutTrend, trendPaint } from "../lib/geometry";
import { say } from "../lib/words";
import { ChartCard } from "./ChartCard";
import { Rows } from "./RowsChart";

// WCAG's least target. Narrower bars still answer a tap, but keyboards and screen readers use the list.
const LEAST_TARGET = 24;
const POINTER_ONLY = { "aria-hidden": true, tabIndex: -1 };

export function TrendChart({ chart, onOpen }) {
  const [width, setWidth] = useState(300);
  const [listed, setListed] = useState(false);
  const scale = useTextScale();
  const height = (width > 520 ? 210 : 164) * scale;
  const layout = layOutTrend(chart.overview, width, height, scale);
  const rows = countRows(layout.bars, ({ label, range }) => ({
    label,
    drill: { figure: "total", ...range },
  }));
  return (
    <ChartCard
      size="broad"
      title={layout.title}
      definition={`${chart.definition} ${layout.note}`}
      // A hidden screen measures as nothing.
      onWidth={(measured) => measured > 0 && setWidth(measured)}
    >
      <View style={{ height }}>
        <Plot {...{ layout, width, height, scale }} />
        {layout.bars.map(({ label, slot }, index) => (
          <Touchable
            key={label}
            label={`${label}: ${rows[index].value}`}
            onPress={() => onOpen(rows[index].drill)}
            style={[styles.bar, slot]}
            {...(slot.width < LEAST_TARGET && POINTER_ONLY)}
          />
        ))}
      </View>
      <View style={styles.foot}>
        <Text variant="small" color="muted" style={styles.summary}>
          {layout.summary}
        </Text>
        <Button
          variant="plain"
          label={say(listed ? "trend.hideList" : "trend.showList")}
          aria-expanded={listed}
          onPress={() => setListed(!listed)}
          style={styles.toggle}
        />
      </View>
      {listed && <Rows rows={rows} onOpen={onOpen} />}
    </ChartCard>
  );
}

function Plot({ layout: { bars, grid, left }, width, height, scale }) {
  const { colors } = useTheme();
  const label = ({ x, y, text }, textAnchor = "middle", variant = "small") => (
    <SvgText
      {...{ x, y, textAnchor }}
      fontFamily={typography[variant].fontFamily}
      fontSize={AXIS_FONT * scale}
      fill={colors.muted}
    >
      {text}
    </SvgText>
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        {grid.map(({ y, text }) => (
          <G key={text}>
            <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.border} />
            {label({ x: left - 8, y: y + 4 * scale, text }, "end")}
          </G>
        ))}
        {bars.map((bar) => (
          <G key={bar.label}>
            {bar.count > 0 && <Rect rx={4} {...bar.box} {...trendPaint(bar, colors)} />}
            {bar.value && label(bar.value, "middle", "tag")}
            {bar.date && label(bar.date)}
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, bottom: 0 },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 16,
    marginBottom: -8,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  toggle: { paddingHorizontal: 4 },
});
