import { DAY } from "@osr/domain/status";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { Card, Chip, PagedList, Row, RowGroup, Screen, Segments, Text } from "../../components";
import { ActionCard } from "../../features/actions";
import {
  formatDays,
  formatHours,
  formatRange,
  say,
  useFilterNames,
  useRecords,
} from "../../features/analytics";
import { ReportCard } from "../../features/reports";
import { formatDay } from "../../helpers/dates";
import { formatNumber } from "../../helpers/numbers";

const KINDS = ["reports", "actions", "reminders"];
const WITHOUT_RANGE = ["overdue", "backlog", "openSerious", "stalled", "recurring"];
const TWO_SIDED = ["onTime", "fixWorked", "disputed"];

/** The records that one figure counts. `about` names the pattern that led here, if any. */
export default function DrilldownScreen({ route, navigation }) {
  const { t } = useTranslation("analytics");
  const { kind: asked, title, about, ...search } = { figure: "total", ...route.params };
  const kind = KINDS.find((each) => each === asked) ?? "reports";
  const { figure, key, from, to } = search;
  const query = useRecords(kind, search);
  const otherSide = TWO_SIDED.includes(figure) && key === "false";
  const heading = otherSide ? `otherSide.${figure}.name` : `figure.${figure}`;
  const meaning = otherSide ? `otherSide.${figure}.definition` : `listed.${figure}`;
  const total = query.data?.pages[0].total;
  const names = useFilterNames(search);
  const dates = WITHOUT_RANGE.includes(figure) || !from || !to ? null : formatRange(search);
  const openReport = useCallback(
    ({ id }) => navigation.navigate("ReportDetail", { id }),
    [navigation],
  );
  const renderItem = {
    reports: (report) => (
      <ReportCard
        report={report}
        onPress={openReport}
        Extra={figure === "fixed" ? DaysTaken : undefined}
      />
    ),
    actions: (action) => <ActionCard action={action} />,
    reminders: (occurrence) => <Occurrence {...occurrence} />,
  }[kind];
  const header = total !== undefined && (
    <>
      <Card style={{ gap: 2 }}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text role="heading" aria-level={2} variant="figure">
          {say([`counted.${figure}`, `counted.${kind}`], { count: total })}
        </Text>
        <Text variant="caption">
          {[names.site, names.area, names.category, dates].filter(Boolean).join(" · ")}
        </Text>
        <Text variant="caption" color="muted">
          {t([meaning, `definition.${about ?? figure}`, "definition.total"])}
        </Text>
      </Card>
      {TWO_SIDED.includes(figure) && (
        <Segments
          label={t(`figure.${figure}`)}
          options={["true", "false"].map((value) => ({
            value,
            label: t(`side.${figure}.${value}`),
          }))}
          value={key}
          onChange={(value) => navigation.setParams({ key: value })}
        />
      )}
    </>
  );
  return (
    <Screen title={t([`${about}.name`, heading, "title"])} scroll={false}>
      <PagedList
        {...{ query, header, renderItem }}
        keyOf={(item) => item.id ?? item.scheduleId + item.dueAt}
        empty={{
          title: t("nothingCounted"),
          action: { label: t("common:back"), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}

function DaysTaken({ report: { submittedAt, resolvedAt } }) {
  if (!resolvedAt) return null;
  const days = (Date.parse(resolvedAt) - Date.parse(submittedAt)) / DAY;
  const time = days < 1 ? formatHours(days * 24) : formatDays(days);
  return <Chip tone="blue" icon="timer" label={say("took", { time })} />;
}

function Occurrence({ title, dueAt, answered, due }) {
  const share = say("outOf", { count: answered, of: formatNumber(due) });
  return (
    <RowGroup>
      <Row
        icon="alarm"
        tone="amber"
        label={title}
        hint={formatDay(dueAt)}
        right={<Text variant="heading">{share}</Text>}
      />
    </RowGroup>
  );
}
