import { PURPOSES } from "@osr/domain/actions";
import { useTranslation } from "react-i18next";
import { SelectField } from "../../../components";

export function PurposeField(field) {
  const { t } = useTranslation("actions");
  const options = PURPOSES.map((value) => ({
    value,
    label: t(`domain:purpose.${value}`),
    hint: t(`purpose.${value}`),
  }));
  const none = field.value ? [{ value: null, label: t("control.none") }] : [];
  return <SelectField {...field} label={t("purpose.label")} options={[...options, ...none]} />;
}
