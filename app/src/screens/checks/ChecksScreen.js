import { can } from "@osr/domain/access";
import { useTranslation } from "react-i18next";
import { PagedList, Screen, Segments, Text } from "../../components";
import { formatRange, useFilterNames } from "../../features/analytics";
import { CheckCard, CheckExports, useChecks } from "../../features/checks";
import { useChecklists } from "../../features/forms";
import { useMe } from "../../hooks/useMe";

/** The checks that its address picks. `about` words the question that they failed, if one led here. */
export default function ChecksScreen({ route, navigation }) {
  const { t } = useTranslation("checks");
  const { about, ...filter } = route.params ?? {};
  const query = useChecks(filter);
  const names = useFilterNames(filter);
  const form = useChecklists().find(({ id }) => id === filter.templateId);
  const results = [
    { value: undefined, label: t("all") },
    { value: "true", label: t("checking:passed"), tone: "green" },
    { value: "false", label: t("checking:failed"), tone: "red" },
  ];
  const dates = filter.from && filter.to && formatRange(filter);
  const scope = [about, form?.title, ...Object.values(names), dates].filter(Boolean).join(" · ");
  const result = filter.passed && results.find(({ value }) => value === filter.passed)?.label;
  const header = (
    <>
      {scope ? <Text variant="caption">{scope}</Text> : null}
      {!filter.questionId && (
        <Segments
          label={t("result")}
          options={results}
          value={filter.passed}
          onChange={(passed) => navigation.setParams({ passed })}
        />
      )}
    </>
  );
  const handles = can(useMe().user, "viewAnalytics") && !filter.mine;
  return (
    <Screen
      title={handles ? t("title") : t("checking:mine")}
      right={
        handles && (
          <CheckExports filter={filter} scope={[scope, result].filter(Boolean).join(" · ")} />
        )
      }
      scroll={false}
    >
      <PagedList
        {...{ query, header }}
        renderItem={(check) => (
          <CheckCard
            check={check}
            onPress={() => navigation.navigate("CheckDetail", { id: check.id })}
          />
        )}
        empty={{ icon: "clipboard", title: t("empty"), message: t("emptyHint") }}
      />
    </Screen>
  );
}
