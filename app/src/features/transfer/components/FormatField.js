import { EXPORT_TYPES } from "@osr/domain/transfer";
import { useTranslation } from "react-i18next";
import { ChoiceButtons } from "../../../components";

const SEPARATOR_NAMES = { ",": "comma", ";": "semicolon" };

/** Takes the `choice` of `useExport`. */
export function FormatField({ format, chooseFormat, separator, chooseSeparator }) {
  const { t } = useTranslation("transfer");
  return (
    <>
      <ChoiceButtons
        label={t("format.label")}
        options={Object.keys(EXPORT_TYPES).map((value) => ({ value, label: t(`format.${value}`) }))}
        value={format}
        onChange={chooseFormat}
      />
      {format === "csv" && (
        <ChoiceButtons
          label={t("separator.label")}
          help={t("separator.help")}
          options={Object.entries(SEPARATOR_NAMES).map(([value, name]) => ({
            value,
            label: t(`separator.${name}`),
          }))}
          value={separator}
          onChange={chooseSeparator}
        />
      )}
    </>
  );
}
