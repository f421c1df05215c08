import { codesOf, kindsFor, meaningOf, meaningsFor, newOption } from "@osr/domain/form-draft";
import { CODE_WORDS } from "@osr/domain/forms";
import { kindOf } from "@osr/domain/question-kinds";
import { useTranslation } from "react-i18next";
import { SelectField, SwitchRow, TextField } from "../../../components";
import { ConditionEditor } from "./ConditionEditor";
import { OptionsEditor } from "./OptionsEditor";
import { PassingEditor } from "./PassingEditor";

const KIND_ICONS = {
  yes_no: "toggle",
  choice: "list",
  text: "text",
  severity: "speedometer",
  area: "location",
};

export function QuestionFields({ question, questions, errors, onChange }) {
  const { t } = useTranslation("forms");
  const field = (name) => ({
    label: t(`question.${name}`),
    value: question[name],
    error: errors[name],
    onChange: (value) => onChange({ [name]: value }),
  });
  const asKind = (kind) => ({ value: kind, label: t(`kind.${kind}`), icon: KIND_ICONS[kind] });
  const asMeaning = (meaning) => ({ value: meaning, label: t(`meaning.${meaning}`) });
  const meanings = meaningsFor(questions, question);

  /** A meaning with codes brings its usual options to a question that has none yet. */
  function chooseMeaning(meaning) {
    const usual = codesOf({ ...question, meaning }).map((code) =>
      newOption(code, t(`domain:${CODE_WORDS[meaning]}.${code}`), code),
    );
    const unwritten = question.options.every(({ label, hint }) => !label && !hint);
    onChange({ meaning, ...(unwritten && usual.length > 0 && { options: usual }) });
  }

  return (
    <>
      <TextField multiline required autoFocus={question.label === ""} {...field("label")} />
      <SelectField options={kindsFor(questions, question).map(asKind)} {...field("kind")} />
      {kindOf(question).hasOptions && (
        <OptionsEditor {...{ question, errors }} onChange={(options) => onChange({ options })} />
      )}
      <PassingEditor {...{ question, errors, onChange }} />
      <SwitchRow
        flush
        label={t("question.required")}
        value={question.required}
        onChange={(required) => onChange({ required })}
      />
      <TextField multiline {...field("help")} />
      <ConditionEditor
        {...{ question, questions }}
        error={errors.showIf}
        onChange={(showIf) => onChange({ showIf })}
      />
      {meanings.length > 0 && (
        <SelectField
          {...field("meaning")}
          help={t("question.meaningHelp")}
          options={[{ value: null, label: t("question.noMeaning") }, ...meanings.map(asMeaning)]}
          value={meaningOf(question)}
          onChange={chooseMeaning}
        />
      )}
    </>
  );
}
