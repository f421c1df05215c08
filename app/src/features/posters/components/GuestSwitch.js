import { useTranslation } from "react-i18next";
import { RowGroup, SwitchRow, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useChangeOrganisation } from "../../organisation";

export function GuestSwitch() {
  const { t } = useTranslation("posterKeys");
  const { guestReports } = useMe().org;
  const change = useChangeOrganisation();
  return (
    <RowGroup>
      <SwitchRow
        icon="walk"
        tone="teal"
        label={t("switch")}
        hint={t(guestReports ? "onHint" : "offHint")}
        value={guestReports}
        onChange={(on) => change.mutate({ guestReports: on }, { onError: toast.error })}
      />
    </RowGroup>
  );
}
