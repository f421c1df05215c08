import { OPEN_STATUSES } from "@osr/domain/model";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, CategoryTile, Chip, Inline, Text } from "../../../components";
import { formatDay, formatElapsed } from "../../../helpers/dates";
import { useNow } from "../../../hooks/useNow";
import { areaText, formText } from "../lib/wording";
import { ReportFlags, ReportStatusChip } from "./ReportFlags";

/** What sets a kind apart in a list: a hazard's class, or a training topic that is not the title. */
function kindLabel(t, { hazardClass, topicLabel, summary }) {
  if (hazardClass) return t(`domain:hazardClass.${hazardClass}`);
  return topicLabel === summary ? null : topicLabel;
}

function Waited({ since }) {
  useNow();
  return formatElapsed(since);
}

/** How long an open report has waited, or else the day on which it was sent. */
export const ReportAge = ({ report: { status, submittedAt } }) =>
  OPEN_STATUSES.includes(status) ? <Waited since={submittedAt} /> : formatDay(submittedAt);

/**
 * A row of GET /reports. `onPress` gets the report, so that one function can serve a whole list,
 * and so does `Extra`, a component that adds a chip.
 */
export const ReportCard = memo(function ReportCard({ report, onPress, Extra }) {
  const { t } = useTranslation("triage");
  const { number, category, status } = report;
  const kind = kindLabel(t, report);
  const form = report.summary !== report.formTitle && formText(report);
  const unanswered = (report.dangerNow || report.hurt) && status === "submitted";
  return (
    <Card onPress={() => onPress(report)} tone={unanswered ? "red" : undefined}>
      <Inline gap={10}>
        <CategoryTile category={category} />
        <View style={styles.grow}>
          <Text variant="strong" numberOfLines={2}>
            {report.summary}
          </Text>
          {form ? (
            <Text variant="caption" numberOfLines={2}>
              {form}
            </Text>
          ) : null}
          <Text variant="caption" color="muted">
            {`#${number} · ${t(`domain:category.${category}`)} · ${areaText(t, report)}`}
          </Text>
        </View>
      </Inline>
      <Inline align="flex-end">
        <Inline wrap gap={6} style={styles.grow}>
          <ReportStatusChip report={report} />
          <ReportFlags report={report} />
          {kind ? <Chip label={kind} /> : null}
          {Extra && <Extra report={report} />}
        </Inline>
        <Text variant="caption" color="muted" style={styles.time}>
          <ReportAge report={report} />
        </Text>
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  time: { maxWidth: "35%", marginBottom: 3, textAlign: "right" },
});
