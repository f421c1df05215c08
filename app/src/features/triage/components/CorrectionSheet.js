import { CATEGORIES } from "@osr/domain/model";
import { correction } from "@osr/domain/triage";
import { useTranslation } from "react-i18next";
import { FormSheet, SelectField, Text, TextField } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useAreas, useUnsupervised } from "../../areas";
import { areaOptions, optionsOf, severityOptions } from "../../reports";

export function CorrectionSheet({ report, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const areas = (useAreas().data ?? []).filter(({ active }) => active);
  const { areaId, category, severity } = report;
  const form = useForm({
    schema: correction,
    record: { areaId, category, severity, note: "" },
    // A report may have no area or severity, but a correction cannot take them away.
    toInput: (values) =>
      Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null)),
    onSubmit: onSend,
  });
  const rerouting = useUnsupervised(form.values.areaId) ? "toManagers" : "rerouting";
  return (
    <FormSheet title={t("step.correct")} {...{ form, onClose }}>
      <Text color="muted">{t("correct.message")}</Text>
      <SelectField
        label={t("filter.areaId")}
        options={areaOptions(areas)}
        valueLabel={report.areaName ?? t("domain:noArea")}
        help={form.values.areaId === areaId ? undefined : t(`correct.${rerouting}`)}
        {...form.field("areaId")}
      />
      <SelectField
        label={t("filter.category")}
        options={optionsOf(t, "category", CATEGORIES)}
        {...form.field("category")}
      />
      <SelectField
        label={t("filter.severity")}
        options={severityOptions(t)}
        {...form.field("severity")}
      />
      <TextField multiline label={t("correct.note")} {...form.field("note")} />
    </FormSheet>
  );
}
