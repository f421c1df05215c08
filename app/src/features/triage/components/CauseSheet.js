import { CAUSES } from "@osr/domain/model";
import { causeAnalysis, MOST_WHYS } from "@osr/domain/triage";
import { useTranslation } from "react-i18next";
import { Button, ChoiceChips, Field, FormSheet, TextField } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { optionsOf } from "../../reports";

export function CauseSheet({ report, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const form = useForm({
    schema: causeAnalysis,
    record: { cause: report.cause, whys: report.whys },
    onSubmit: (changes) => onSend(changes),
  });
  const { cause } = form.values;
  const whys = form.values.whys.length > 0 ? form.values.whys : [""];
  const setWhy = (place, text) =>
    form.set(
      "whys",
      whys.map((why, index) => (index === place ? text : why)),
    );
  return (
    <FormSheet title={t("step.find_cause")} {...{ form, onClose }}>
      <Field required label={t("cause.question")} error={form.errors.cause}>
        <ChoiceChips
          label={t("cause.question")}
          options={optionsOf(t, "cause", CAUSES)}
          value={cause}
          onChange={(value) => form.set("cause", value)}
        />
      </Field>
      {whys.map((why, index) => (
        <TextField
          key={index}
          label={index === 0 ? t("cause.firstWhy") : t("cause.nextWhy", { number: index + 1 })}
          help={index === 0 ? t("cause.whyHint") : undefined}
          autoFocus={index > 0 && !why}
          value={why}
          error={form.errors[`whys.${index}`]}
          onChange={(text) => setWhy(index, text)}
        />
      ))}
      {whys.length < MOST_WHYS && whys.at(-1).trim() !== "" && (
        <Button
          variant="plain"
          icon="add"
          label={t("cause.addWhy")}
          onPress={() => form.set("whys", [...whys, ""])}
        />
      )}
    </FormSheet>
  );
}
