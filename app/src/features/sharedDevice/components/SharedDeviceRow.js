import { useTranslation } from "react-i18next";
import { SwitchRow } from "../../../components";
import { useIsShared, useSetShared } from "../hooks/useSharedDevice";

export function SharedDeviceRow() {
  const { t } = useTranslation("guests");
  return (
    <SwitchRow
      icon="tablet-portrait"
      tone="purple"
      label={t("shared.label")}
      hint={t("shared.hint")}
      value={useIsShared().data}
      onChange={useSetShared()}
    />
  );
}
