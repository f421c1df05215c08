import { reliesOnEquipment } from "@osr/domain/actions";
import { CONTROL_LEVELS } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { Banner, SelectField } from "../../../components";

export function EquipmentNudge() {
  const { t } = useTranslation("actions");
  return <Banner tone="amber" icon="bulb" title={t("nudge.title")} message={t("nudge.message")} />;
}

/** `others` are the report's other actions of this round. */
export function ControlField({ others, ...field }) {
  const { t } = useTranslation("actions");
  const options = CONTROL_LEVELS.map((level) => ({
    value: level,
    label: t(`domain:controlLevel.${level}`),
    hint: t(`control.${level}`),
  }));
  const alone = field.value && reliesOnEquipment([...others, { controlLevel: field.value }]);
  return (
    <>
      <SelectField
        {...field}
        label={t("control.label")}
        help={t("control.help")}
        options={field.value ? [...options, { value: null, label: t("control.none") }] : options}
      />
      {alone ? <EquipmentNudge /> : null}
    </>
  );
}
