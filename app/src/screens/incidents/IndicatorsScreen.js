import { asksBeyond, can, readingReach } from "@osr/domain/access";
import { INDICATORS } from "@osr/domain/indicators";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  ChoiceChips,
  Inline,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  SelectField,
  Stack,
  Text,
} from "../../components";
import {
  MonthTable,
  recordsOf,
  useIndicators,
  useYearAndSite,
  YearFigures,
} from "../../features/indicators";
import { useMe } from "../../hooks/useMe";
import { useTextScale } from "../../hooks/useWide";

const YEARS_OFFERED = 10;

function Filters({ onChange }) {
  const { t } = useTranslation("indicators");
  const scale = useTextScale();
  const reach = readingReach(useMe().user);
  const { filter, thisYear, sites } = useYearAndSite();
  const years = Array.from({ length: YEARS_OFFERED }, (_, back) => String(thisYear - back));
  const own = sites.filter(
    ({ id, areaIds }) => !asksBeyond(reach, { siteId: id, siteAreaIds: areaIds }),
  );
  return (
    <Inline wrap align="flex-start">
      <Stack style={{ flexGrow: 1, flexBasis: 100 * scale }}>
        <SelectField
          label={t("year")}
          searchable={false}
          options={years.map((year) => ({ value: year, label: year }))}
          value={filter.year}
          onChange={(year) => onChange({ year })}
        />
      </Stack>
      {own.length > 0 && (
        <Stack style={{ flexGrow: 2, flexShrink: 1, flexBasis: 200 * scale }}>
          <SelectField
            label={t("site")}
            options={[
              { value: "", label: t("allSites") },
              ...own.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filter.siteId ?? ""}
            onChange={(siteId) => onChange({ siteId: siteId || undefined })}
          />
        </Stack>
      )}
    </Inline>
  );
}

/** Says why a figure is a dash, or is lower than the truth. */
function Gaps({ figures, onOpen, onHeadcounts }) {
  const { t } = useTranslation("indicators");
  const { months, today, partial, unrecorded } = figures;
  // A headcount for the months before the first record would only water the year's rates down.
  const first = months.find((one) => one.reports || one.accidents || one.lostDays || one.workers);
  const unstaffed = months.filter(
    ({ from, workers }) => first && first.from <= from && from <= today && !workers,
  ).length;
  return (
    <>
      {unrecorded > 0 && (
        <Banner
          tone="red"
          icon="medkit"
          title={t("unrecorded", { count: unrecorded })}
          message={t("unrecordedHint")}
          onPress={() => onOpen("unrecorded", figures)}
        />
      )}
      {partial && <Banner tone="blue" message={t("partial")} />}
      {!partial && unstaffed > 0 && (
        <Banner
          tone="amber"
          icon="people"
          title={t("unstaffed", { count: unstaffed })}
          message={t("unstaffedHint")}
          onPress={onHeadcounts}
        />
      )}
    </>
  );
}

export default function IndicatorsScreen({ navigation }) {
  const { t } = useTranslation("indicators");
  const sets = can(useMe().user, "setTargets");
  const { filter } = useYearAndSite();
  const query = useIndicators(filter);
  const [name, setName] = useState(INDICATORS[0]);
  const onOpen = (figure, period) =>
    navigation.navigate(...recordsOf(figure, period, filter.siteId));
  const onHeadcounts = sets ? () => navigation.navigate("Headcounts", filter) : undefined;
  return (
    <Screen title={t("title")} onRefresh={query.refetch}>
      <Filters onChange={navigation.setParams} />
      <QueryState query={query}>
        {(figures) => (
          <>
            <Gaps {...{ figures, onOpen, onHeadcounts }} />
            <Section quiet title={t("wholeYear")}>
              <YearFigures {...{ figures, onOpen }} />
            </Section>
            <Section title={t("byMonth")}>
              <ChoiceChips
                label={t("byMonth")}
                options={INDICATORS.map((value) => ({ value, label: t(`name.${value}`) }))}
                value={name}
                onChange={setName}
              />
              <Text variant="caption" color="muted">
                {t(`definition.${name}`)}
              </Text>
              <MonthTable {...{ name, figures, onOpen }} />
              <Text variant="caption" color="muted">
                {t("silence")}
              </Text>
            </Section>
          </>
        )}
      </QueryState>
      {sets && (
        <RowGroup>
          <Row icon="people" tone="blue" label={t("headcounts.title")} onPress={onHeadcounts} />
          <Row
            icon="flag"
            tone="green"
            label={t("targets.title")}
            onPress={() => navigation.navigate("Targets")}
          />
          <Row
            icon="time"
            tone="amber"
            label={t("deadlines.title")}
            onPress={() => navigation.navigate("IncidentDeadlines")}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
