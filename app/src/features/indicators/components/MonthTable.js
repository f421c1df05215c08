import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, TOUCH_TARGET } from "../../../assets/theme";
import { Chip, Inline, RowGroup, Text, Touchable } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { useCramped } from "../../../hooks/useWide";
import { indicatorText } from "../lib/words";

/** What a rate was worked out from. */
const COUNTS = {
  frequency: (period) => period.accidents,
  severity: (period) => period.lostDays + period.chargedDays,
  fatalShare: (period) => period.accidents,
};

function Cell({ name, period, when, onOpen }) {
  const { t } = useTranslation("indicators");
  const styles = useStyles();
  const value = indicatorText(name, period[name]);
  const count = COUNTS[name]?.(period);
  const basis = count > 0 && t(`basis.${name}`, { count, number: formatNumber(count) });
  const verdict = period.verdicts[name] && t(`verdict.${period.verdicts[name]}`);
  return (
    <Touchable
      label={[`${when}: ${value}`, basis, verdict].filter(Boolean).join(", ")}
      onPress={() => onOpen(name, period)}
      style={styles.cell}
    >
      <Inline wrap gap={6}>
        <Text variant="strong">{value}</Text>
        {verdict && (
          <Chip label={verdict} tone={period.verdicts[name] === "met" ? "green" : "red"} />
        )}
      </Inline>
      {basis && (
        <Text variant="small" color="muted">
          {basis}
        </Text>
      )}
    </Touchable>
  );
}

/** One indicator, month by month and for the whole year, beside the year before. */
export function MonthTable({ name, figures, onOpen }) {
  const { t } = useTranslation("indicators");
  const styles = useStyles();
  // In large text the month takes a line of its own, above its two figures.
  const month = { width: useCramped() ? "100%" : 56 };
  const years = [figures, figures.previous];
  const line = (label, cells) => (
    <Inline key={label} wrap gap={4} style={styles.line}>
      <Text variant="label" color="muted" style={month}>
        {label}
      </Text>
      {cells}
    </Inline>
  );
  const lineOf = (label, periodIn) =>
    line(
      label,
      years.map((year) => (
        <Cell
          key={year.year}
          period={periodIn(year)}
          when={`${label} ${year.year}`}
          {...{ name, onOpen }}
        />
      )),
    );
  return (
    <RowGroup>
      {line(
        "",
        years.map(({ year }) => (
          <View key={year} style={styles.cell}>
            <Text variant="label">{year}</Text>
          </View>
        )),
      )}
      {figures.months.map(({ from }, index) =>
        lineOf(formatDay(from, "MMM"), (year) => year.months[index]),
      )}
      {lineOf(t("year"), (year) => year)}
    </RowGroup>
  );
}

const useStyles = makeStyles(() => ({
  line: { paddingHorizontal: 14 },
  cell: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: "center", paddingVertical: 4 },
}));
