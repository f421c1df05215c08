import { OPEN_STATUSES } from "@osr/domain/model";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import {
  Button,
  CellText,
  Chip,
  Dialog,
  Icon,
  SelectField,
  SeverityChip,
  Table,
} from "../../../components";
import { useChoice } from "../../../hooks/useChoice";
import { useMe } from "../../../hooks/useMe";
import { useAreas } from "../../areas";
import { HandlerSheet } from "../../duty";
import { areaOptions, areaText, ReportAge, ReportStatusChip, useStepOnChosen } from "../../reports";
import { LateChip } from "./InboxChips";

/** A row has room for one warning, so it shows the most pressing. */
function Warning({ report }) {
  const { t } = useTranslation("triage");
  const open = OPEN_STATUSES.includes(report.status);
  const [flag, tone] =
    [
      open && report.dangerNow && ["dangerNow", "red"],
      report.overdue && ["overdue", "red"],
      report.needsAction && ["needsAction", "amber"],
      open && report.disputed && ["disputed", "amber"],
    ].find(Boolean) ?? [];
  return (
    <View>
      {flag ? <Chip label={t(`flag.${flag}`)} tone={tone} /> : <LateChip report={report} />}
    </View>
  );
}

function Summary({ report }) {
  const { t } = useTranslation("triage");
  return (
    <>
      <CellText variant="label" style={{ flexShrink: 1 }}>
        {report.summary}
      </CellText>
      {report.managementOnly && (
        <View role="img" aria-label={t("flag.managementOnly")}>
          <Icon name="lock-closed" size={14} tone="purple" />
        </View>
      )}
      <Warning report={report} />
    </>
  );
}

const text = (wordsOf) =>
  function cell(report) {
    return <CellText color="muted">{wordsOf(report)}</CellText>;
  };

const columnsOf = (t) => [
  { title: t("column.report"), grow: 1, cell: (report) => <Summary report={report} /> },
  {
    title: t("column.place"),
    width: 160,
    from: 480,
    cell: text((report) => `#${report.number} · ${areaText(t, report)}`),
  },
  {
    title: t("triage:filter.category"),
    width: 130,
    from: 1180,
    cell: text(({ category }) => t(`domain:category.${category}`)),
  },
  {
    title: t("column.severity"),
    width: 104,
    from: 600,
    cell: ({ severity }) => <SeverityChip severity={severity} />,
  },
  {
    title: t("column.status"),
    width: 130,
    from: 1040,
    cell: (report) => <ReportStatusChip report={report} />,
  },
  {
    title: t("column.handler"),
    width: 110,
    from: 700,
    cell: text(({ handler }) => handler?.displayName),
  },
  {
    title: t("column.sent"),
    width: 84,
    from: 880,
    cell: text((report) => <ReportAge report={report} />),
  },
];

function RouteDialog({ route, onClose }) {
  const { t } = useTranslation("duty");
  const areas = (useAreas().data ?? []).filter(({ active }) => active);
  const [areaId, setAreaId] = useState(null);
  const [error, setError] = useState();
  const confirm = () =>
    areaId ? route.mutateAsync(areaId).then(onClose) : setError(t("domain:problem.choose"));
  return (
    <Dialog
      icon="swap-horizontal"
      title={t("route.title")}
      message={t("route.hint")}
      confirmLabel={t("route.label")}
      busy={route.isPending}
      onConfirm={confirm}
      onClose={onClose}
    >
      <SelectField
        label={t("column.area")}
        options={areaOptions(areas)}
        error={areaId ? undefined : error}
        value={areaId}
        onChange={setAreaId}
      />
    </Dialog>
  );
}

function Together({ choice }) {
  const { t } = useTranslation("duty");
  const { user } = useMe();
  const [asking, setAsking] = useState(null);
  const give = useStepOnChosen(choice, "change_handler", ({ handler }, handlerId) => ({
    handlerId,
    from: handler?.id ?? null,
  }));
  const route = useStepOnChosen(choice, "correct", (report, areaId) => ({ areaId }));
  const close = () => setAsking(null);
  const secondary = { variant: "secondary", busy: give.isPending };
  return (
    <>
      <Button label={t("take")} busy={give.isPending} onPress={() => give.mutate(user.id)} />
      <Button {...secondary} label={t("handOver")} onPress={() => setAsking("handler")} />
      <Button {...secondary} label={t("route.label")} onPress={() => setAsking("area")} />
      {asking === "handler" && (
        <HandlerSheet reports={choice.chosen} onChange={give.mutate} onClose={close} />
      )}
      {asking === "area" && <RouteDialog route={route} onClose={close} />}
    </>
  );
}

export function InboxTable({ query, ...table }) {
  const { t } = useTranslation("duty");
  const choice = useChoice(query);
  return (
    <Table
      {...{ query, choice }}
      columns={columnsOf(t)}
      nameOf={({ number }) => `#${number}`}
      together={<Together choice={choice} />}
      {...table}
    />
  );
}
