import { ENCODINGS } from "@osr/domain/transfer";
import { useTranslation } from "react-i18next";
import { Card, ChoiceButtons } from "../../../components";

export function EncodingQuestion({ value, onChange }) {
  const { t } = useTranslation("transfer");
  return (
    <Card tone="amber">
      <ChoiceButtons
        stacked
        label={t("encoding.label")}
        help={t("encoding.help")}
        {...{ value, onChange }}
        options={ENCODINGS.slice(1).map((code) => ({ value: code, label: t(`encoding.${code}`) }))}
      />
    </Card>
  );
}
