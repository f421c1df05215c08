import { problem, textProblem } from "./fields.js";
import { LIMITS, SEVERITIES } from "./model.js";
import { shorten, tidy } from "./text.js";
import { topicOf } from "./topics.js";

/* Here `values` maps a question's id to its answer. */

export const valuesOf = (answers) =>
  Object.fromEntries(answers.map(({ questionId, value }) => [questionId, value]));

/** The questions to ask: a follow-up shows only when the earlier one it depends on does. */
export function visibleQuestions(questions, values) {
  const shown = new Set();
  return questions.filter(({ id, showIf }) => {
    const visible =
      !showIf ||
      (shown.has(showIf.questionId) && showIf.values.includes(values[showIf.questionId]));
    if (visible) shown.add(id);
    return visible;
  });
}

const FITS = {
  yes_no: (value) => typeof value === "boolean",
  choice: (value, question) => question.options.includes(value),
  text: (value) => typeof value === "string",
  severity: (value) => SEVERITIES.includes(value),
  area: (value, question, isArea) => typeof value === "string" && isArea(value),
};

/**
 * Checks a filled form. Gives the answers to keep (trimmed, in order, without blank or hidden ones)
 * and the problem of each question that has one.
 */
export function checkAnswers(questions, values, isArea) {
  const answers = [];
  const problems = {};
  for (const question of visibleQuestions(questions, values)) {
    const given = values[question.id];
    const value = typeof given === "string" ? tidy(given) : given;
    const blank = value == null || value === "";
    if (blank && !question.required) continue;
    const found =
      blank || !FITS[question.kind](value, question, isArea)
        ? problem(`answer_${question.kind}`)
        : question.kind === "text" && textProblem(value, 1, LIMITS.answer);
    if (found) problems[question.id] = found;
    else answers.push({ questionId: question.id, value });
  }
  return { answers, problems };
}

/** Whether a checklist was answered in full and found nothing: no check called up its follow-up. */
export function isAllClear(questions, values) {
  const passed = ({ id, kind, showIf }) =>
    kind === "yes_no" &&
    !showIf &&
    values[id] != null &&
    questions.some((other) => other.showIf?.questionId === id);
  const checks = visibleQuestions(questions, values).filter(
    ({ id, kind, required, showIf }) =>
      kind === "yes_no" || showIf || (kind !== "area" && (required || values[id])),
  );
  return checks.length > 0 && checks.every(passed);
}

/** Each answered meaning as `{ value, code }`, where `code` is what a chosen option stands for. */
export function meaningsOf(questions, values) {
  const meanings = {};
  for (const { id, meaning, options, optionCodes } of questions) {
    if (!meaning || values[id] == null) continue;
    const code = optionCodes?.[options.indexOf(values[id])] ?? null;
    meanings[meaning] = { value: values[id], code };
  }
  return meanings;
}

// A form that asks for the worst likely harm need not ask for a severity as well.
const SEVERITY_OF_HARM = { death: 5, permanent_harm: 4, time_off: 3, no_time_off: 2 };

/** What lists, triage and analytics read from a form's checked answers. */
export function factsOf({ title, questions }, answers) {
  const values = valuesOf(answers);
  const meanings = meaningsOf(questions, values);
  const firstOfKind = (kind) =>
    values[questions.find((question) => question.kind === kind && question.id in values)?.id];
  const { topic, topicLabel } = topicOf(questions, meanings);
  const texts = questions.filter(({ id, kind }) => kind === "text" && id in values);
  // In a checklist each follow-up tells of another fault.
  const telling = texts[0]?.showIf ? texts.filter(({ showIf }) => showIf) : texts.slice(0, 1);
  const typed = telling.map(({ id }) => values[id]).join(" · ");
  const summary = meanings.summary?.value ?? topicLabel ?? (typed || title);
  return {
    summary: shorten(summary, LIMITS.summary),
    severity: firstOfKind("severity") ?? SEVERITY_OF_HARM[meanings.consequence?.code] ?? null,
    areaId: firstOfKind("area") ?? null,
    dangerNow: meanings.danger_now?.value === true,
    hazardClass: meanings.hazard_class?.code ?? null,
    topic,
    topicLabel,
  };
}
