import { DATE_ORDERS, IMPORT_FIELDS } from "@osr/domain/transfer";
import { useTranslation } from "react-i18next";
import { Card, ChoiceButtons, SelectField, Text } from "../../../components";

export function ColumnMatcher({ table, choices, problems, orderQuestion, onChoose, onSheet }) {
  const { t } = useTranslation("transfer");
  const columns = table.columns.map(({ name, samples }) => ({
    value: name,
    label: name,
    hint: samples.join(" · "),
  }));
  const none = { value: "", label: t("noColumn") };
  function helpFor(field) {
    const samples = columns.find(({ value }) => value === choices[field])?.hint;
    // Some scales make I the worst, so this one is explained even once it is matched.
    const explained = (!samples || field === "severity") && t(`fieldHelp.${field}`);
    return [samples, explained].filter(Boolean).join("\n");
  }
  return (
    <>
      {orderQuestion && (
        <Card tone="amber">
          <Text>{orderQuestion}</Text>
          <ChoiceButtons
            label={t("dateOrder.label")}
            value={choices.dateOrder}
            onChange={(order) => onChoose("dateOrder", order)}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: t(`dateOrder.${value}`),
              hint: t(`dateOrder.${value}Example`),
            }))}
          />
        </Card>
      )}
      <Card style={{ gap: 14 }}>
        {table.sheets.length > 1 && (
          <SelectField
            label={t("sheet")}
            help={t("sheetHelp")}
            value={table.sheet}
            options={table.sheets.map((name) => ({ value: name, label: name }))}
            onChange={onSheet}
          />
        )}
        {IMPORT_FIELDS.map((field) => (
          <SelectField
            key={field}
            label={t(`field.${field}`)}
            required={field === "date"}
            options={field === "date" ? columns : [none, ...columns]}
            value={choices[field] ?? ""}
            onChange={(name) => onChoose(field, name)}
            help={helpFor(field)}
            error={problems[field]}
          />
        ))}
        <Text variant="caption" color="muted">
          {t("otherColumns")}
        </Text>
      </Card>
    </>
  );
}
