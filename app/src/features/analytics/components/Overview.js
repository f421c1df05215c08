import { readingReach } from "@osr/domain/access";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Card,
  EmptyState,
  FigureCard,
  IconButton,
  Inline,
  Section,
  Sheet,
  Text,
} from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useWide } from "../../../hooks/useWide";
import { sectionsOf } from "../lib/charts";
import { headlinesOf, patternMethods, patternsOf } from "../lib/headlines";
import { formatRange } from "../lib/words";
import { HeatMap } from "./HeatMap";
import { Patterns } from "./Patterns";
import { RowsChart } from "./RowsChart";
import { TrendChart } from "./TrendChart";

const CHARTS = { trend: TrendChart, heat: HeatMap, rows: RowsChart };

// A long figure moves its card to the next line rather than break in two.
const roomFor = (value) => value.length > 5 && { flexBasis: 24 + 13 * value.length };

export function Overview({ overview, onOpen, onChooseDates }) {
  const { t } = useTranslation("analytics");
  const headlines = headlinesOf(overview);
  const figures = Object.values(headlines);
  const patterns = patternsOf(overview);
  const empty = overview.total === 0;
  const stillOwed = overview.openActions > 0 ? [headlines.overdue] : [];
  // A phone's first screen holds three figures, the first pattern and the trend.
  const wide = useWide();
  const leading = wide ? figures.length : 3;
  const sections = sectionsOf(overview);
  const trend = !wide && sections.find(({ id }) => id === "trend");
  if (readingReach(useMe().user).areaIds?.length === 0) {
    const words = { title: t("triage:empty.noAreas"), message: t("triage:empty.noAreasHint") };
    return <EmptyState icon="location" {...words} />;
  }
  return (
    <>
      <Figures figures={empty ? stillOwed : figures.slice(0, leading)} onOpen={onOpen} />
      {(!empty || patterns.length > 0) && <Patterns patterns={patterns} onOpen={onOpen} />}
      {trend && <Charts charts={trend.charts} onOpen={onOpen} />}
      {empty ? (
        <Card>
          <EmptyState
            icon="stats-chart"
            title={t("notEnough")}
            message={t("notEnoughHint")}
            action={{ label: t("filter.dates"), icon: "calendar", onPress: onChooseDates }}
          />
        </Card>
      ) : (
        <Figures figures={figures.slice(leading)} onOpen={onOpen} />
      )}
      <Meanings overview={overview} figures={figures} />
      {sections
        .filter((section) => section !== trend)
        .map(({ id, title, charts }) => (
          <Section key={id} title={title}>
            <Charts {...{ charts, onOpen }} />
          </Section>
        ))}
    </>
  );
}

function Charts({ charts, onOpen }) {
  return (
    <Inline wrap gap={12} align="stretch">
      {charts.map((chart) => {
        const Chart = CHARTS[chart.type];
        // Two rows of two look better than three and one.
        const size = charts.length === 4 ? "half" : undefined;
        return <Chart key={chart.id} {...{ chart, size, onOpen }} />;
      })}
    </Inline>
  );
}

function Figures({ figures, onOpen }) {
  if (figures.length === 0) return null;
  const hintRoom = Math.max(...figures.map(({ hints }) => hints.length));
  return (
    <Inline wrap align="stretch">
      {figures.map((figure) => (
        <FigureCard
          key={figure.label}
          {...figure}
          hintRoom={hintRoom}
          onPress={() => onOpen(figure.drill)}
          style={roomFor(figure.value)}
        />
      ))}
    </Inline>
  );
}

/** The dates compared, and a way to the definitions of what has no room for its own. */
function Meanings({ overview, figures }) {
  const { t } = useTranslation("analytics");
  const [open, setOpen] = useState(false);
  return (
    <Inline style={{ marginVertical: -10 }}>
      <Text variant="small" color="muted" style={{ flex: 1 }}>
        {`${formatRange(overview)}\n${t("comparedWith", { dates: formatRange(overview.previous) })}`}
      </Text>
      <IconButton
        icon="information-circle-outline"
        color="link"
        label={t("meanings")}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("meanings")} onClose={() => setOpen(false)}>
        {[...figures, ...patternMethods()].map(({ label, definition }) => (
          <View key={label}>
            <Text variant="strong">{label}</Text>
            <Text variant="caption" color="muted">
              {definition}
            </Text>
          </View>
        ))}
      </Sheet>
    </Inline>
  );
}
