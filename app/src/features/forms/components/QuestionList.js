import { visibleQuestions } from "@osr/domain/answers";
import { memo, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";
import { makeStyles } from "../../../assets/theme";
import { Stack, Text } from "../../../components";
import { DangerNotice } from "./DangerNotice";
import { QUESTION_FIELDS } from "./QuestionFields";

/** Where the trailing optional questions begin. A follow-up or the area stays with what precedes it. */
function startOfExtras(questions) {
  const lastRequired = questions.findLastIndex(({ required }) => required);
  const first = questions.findIndex(
    ({ showIf, kind }, index) => index > lastRequired && !showIf && kind !== "area",
  );
  return lastRequired < 0 || first < 0 ? questions.length : first;
}

/**
 * A form's questions, with `children` before the optional ones that end it. `errors` maps a
 * question's id to a message. While `onChange(id, value)` stays the same function, an answer
 * redraws only its own field. The ref has `focus(id, scrollTo)`.
 */
export function QuestionList({ questions, values, onChange, errors = {}, children, ref }) {
  const { t } = useTranslation("reporting");
  const styles = useStyles();
  const list = useRef(null);
  const [fields] = useState(() => new Map());
  useImperativeHandle(
    ref,
    () => ({ focus: (id, scrollTo) => fields.get(id)?.focus(list.current, scrollTo) }),
    [fields],
  );

  const visible = new Set(visibleQuestions(questions, values));
  const fieldsFor = (some) =>
    some
      .filter((question) => visible.has(question))
      .map((question) => (
        <Question
          key={question.id}
          value={values[question.id]}
          error={errors[question.id]}
          {...{ question, onChange, fields }}
        />
      ));
  const split = startOfExtras(questions);
  return (
    <Stack ref={list} gap={18} collapsable={false}>
      {fieldsFor(questions.slice(0, split))}
      {children}
      {split < questions.length && (
        <Text role="heading" aria-level={2} variant="heading" style={styles.extras}>
          {t("form.extras")}
        </Text>
      )}
      {fieldsFor(questions.slice(split))}
    </Stack>
  );
}

const Question = memo(function Question({ question, value, error, onChange, fields }) {
  const { id, kind, label, help, required, meaning } = question;
  const control = useRef(null);
  const Input = QUESTION_FIELDS[kind];

  function register(box) {
    const focus = (list, scrollTo) => {
      // On a phone only a text field takes the focus; the rest are shown and read out.
      control.current.focus?.();
      AccessibilityInfo.sendAccessibilityEvent?.(control.current, "focus");
      box.measureLayout(list, (x, y) => scrollTo(y));
    };
    fields.set(id, { focus });
  }
  function change(answer) {
    if (kind !== "text") Keyboard.dismiss();
    onChange(id, answer);
  }

  return (
    <Stack ref={register} gap={10} collapsable={false}>
      <Input
        ref={control}
        onChange={change}
        {...{ question, label, help, required, value, error }}
      />
      {meaning === "danger_now" && value === true && <DangerNotice />}
    </Stack>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  extras: { paddingTop: 16, borderTopWidth: 1, borderTopColor: colors.border },
}));
