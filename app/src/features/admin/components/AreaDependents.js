import { useTranslation } from "react-i18next";
import { Banner, QueryState, Text } from "../../../components";
import { useAreaDependents } from "../hooks/useAreaDependents";

function linesOf(t, { members, withNoOtherArea, openReports, openActions, schedules }) {
  const { count, names } = withNoOtherArea;
  const listed = names.join(", ") + (count > names.length ? "…" : "");
  const line = (key, number, values) =>
    number > 0 && t(`areas.dependents.${key}`, { count: number, ...values });
  return [
    line("stranded", count, { names: listed }),
    line("members", members - count),
    line("reports", openReports),
    line("actions", openActions),
    line("schedules", schedules.length, { titles: [...new Set(schedules)].join(", ") }),
  ].filter(Boolean);
}

/** What retiring an area would leave behind. */
export function AreaDependents({ areaId }) {
  const { t } = useTranslation("admin");
  return (
    <QueryState query={useAreaDependents(areaId)}>
      {(dependents) => (
        <Banner tone="amber" icon="warning" title={t("areas.dependents.title")}>
          {[...linesOf(t, dependents), t("areas.dependents.posters")].map((line) => (
            <Text key={line} variant="caption" tone="amber">
              {line}
            </Text>
          ))}
        </Banner>
      )}
    </QueryState>
  );
}
