import { parentsFor, triggersOf } from "@osr/domain/form-draft";
import { useTranslation } from "react-i18next";
import { ChoiceChips, Field, SelectField } from "../../../components";
import { i18n } from "../../../locales/i18n";
import { answerText } from "../../forms";

/** A draft question's possible answers, to choose among. */
export const answerChips = (question) =>
  triggersOf(question).map(({ key, answer }, index) => ({
    value: key,
    label: answerText(question, answer) || i18n.t("forms:option.numbered", { number: index + 1 }),
  }));

export function ConditionEditor({ question, questions, error, onChange }) {
  const { t } = useTranslation("forms");
  const parents = parentsFor(questions, question);
  if (parents.length === 0) return null;
  const { showIf } = question;
  const parent = parents.find(({ id }) => id === showIf?.questionId);
  const asOption = ({ id, label }) => ({
    value: id,
    label: t("question.after", { label: label || t("question.untitled") }),
  });
  return (
    <>
      <SelectField
        label={t("question.condition")}
        options={[{ value: null, label: t("question.always") }, ...parents.map(asOption)]}
        value={parent?.id ?? null}
        onChange={(id) => id !== parent?.id && onChange(id && { questionId: id, values: [] })}
      />
      {parent && (
        <Field label={t("question.conditionAnswers")} error={error}>
          <ChoiceChips
            multiple
            label={t("question.conditionAnswers")}
            options={answerChips(parent)}
            value={showIf.values}
            onChange={(values) => onChange({ ...showIf, values })}
          />
        </Field>
      )}
    </>
  );
}
