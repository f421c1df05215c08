import { CATEGORIES } from "@osr/domain/model";
import { correction } from "@osr/domain/triage";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet, SelectField, Text, TextField } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useAreas, useUnsupervised } from "../../areas";
import { areaOptions, optionsOf, severityOptions } from "../../reports";

export function CorrectionSheet({ report, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const areas = (useAreas().data ?? []).filter(({ active }) => active);
  const { areaId, category, severity } = report;
  const [initial] = useState({ areaId, category, severity, note: "" });
  const form = useForm({
    schema: correction,
    initial,
    // Only what was changed here, so as not to undo a colleague's correction of something else.
    toInput: (values) =>
      Object.fromEntries(Object.entries(values).filter(([name, value]) => value !== initial[name])),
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
        help={form.values.areaId === initial.areaId ? undefined : t(`correct.${rerouting}`)}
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
