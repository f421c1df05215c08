import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius, useTheme } from "../../../assets/theme";
import { Card, Inline, Section, Stack, Text } from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { nameOnScreen } from "../../reports";
import { timelineItems } from "../lib/timelineItems";

export function Timeline({ report }) {
  const { t } = useTranslation("triage");
  const styles = useStyles();
  const items = timelineItems(t, report);
  if (items.length === 0) return null;
  return (
    <Section title={t("timeline.title")}>
      <Card role="list" aria-label={t("timeline.title")} style={styles.card}>
        {items.map((item, index) => (
          <Item key={item.id} item={item} last={index === items.length - 1} />
        ))}
      </Card>
    </Section>
  );
}

function Item({ item, last }) {
  const { t } = useTranslation("triage");
  const styles = useStyles();
  const { tones } = useTheme();
  const { title, detail, note, by, nameHidden, at, tone } = item;
  const filled = tone && { backgroundColor: tones[tone].solid, borderColor: tones[tone].solid };
  return (
    <Inline role="listitem" align="stretch" gap={10}>
      <View style={styles.rail}>
        <View style={[styles.dot, filled]} />
        {!last && <View style={styles.line} />}
      </View>
      <Stack grow gap={2} style={!last && styles.spaced}>
        <Text variant={tone ? "strong" : "label"}>{title}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
        <Text variant="caption" color="muted">
          {[formatInstant(at), nameOnScreen(t, by, nameHidden)].filter(Boolean).join(" · ")}
        </Text>
        {note ? (
          <Text selectable style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Stack>
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0 },
  rail: { alignItems: "center", paddingTop: 4, gap: 4 },
  dot: {
    width: 12,
    height: 12,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  spaced: { paddingBottom: 14 },
  note: {
    marginTop: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
}));
