import { clockOf, CLOCKS } from "@osr/domain/incidents";
import { useTranslation } from "react-i18next";
import { Card, PagedList, Row, RowGroup, Screen, Text } from "../../components";
import { formatRange } from "../../features/analytics";
import { useAccidents, useYearAndSite } from "../../features/indicators";
import { clockText, eventDaysText, eventTitle } from "../../features/reports";
import { formatDay, todayIn } from "../../helpers/dates";
import { useMe } from "../../hooks/useMe";

function linesOf(t, { number, areaName, event, daysInRange }, figure, today) {
  const place = number ? `#${number} · ${areaName ?? t("domain:noArea")}` : t("records.hidden");
  if (!event) return [place];
  const clocks = Object.keys(CLOCKS).map(
    (name) => `${t(`events:clock.${name}`)}: ${clockText(clockOf(event, name, today), today)}`,
  );
  const counted = figure === "days" && t("records.inRange", { count: daysInRange });
  return [place, eventDaysText(event), counted, ...clocks].filter(Boolean);
}

/** The accidents behind an indicator. */
export default function AccidentsScreen({ route, navigation }) {
  const { t } = useTranslation("indicators");
  const today = todayIn(useMe().org.timezone);
  const { filter, place } = useYearAndSite();
  const { figure = "accidents", from = `${filter.year}-01-01`, to = today } = route.params ?? {};
  const query = useAccidents({ figure, from, to, siteId: filter.siteId });
  const total = query.data?.pages[0].total;
  const header = total !== undefined && (
    <Card style={{ gap: 2 }}>
      <Text role="heading" aria-level={2} variant="figure">
        {t(figure === "unrecorded" ? "records.reports" : "basis.frequency", { count: total })}
      </Text>
      <Text variant="caption">
        {[place, formatRange({ from, to })].filter(Boolean).join(" · ")}
      </Text>
    </Card>
  );
  const renderItem = (row) => (
    <RowGroup>
      <Row
        icon="medkit"
        tone="red"
        label={row.event ? eventTitle(row.event) : formatDay(row.on)}
        hint={linesOf(t, row, figure, today).join("\n")}
        onPress={row.reportId && (() => navigation.navigate("ReportDetail", { id: row.reportId }))}
      />
    </RowGroup>
  );
  return (
    <Screen title={t([`records.title.${figure}`, "title"])} scroll={false}>
      <PagedList
        {...{ query, header, renderItem }}
        keyOf={({ place: at }) => String(at)}
        empty={{
          title: t("records.none"),
          action: { label: t("common:back"), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
