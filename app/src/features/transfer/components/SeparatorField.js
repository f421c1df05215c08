import { useTranslation } from "react-i18next";
import { ChoiceButtons } from "../../../components";

const NAMES = { ",": "comma", ";": "semicolon" };

export function SeparatorField({ value, onChange }) {
  const { t } = useTranslation("transfer");
  const options = Object.entries(NAMES).map(([separator, name]) => ({
    value: separator,
    label: t(`separator.${name}`),
  }));
  return (
    <ChoiceButtons
      label={t("separator.label")}
      help={t("separator.help")}
      {...{ options, value, onChange }}
    />
  );
}
