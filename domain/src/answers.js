import { problem } from "./fields.js";
import { LIMITS } from "./model.js";
import { kindOf } from "./question-kinds.js";
import { shorten } from "./text.js";
import { topicOf } from "./topics.js";

/* In this file, `values` is an object that maps a question's id to its answer. */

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

/**
 * Checks a filled form. Gives the answers to keep (trimmed, in order, without blank or hidden ones)
 * and the problem of each question that has one.
 */
export function checkAnswers(questions, values, isArea) {
  const answers = [];
  const problems = {};
  for (const question of visibleQuestions(questions, values)) {
    const kind = kindOf(question);
    const value = kind.clean(values[question.id]);
    const blank = value == null || value === "";
    if (blank && !question.required) continue;
    const found =
      blank || !kind.fits(value, question, isArea)
        ? problem(`answer_${question.format ?? question.kind}`)
        : kind.problemWith(value, question);
    if (found) problems[question.id] = found;
    else answers.push({ questionId: question.id, value });
  }
  return { answers, problems };
}

/**
 * Maps the meaning of each answered question to `{ value, code }`, where `code` is what the chosen
 * option stands for.
 */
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
  const answered = questions.filter(({ id }) => id in values);
  const filled = (field) => values[answered.find((one) => kindOf(one).fills === field)?.id];
  const { topic, topicLabel } = topicOf(questions, meanings);
  const texts = answered.filter((question) => kindOf(question).isTyped);
  // In a checklist each follow-up tells of another fault.
  const telling = texts[0]?.showIf ? texts.filter(({ showIf }) => showIf) : texts.slice(0, 1);
  const typed = telling.map(({ id }) => values[id]).join(" · ");
  const summary = meanings.summary?.value ?? topicLabel ?? (typed || title);
  return {
    summary: shorten(summary, LIMITS.summary),
    severity: filled("severity") ?? SEVERITY_OF_HARM[meanings.consequence?.code] ?? null,
    areaId: filled("areaId") ?? null,
    dangerNow: meanings.danger_now?.value === true,
    hurt: meanings.hurt?.value || null,
    hazardClass: meanings.hazard_class?.code ?? null,
    topic,
    topicLabel,
  };
}
