import { meaningsOf, valuesOf } from "./answers.js";
import { canFail, kindOf } from "./question-kinds.js";
import { fold } from "./text.js";

/* A checklist is a form that says which answers pass. Filling one in stores a check. */

/** The severity of a failure for which neither its question nor the person gives one. */
export const USUAL_FAILURE = 3;

/** The answers to a sensitive form are kept apart, so it is never stored as a check. */
export const isChecklist = (template) => !template.sensitive && template.questions.some(canFail);

/**
 * Says how an answer fails, or null if it passes. Danger now always fails, whatever the form says.
 */
export function failureOf(question, value) {
  if (value === undefined) return null;
  if (question.meaning === "danger_now" && value === true) return value;
  return kindOf(question).failureOf(value, question);
}

/**
 * The failures among checked answers, the worst first, as `{ question, value, way, severity }`.
 * `givenSeverity` is the answer to the form's own severity question.
 */
export function failuresOf({ questions }, answers, givenSeverity) {
  const values = valuesOf(answers);
  return questions
    .map((question) => ({
      question,
      value: values[question.id],
      way: failureOf(question, values[question.id]),
      severity: question.failSeverity ?? givenSeverity ?? USUAL_FAILURE,
    }))
    .filter(({ way }) => way !== null)
    .sort((a, b) => b.severity - a.severity);
}

/** The machine or spot that was checked, if the form asks. */
export const subjectOf = ({ questions }, answers) =>
  meaningsOf(questions, valuesOf(answers)).spot?.value ?? null;

/** "Forklift 3" and "forklift #3" are one machine. */
export const subjectKey = (subject) => fold(subject ?? "").replace(/[^\p{L}\p{N}]/gu, "");

export const failureInWords = ({ question, value }, wording) =>
  `${question.label}${/[?:]$/.test(question.label) ? "" : ":"} ${kindOf(question).inWords(value, wording, question)}`;
