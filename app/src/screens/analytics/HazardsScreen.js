import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { PagedList, Screen, Segments, Text } from "../../components";
import { Filters, RangeSheet, useFilter } from "../../features/analytics";
import { HazardCard, MatrixExport, useHazards } from "../../features/hazards";
import { ReportCard } from "../../features/reports";
import { formatNumber } from "../../helpers/numbers";

export default function HazardsScreen({ route, navigation }) {
  const { t } = useTranslation("hazards");
  const [filter, changeFilter] = useFilter();
  const [choosingDates, setChoosingDates] = useState(false);
  const view = route.params?.view === "unassessed" ? "unassessed" : "assessed";
  const query = useHazards({ ...filter, assessed: view === "assessed" });
  const waiting = query.data?.pages[0].unassessed;
  const open = useCallback(({ id }) => navigation.navigate("ReportDetail", { id }), [navigation]);
  const header = (
    <>
      <Filters filter={filter} onChange={changeFilter} onCustom={() => setChoosingDates(true)} />
      <Segments
        label={t("title")}
        options={[
          { value: "assessed", label: t("assessed.name") },
          {
            value: "unassessed",
            label: [t("unassessed.name"), waiting && formatNumber(waiting)]
              .filter(Boolean)
              .join(" · "),
          },
        ]}
        value={view}
        onChange={(chosen) => navigation.setParams({ view: chosen })}
      />
      <Text variant="caption" color="muted">
        {t(`${view}.definition`)}
      </Text>
    </>
  );
  return (
    <Screen title={t("title")} scroll={false} right={<MatrixExport filter={filter} />}>
      <PagedList
        {...{ query, header }}
        renderItem={(item) =>
          item.risk ? (
            <HazardCard hazard={item} onPress={open} />
          ) : (
            <ReportCard report={item} onPress={open} />
          )
        }
        empty={{ icon: "warning", title: t(`${view}.empty`), message: t(`${view}.emptyHint`) }}
      />
      {choosingDates && (
        <RangeSheet
          range={filter}
          onChange={changeFilter}
          onClose={() => setChoosingDates(false)}
        />
      )}
    </Screen>
  );
}
