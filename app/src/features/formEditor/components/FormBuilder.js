import { newQuestion } from "@osr/domain/form-draft";
import { CATEGORIES, LIMITS } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  FieldError,
  SelectField,
  SwitchRow,
  Text,
  TextField,
} from "../../../components";
import { categoryLook } from "../../../constants/appearance";
import { newId } from "../../../helpers/newId";
import { QuestionCard } from "./QuestionCard";

/** A form's own fields and its questions, of which the one with `openId` is unfolded. */
export function FormBuilder({ editor, openId, onOpen, openRef }) {
  const { t } = useTranslation("forms");
  const { form, questions, setQuestions, errorsOf } = editor;
  const asOption = (category) => ({
    value: category,
    label: t(`domain:category.${category}`),
    ...categoryLook[category],
  });

  function add() {
    const question = newQuestion(newId());
    setQuestions([...questions, question]);
    onOpen(question.id);
  }

  return (
    <>
      <Card>
        <TextField required label={t("editor.title")} {...form.field("title")} />
        <TextField
          multiline
          label={t("editor.description")}
          help={t("editor.descriptionHelp")}
          {...form.field("description")}
        />
        <SelectField
          label={t("editor.category")}
          options={CATEGORIES.map(asOption)}
          {...form.field("category")}
        />
        <SwitchRow
          flush
          label={t("editor.sensitive")}
          hint={t("editor.sensitiveHint")}
          value={form.values.sensitive}
          onChange={(value) => form.set("sensitive", value)}
        />
        {!form.values.sensitive && (
          <SwitchRow
            flush
            label={t("editor.managementOnly")}
            hint={t("editor.managementOnlyHint")}
            value={form.values.managementOnly}
            onChange={(value) => form.set("managementOnly", value)}
          />
        )}
      </Card>
      {questions.length > 0 && (
        <Text variant="caption" color="muted">
          {t("editor.tapQuestion")}
        </Text>
      )}
      {questions.map((question, index) => {
        const open = question.id === openId;
        return (
          <QuestionCard
            key={question.id}
            ref={open ? openRef : undefined}
            {...{ questions, index, open }}
            errors={errorsOf(question)}
            onToggle={() => onOpen(open ? null : question.id)}
            onChange={setQuestions}
          />
        );
      })}
      {questions.length < LIMITS.questions && (
        <Button variant="secondary" icon="add" label={t("editor.addQuestion")} onPress={add} />
      )}
      <FieldError message={form.errors.questions && t("editor.noQuestions")} />
    </>
  );
}
