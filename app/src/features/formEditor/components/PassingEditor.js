import { USUAL_FAILURE } from "@osr/domain/checklists";
import { settingsInput } from "@osr/domain/form-draft";
import { SEVERITIES } from "@osr/domain/model";
import { canFail, kindOf, TEXT_FORMATS } from "@osr/domain/question-kinds";
import { useTranslation } from "react-i18next";
import { ChoiceChips, Field, SelectField, TextField } from "../../../components";
import { answerChips } from "./ConditionEditor";

export const draftCanFail = (question) => canFail({ ...question, ...settingsInput(question) });

/** A text question's format, which answers pass, and how serious a failure is. */
export function PassingEditor({ question, errors, onChange }) {
  const { t } = useTranslation("checks");
  const { takesFormat, passesBy } = kindOf(question);
  const field = (name) => ({
    label: t(`editor.${name}`),
    value: question[name],
    error: errors[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const asFormat = (value) => ({ value, label: t(`editor.formats.${value ?? "text"}`) });
  const asSeverity = (value) => ({ value, label: `${value} ${t(`domain:severity.${value}`)}` });
  const help = t("editor.passHelp");
  return (
    <>
      {takesFormat && (
        <SelectField {...field("format")} options={[null, ...TEXT_FORMATS].map(asFormat)} />
      )}
      {passesBy === "range" && (
        <>
          <TextField {...field("unit")} autoCapitalize="none" />
          <TextField {...field("passMin")} />
          <TextField {...field("passMax")} help={help} />
        </>
      )}
      {passesBy === "values" && (
        <Field label={t("editor.passValues")} help={help} error={errors.passValues}>
          <ChoiceChips multiple {...field("passValues")} options={answerChips(question)} />
        </Field>
      )}
      {draftCanFail(question) && (
        <SelectField
          {...field("failSeverity")}
          value={question.failSeverity ?? USUAL_FAILURE}
          options={SEVERITIES.map(asSeverity)}
        />
      )}
    </>
  );
}
