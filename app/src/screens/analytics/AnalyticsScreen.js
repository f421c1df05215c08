import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../api/errors";
import { Banner, QueryState, Screen, Stack } from "../../components";
import {
  ExportMenu,
  Filters,
  Overview,
  RangeSheet,
  useFilter,
  useOverview,
} from "../../features/analytics";
import { ChecksButton, FormFigureLinks } from "../../features/checks";
import { PackRows, usePrintPack } from "../../features/committee";
import { IndicatorsLink } from "../../features/indicators";
import { MatrixLink } from "../../features/hazards";

const GRID_WIDTH = 1240;

export default function AnalyticsScreen({ navigation }) {
  const { t } = useTranslation("analytics");
  const [filter, changeFilter] = useFilter();
  const [choosingDates, setChoosingDates] = useState(false);
  const query = useOverview(filter);
  const { data: overview, isPlaceholderData: outdated } = query;
  const { siteId, areaId, category } = filter;
  const view = overview && { from: overview.from, to: overview.to, siteId, areaId, category };
  const printing = usePrintPack(siteId);
  const packs = {
    busy: printing.isPending,
    rows: (close) => <PackRows printing={printing} onChosen={close} />,
  };
  const chooseDates = () => setChoosingDates(true);
  // While another filter loads, the old figures stay in sight but no longer match what would open.
  const open = (drill) => !outdated && navigation.navigate("Drilldown", { ...view, ...drill });
  return (
    <Screen
      title={t("title")}
      left={<ChecksButton filter={filter} />}
      right={
        overview &&
        !outdated && <ExportMenu more={packs} query={query} filter={{ siteId, areaId, category }} />
      }
      onRefresh={query.refetch}
      maxWidth={GRID_WIDTH}
    >
      <Filters filter={filter} onChange={changeFilter} onCustom={chooseDates} />
      {query.isRefetchError && query.error.kind !== "offline" && (
        <Banner
          tone="grey"
          title={t("stale")}
          message={errorText(query.error)}
          action={{ label: t("common:tryAgain"), onPress: query.refetch, busy: query.isFetching }}
        />
      )}
      <QueryState query={query}>
        {(data) => (
          <Stack aria-busy={outdated} style={outdated && { opacity: 0.5 }}>
            <Overview overview={data} onOpen={open} onChooseDates={chooseDates} />
          </Stack>
        )}
      </QueryState>
      <IndicatorsLink siteId={filter.siteId} />
      <FormFigureLinks filter={filter} />
      <MatrixLink filter={filter} />
      {choosingDates && (
        <RangeSheet
          range={overview}
          onChange={changeFilter}
          onClose={() => setChoosingDates(false)}
        />
      )}
    </Screen>
  );
}
