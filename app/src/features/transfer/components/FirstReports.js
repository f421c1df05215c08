import { useTranslation } from "react-i18next";
import { Card, Chip, Inline, Section, SeverityChip, StatusChip, Text } from "../../../components";
import { formatDay } from "../../../helpers/dates";

const formatMoment = ({ day, time }) => [formatDay(day), time].filter(Boolean).join(", ");

function PreviewCard({ report }) {
  const { t } = useTranslation("transfer");
  const { key, resolved, action, updates } = report;
  const facts = [
    key && [t("field.key"), key],
    resolved && [t("field.resolved"), formatMoment(resolved)],
    action && [t("field.action"), action.title],
    action && [t("field.owner"), action.owner],
    action && [t("field.due"), formatDay(action.dueDate)],
    ...report.details.map(({ label, text }) => [label, text]),
  ];
  return (
    <Card>
      <Text variant="strong">{`${formatMoment(report)} · ${report.area ?? t("domain:noArea")}`}</Text>
      {report.text ? <Text>{report.text}</Text> : null}
      <Inline wrap gap={6}>
        {updates ? <Chip tone="blue" label={t("updates", { number: updates })} /> : null}
        <StatusChip status={report.status} />
        <Chip label={t(`domain:category.${report.category}`)} />
        <SeverityChip severity={report.severity} />
      </Inline>
      {facts.filter(Boolean).map(([label, text], at) => (
        <Text key={at} variant="caption" color="muted">{`${label}: ${text}`}</Text>
      ))}
    </Card>
  );
}

/** The first new or changed reports, with every field as it will be stored. */
export function FirstReports({ preview }) {
  const { t } = useTranslation("transfer");
  return (
    <Section title={t("firstReports")}>
      {preview.map((report) => (
        <PreviewCard key={report.row} report={report} />
      ))}
    </Section>
  );
}
