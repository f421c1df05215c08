import { can } from "@osr/domain/access";
import { useTranslation } from "react-i18next";
import { RowGroup, Section, SwitchRow } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useIsShared, useSetShared } from "../hooks/useSharedDevice";

/** Only supervisors and above set a device up, so that a passing user cannot undo it. */
export function SharedDeviceSection() {
  const { t } = useTranslation("guests");
  const shared = useIsShared().data;
  const setShared = useSetShared();
  if (!can(useMe().user, "triage")) return null;
  return (
    <Section quiet title={t("shared.section")}>
      <RowGroup>
        <SwitchRow
          icon="tablet-portrait"
          tone="purple"
          label={t("shared.label")}
          hint={t("shared.hint")}
          value={shared}
          onChange={setShared}
        />
      </RowGroup>
    </Section>
  );
}
