import { OPTION_LIMITS } from "./forms.js";
import { MEANINGS, QUESTION_KINDS } from "./model.js";
import {
  checkSettingsOf,
  isNumberText,
  kindOf,
  possibleAnswers,
  withDecimalPoint,
} from "./question-kinds.js";

/*
 * A form while it is edited. Options are `{ key, label, hint, code }` and a condition names them by
 * key, so rewording or moving one keeps its code and its follow-ups. What no longer fits a
 * question's kind or meaning stays in the draft, in case the admin changes back; `toInput` drops it.
 */

export const newOption = (key, label = "", code = null) => ({ key, label, hint: "", code });

const blankOptions = () =>
  Array.from({ length: OPTION_LIMITS.min }, (blank, index) => newOption(`blank ${index}`));

/**
 * A draft keeps the passing answers as option keys, as it does for a condition, and keeps a range
 * as it was typed.
 */
const draftSettings = (question) => ({
  format: question.format ?? null,
  unit: question.unit ?? "",
  passValues: question.passValues ?? [],
  passMin: String(question.passMin ?? ""),
  passMax: String(question.passMax ?? ""),
  failSeverity: question.failSeverity ?? null,
});

export const newQuestion = (id) => ({
  id,
  kind: "text",
  label: "",
  help: "",
  required: false,
  options: blankOptions(),
  meaning: null,
  showIf: null,
  ...draftSettings({}),
});

function draftQuestion(question) {
  const { id, kind, label, help, required, meaning, showIf } = question;
  const options = question.options.map((text, index) => ({
    ...newOption(text, text, question.optionCodes[index]),
    hint: question.optionHints[index] ?? "",
  }));
  const common = { id, kind, label, help: help ?? "", required, meaning, showIf };
  return {
    ...common,
    ...draftSettings(question),
    options: kindOf(question).hasOptions ? options : blankOptions(),
  };
}

export const toDraft = (template) => ({
  title: template?.title ?? "",
  description: template?.description ?? "",
  category: template?.category ?? "unsafe_condition",
  managementOnly: template?.managementOnly ?? false,
  sensitive: template?.sensitive ?? false,
  questions: template?.questions.map(draftQuestion) ?? [],
});

export const meaningOf = ({ kind, meaning }) => (MEANINGS[meaning]?.kind === kind ? meaning : null);

/** The codes that a question's options can stand for. */
export const codesOf = (question) => MEANINGS[meaningOf(question)]?.codes ?? [];

/**
 * Lists the choices that a follow-up to this question can depend on, each with its key and answer.
 */
export function triggersOf({ kind, options }) {
  if (kindOf({ kind }).hasOptions) return options.map(({ key, label }) => ({ key, answer: label }));
  return possibleAnswers({ kind }).map((answer) => ({ key: answer, answer }));
}

function conditionInput({ questionId, values }, questions) {
  const triggers = triggersOf(questions.find(({ id }) => id === questionId));
  const chosen = triggers.filter(({ key }) => values.includes(key));
  return { questionId, values: chosen.map(({ answer }) => answer) };
}

/** Text that is not a number is left as it is, so that `templateInput` refuses it. */
function boundInput(typed) {
  const cleaned = withDecimalPoint(typed);
  return isNumberText(cleaned) ? Number(cleaned) : cleaned || null;
}

/** What a draft question says of format and passing, as it is sent. */
export function settingsInput(question) {
  const passing = triggersOf(question).filter(({ key }) => question.passValues.includes(key));
  return checkSettingsOf({
    ...question,
    passValues: passing.length > 0 ? passing.map(({ answer }) => answer) : null,
    passMin: boundInput(question.passMin),
    passMax: boundInput(question.passMax),
  });
}

function questionInput(question, index, questions) {
  const options = kindOf(question).hasOptions ? question.options : [];
  return {
    ...question,
    ...settingsInput(question),
    meaning: meaningOf(question),
    options: options.map(({ label }) => label),
    optionCodes: options.map(({ code }) => (codesOf(question).includes(code) ? code : null)),
    optionHints: options.map(({ hint }) => hint || null),
    showIf: question.showIf && conditionInput(question.showIf, questions),
  };
}

/** Turns a draft into the input that `templateInput` checks. A preview shows the same questions. */
export const toInput = (draft) => ({
  ...draft,
  managementOnly: draft.managementOnly || draft.sensitive,
  questions: draft.questions.map(questionInput),
});

const othersThan = (questions, { id }) => questions.filter((other) => other.id !== id);

export const kindsFor = (questions, question) =>
  QUESTION_KINDS.filter(
    (kind) =>
      !kindOf({ kind }).fills ||
      othersThan(questions, question).every((other) => other.kind !== kind),
  );

export function meaningsFor(questions, question) {
  const taken = othersThan(questions, question).map(meaningOf);
  return Object.keys(MEANINGS).filter(
    (name) =>
      MEANINGS[name].kind === question.kind && (name === question.meaning || !taken.includes(name)),
  );
}

/** The earlier questions that this one can follow up. */
export const parentsFor = (questions, question) =>
  questions
    .slice(0, questions.indexOf(question))
    .filter((other) => triggersOf(other).length > 0 || other.id === question.showIf?.questionId);

export const followUpsOf = (questions, { id }) =>
  questions.filter(({ showIf }) => showIf?.questionId === id);

/** The list with the items at `index` and after it exchanged. */
export const swapped = (list, index) => [
  ...list.slice(0, index),
  list[index + 1],
  list[index],
  ...list.slice(index + 2),
];

/** A follow-up never moves above the question that it depends on. */
export const canSwap = (questions, index) =>
  index >= 0 &&
  index < questions.length - 1 &&
  questions[index + 1].showIf?.questionId !== questions[index].id;

export const withoutQuestion = (questions, question) =>
  othersThan(questions, question).map((other) =>
    other.showIf?.questionId === question.id ? { ...other, showIf: null } : other,
  );
