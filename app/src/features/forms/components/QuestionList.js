import { kindOf } from "@osr/domain/question-kinds";
import { memo, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Keyboard } from "react-native";
import { makeStyles } from "../../../assets/theme";
import { Stack, Text } from "../../../components";
import { useSecondDraw } from "../../../hooks/useSecondDraw";
import { askingOrder, saysDanger } from "../lib/askingOrder";
import { bringIntoView } from "../lib/scrolling";
import { DangerNotice } from "./DangerNotice";
import { QUESTION_FIELDS } from "./QuestionFields";

const SCREENFUL = 4;

/** What the questions of one list share: a way to focus each, and which was answered last. */
function createGuide(scrollRef) {
  const focusers = new Map();
  let justAnswered = null;
  const show = (box) => scrollRef?.current && bringIntoView(scrollRef.current, box);
  return {
    show,
    register: (id, focus) => void focusers.set(id, focus),
    focus: (id) => focusers.get(id)?.(),
    noteAnswer: (id) => void (justAnswered = id),
    /** Scrolls to the first thing that the latest answer has called up, and to nothing after it. */
    showIfCalledUpBy(id, box) {
      if (id !== justAnswered) return;
      justAnswered = null;
      show(box);
    },
  };
}

/**
 * A form's questions, with `children` before the optional ones that end it. `errors` maps a
 * question's id to a message. While `onChange(id, value)` stays the same function, an answer
 * redraws only its own field. With the screen's `scrollRef`, what an answer calls up is scrolled
 * into view. `below` maps a question's meaning to something shown under it. `areaId` is where
 * the report is from, for its emergency number. The ref has `focus(id)`.
 */
export function QuestionList({
  questions,
  values,
  onChange,
  errors = {},
  below = {},
  areaId,
  scrollRef,
  children,
  ref,
}) {
  const { t } = useTranslation("reporting");
  const styles = useStyles();
  const [guide] = useState(() => createGuide(scrollRef));
  useImperativeHandle(ref, () => ({ focus: guide.focus }), [guide]);

  const { main, extras } = askingOrder(questions, values);
  const whole = useSecondDraw(main.length < SCREENFUL);
  const fieldFor = (question) => (
    <Question
      key={question.id}
      value={values[question.id]}
      error={errors[question.id]}
      areaId={saysDanger(question, values[question.id]) ? areaId : undefined}
      below={below[question.meaning]}
      {...{ question, onChange, guide }}
    />
  );
  return (
    <Stack gap={18}>
      {(whole ? main : main.slice(0, SCREENFUL)).map(fieldFor)}
      {whole && children}
      {whole && extras.length > 0 && (
        <Text role="heading" aria-level={2} variant="heading" style={styles.extras}>
          {t("form.extras")}
        </Text>
      )}
      {whole && extras.map(fieldFor)}
    </Stack>
  );
}

const Question = memo(function Question({
  question,
  value,
  error,
  below,
  areaId,
  onChange,
  guide,
}) {
  const { id, kind, label, help, required, showIf } = question;
  const box = useRef(null);
  const control = useRef(null);
  const Input = QUESTION_FIELDS[question.format ?? kind] ?? QUESTION_FIELDS.text;
  const danger = saysDanger(question, value);

  function register(view) {
    box.current = view;
    guide.register(id, () => {
      // On a phone only a text field takes the focus; the rest are shown and read out.
      control.current.focus?.();
      AccessibilityInfo.sendAccessibilityEvent?.(control.current, "focus");
      guide.show(view);
    });
  }
  function change(answer) {
    if (!kindOf(question).usesKeyboard) Keyboard.dismiss();
    guide.noteAnswer(id);
    onChange(id, answer);
  }
  const calledUpBy = danger || below ? id : showIf?.questionId;

  return (
    <Stack
      ref={register}
      gap={10}
      collapsable={false}
      onLayout={() => guide.showIfCalledUpBy(calledUpBy, box.current)}
    >
      <Input
        ref={control}
        onChange={change}
        {...{ question, label, help, required, value, error }}
      />
      {danger && <DangerNotice areaId={areaId} />}
      {below}
    </Stack>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  extras: { paddingTop: 16, borderTopWidth: 1, borderTopColor: colors.border },
}));
