import { visibleQuestions } from "@osr/domain/answers";
import { memo, useImperativeHandle, useRef, useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";
import { Stack } from "..";
import { DangerNotice } from "./DangerNotice";
import { QUESTION_FIELDS } from "./QuestionFields";

/**
 * A form's questions. `errors` maps a question's id to a message. While `onChange(id, value)` stays
 * the same function, an answer redraws only its own field. The ref has `focus(id, scrollTo)`.
 */
export function QuestionList({ questions, values, onChange, errors = {}, ref }) {
  const list = useRef(null);
  const [fields] = useState(() => new Map());
  useImperativeHandle(
    ref,
    () => ({ focus: (id, scrollTo) => fields.get(id)?.focus(list.current, scrollTo) }),
    [fields],
  );
  return (
    <Stack ref={list} gap={18} collapsable={false}>
      {visibleQuestions(questions, values).map((question) => (
        <Question
          key={question.id}
          value={values[question.id]}
          error={errors[question.id]}
          {...{ question, onChange, fields }}
        />
      ))}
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
