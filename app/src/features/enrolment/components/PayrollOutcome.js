import { MOST_DEACTIVATIONS } from "@osr/domain/enrolment";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import {
  Banner,
  Button,
  Chip,
  Dialog,
  FigureCard,
  Inline,
  Row,
  RowGroup,
  Section,
  SwitchRow,
  Text,
  toast,
} from "../../../components";
import { formatNumber } from "../../../helpers/numbers";
import { NOBODY, OwnerField } from "../../actions";
import { useAreaNames } from "../../areas";
import { SkippedRows } from "../../transfer";
import { useDeactivateAll } from "../hooks/usePayroll";

const FIGURES = [
  ["imported", "person-add", "green"],
  ["updated", "create", "blue"],
  ["unchanged", "checkmark-circle", "grey"],
];

/** What importing a payroll would do or, when `done`, has done. */
export function PayrollOutcome({ result, done }) {
  const { t } = useTranslation("enrolment");
  const { newAreas, preview, skipped, missing } = result;
  return (
    <>
      <Inline wrap align="stretch">
        {FIGURES.map(([name, icon, tone]) => (
          <FigureCard
            key={name}
            {...{ icon, tone }}
            label={t(`payroll.figure.${name}`)}
            value={formatNumber(result[name])}
          />
        ))}
      </Inline>
      {newAreas.length > 0 && (
        <Banner
          tone="blue"
          icon="location"
          title={t("transfer:newAreas", { count: newAreas.length })}
          message={newAreas.join(" · ")}
        />
      )}
      {!done && missing.length > 0 && (
        <Banner
          tone="amber"
          icon="person-remove"
          title={t("payroll.missing", { count: missing.length })}
          message={t("payroll.missingLater")}
        />
      )}
      {done && <Leavers people={missing} />}
      {skipped.length > 0 && <SkippedRows skipped={skipped} />}
      {!done && preview.length > 0 && <FirstPeople people={preview} />}
    </>
  );
}

function FirstPeople({ people }) {
  const { t } = useTranslation("enrolment");
  const rolesOf = ({ formerRole, role }) =>
    [formerRole, role].filter(Boolean).map((name) => t(`domain:role.${name}`));
  return (
    <Section title={t("payroll.firstPeople")}>
      <RowGroup>
        {people.map((person) => (
          <Row
            key={person.row}
            label={person.displayName}
            hint={[rolesOf(person).join(" › "), ...person.areas].join(" · ")}
            right={
              <Chip
                tone={person.isNew ? "green" : "blue"}
                label={t(person.isNew ? "payroll.new" : "payroll.changed")}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function Leavers({ people }) {
  const { t } = useTranslation("enrolment");
  const areaNames = useAreaNames();
  const deactivate = useDeactivateAll();
  const [gone, setGone] = useState([]);
  const [kept, setKept] = useState({});
  const [asking, setAsking] = useState(false);
  const [heir, setHeir] = useState(NOBODY);
  const shown = people.filter(({ id }) => !gone.includes(id)).slice(0, MOST_DEACTIVATIONS);
  const chosen = shown.map(({ id }) => id).filter((id) => !kept[id]);
  const counted = { count: chosen.length };
  if (shown.length === 0) return null;

  function finish() {
    setGone([...gone, ...chosen]);
    setAsking(false);
    toast.success(t("payroll.deactivated", counted));
  }

  return (
    <Section title={t("payroll.missing", { count: people.length - gone.length })}>
      <Text color="muted">{t("payroll.missingHelp")}</Text>
      <RowGroup>
        {shown.map(({ id, displayName, role, areaIds }) => (
          <SwitchRow
            key={id}
            label={displayName}
            hint={[t(`domain:role.${role}`), ...areaNames(areaIds)].join(" · ")}
            value={!kept[id]}
            onChange={(leaves) => setKept({ ...kept, [id]: !leaves })}
          />
        ))}
      </RowGroup>
      {chosen.length > 0 && (
        <Button
          variant="danger"
          label={t("payroll.deactivate", counted)}
          onPress={() => setAsking(true)}
        />
      )}
      <Dialog
        visible={asking}
        icon="person-remove"
        tone="red"
        title={t("payroll.deactivate", counted)}
        message={t("payroll.deactivateHelp", counted)}
        error={deactivate.error && errorText(deactivate.error)}
        confirmLabel={t("admin:users.deactivate.confirm")}
        busy={deactivate.isPending}
        onConfirm={() =>
          deactivate.mutate({ userIds: chosen, toId: heir.id || undefined }, { onSuccess: finish })
        }
        onClose={() => setAsking(false)}
      >
        <OwnerField
          required={false}
          label={t("duty:handover.heir")}
          help={t("duty:handover.hint")}
          without={chosen}
          value={heir}
          onChange={setHeir}
        />
      </Dialog>
    </Section>
  );
}
