import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Inline, QueryState, Screen, Stack } from "../../../components";
import { FilterPill, Filters, RangeSheet, RowsChart } from "../../analytics";

const GRID_WIDTH = 1240;

/**
 * Figures under the overview's filters and a choice of form. `chartsOf` and `above` are given the
 * query's data, and `onOpen` a row's drill-down.
 */
export function FiguresScreen({ title, query, filter, onFilter, forms, chartsOf, above, onOpen }) {
  const { t } = useTranslation("checks");
  const [choosingDates, setChoosingDates] = useState(false);
  const outdated = query.isPlaceholderData;
  return (
    <Screen title={title} onRefresh={query.refetch} maxWidth={GRID_WIDTH}>
      <Filters filter={filter} onChange={onFilter} onCustom={() => setChoosingDates(true)}>
        <FilterPill
          title={t("form")}
          options={forms.map(({ id, title: label }) => ({ value: id, label }))}
          value={filter.templateId}
          onChange={(templateId) => onFilter({ templateId })}
        />
      </Filters>
      <QueryState query={query}>
        {(data) => (
          <Stack aria-busy={outdated} style={outdated && { opacity: 0.5 }}>
            {above?.(data)}
            <Inline wrap gap={12} align="stretch">
              {chartsOf(data).map((chart) => (
                <RowsChart key={chart.id} {...{ chart, onOpen }} />
              ))}
            </Inline>
          </Stack>
        )}
      </QueryState>
      {choosingDates && (
        <RangeSheet
          range={query.data}
          onChange={onFilter}
          onClose={() => setChoosingDates(false)}
        />
      )}
    </Screen>
  );
}
