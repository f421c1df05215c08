import { parentsFor, triggersOf } from "@osr/domain/form-draft";
import { useTranslation } from "react-i18next";
import { ChoiceChips, Field, SelectField } from "../../../components";
import { answerText } from "../../forms";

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
  const asChip = ({ key, answer }, index) => ({
    value: key,
    label: answerText(parent, answer) || t("option.numbered", { number: index + 1 }),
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
            options={triggersOf(parent).map(asChip)}
            value={showIf.values}
            onChange={(values) => onChange({ ...showIf, values })}
          />
        </Field>
      )}
    </>
  );
}
