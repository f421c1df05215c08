import { OPEN_STATUSES } from "@osr/domain/model";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { ChoiceChips, PagedList, Screen, SearchField, Segments, Text } from "../../components";
import { ActionCard, useActions } from "../../features/actions";
import { PackButton } from "../../features/committee";
import { ReportCard, useReports } from "../../features/reports";
import { useDebounced } from "../../hooks/useDebounced";

const LONGEST_SEARCH = 200;

const FILTERS = {
  reports: { open: { status: OPEN_STATUSES }, all: {} },
  actions: { open: { status: "open" }, overdue: { overdue: true }, done: { status: "done" } },
};

function Reports({ filter, header, empty, navigation }) {
  const { t } = useTranslation("triage");
  const [search, setSearch] = useState("");
  // This list is shown at meetings, where a member's own reports for management must not appear.
  const query = useReports({ ...filter, withoutOwn: true, q: useDebounced(search.trim()) });
  const open = useCallback(({ id }) => navigation.navigate("ReportDetail", { id }), [navigation]);
  return (
    <PagedList
      {...{ query, empty }}
      header={
        <>
          {header}
          <SearchField
            label={t("inbox.search")}
            maxLength={LONGEST_SEARCH}
            value={search}
            onChange={setSearch}
          />
        </>
      }
      renderItem={(report) => <ReportCard report={report} onPress={open} />}
    />
  );
}

const Actions = ({ filter, header, empty }) => (
  <PagedList
    {...{ header, empty }}
    query={useActions(filter)}
    renderItem={(action) => <ActionCard action={action} />}
  />
);

/** Every area's reports and actions, to read. The Inbox holds only what a person handles. */
export default function CommitteeScreen({ route, navigation }) {
  const { t } = useTranslation("committee");
  const kind = route.params?.kind === "actions" ? "actions" : "reports";
  const offered = Object.keys(FILTERS[kind]);
  const which = offered.find((name) => name === route.params?.which) ?? "open";
  const List = kind === "actions" ? Actions : Reports;
  const header = (
    <>
      <Text variant="caption" color="muted">
        {t("intro")}
      </Text>
      <Segments
        label={t("title")}
        options={Object.keys(FILTERS).map((value) => ({ value, label: t(`${value}.title`) }))}
        value={kind}
        onChange={(value) => navigation.setParams({ kind: value })}
      />
      <ChoiceChips
        label={t("column.status")}
        options={offered.map((value) => ({ value, label: t(`${kind}.${value}`) }))}
        value={which}
        onChange={(value) => navigation.setParams({ which: value })}
      />
    </>
  );
  const empty = { icon: "search", title: t("empty"), message: t("emptyHint") };
  return (
    <Screen title={t("title")} right={<PackButton />} scroll={false}>
      <List filter={FILTERS[kind][which]} {...{ header, empty, navigation }} />
    </Screen>
  );
}
