import { can } from "@osr/domain/access";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, CellText, Table } from "../../../components";
import { useChoice } from "../../../hooks/useChoice";
import { useMe } from "../../../hooks/useMe";
import { useGiveChosen } from "../hooks/useAction";
import { placeText } from "../lib/wording";
import { whenText } from "./ActionCard";
import { StateChip } from "./ActionState";
import { GiveDialog } from "./GiveDialog";

const columnsOf = (t, timezone) => [
  {
    title: t("duty:column.action"),
    grow: 1,
    cell: ({ title }) => <CellText variant="label">{title}</CellText>,
  },
  {
    title: t("duty:column.report"),
    width: 150,
    from: 740,
    cell: (action) => <CellText color="muted">{placeText(t, action)}</CellText>,
  },
  {
    title: t("owner"),
    width: 130,
    from: 520,
    cell: ({ owner }) => <CellText color="muted">{owner.displayName}</CellText>,
  },
  {
    title: t("duty:column.status"),
    width: 100,
    from: 900,
    cell: (action) => <StateChip of={action} />,
  },
  {
    title: t("dueDate"),
    width: 210,
    cell: (action) => (
      <CellText color={action.overdue ? "danger" : "muted"}>
        {whenText(t, action, timezone)}
      </CellText>
    ),
  },
];

function Together({ choice }) {
  const { t } = useTranslation("duty");
  const { user } = useMe();
  const [asking, setAsking] = useState(false);
  const give = useGiveChosen(choice);
  return (
    <>
      <Button label={t("take")} busy={give.isPending} onPress={() => give.mutate(user.id)} />
      <Button variant="secondary" label={t("handOver")} onPress={() => setAsking(true)} />
      {asking && (
        <GiveDialog
          title={t("handOver")}
          onGive={({ id }) => give.mutateAsync(id)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function ActionTable({ query, ...table }) {
  const { t } = useTranslation("actions");
  const { user, org } = useMe();
  const choice = useChoice(query);
  return (
    <Table
      {...{ query, choice }}
      columns={columnsOf(t, org.timezone)}
      nameOf={({ title }) => title}
      together={can(user, "triage") && <Together choice={choice} />}
      {...table}
    />
  );
}
