import { day, problem, textProblem } from "./fields.js";
import { LIMITS, SEVERITIES } from "./model.js";
import { tidy } from "./text.js";

/** What a kind of question is like unless its row below says otherwise. */
const USUAL = {
  /** The question brings its own list of options. */
  hasOptions: false,
  /** The answer is written by its author, so it can head the report. */
  isTyped: false,
  /** The answer is given on a keyboard, which must then stay open. */
  usesKeyboard: false,
  /** Search finds a report by the words of this answer. */
  isSearched: false,
  /** The field of the report that the answer becomes. A form has at most one such question. */
  fills: null,
  /** The answers that a follow-up question can wait for. */
  possibleAnswers: () => [],
  /** The setting that says which answers pass: "values", "range", or null if none can fail. */
  passesBy: null,
  /**
   * Says how an answer fails, or null if it passes. Two equal results count as the same failure.
   */
  failureOf: () => null,
  /** The question can ask for a number or a date. */
  takesFormat: false,
  /** The answer as it is stored. */
  clean: (value) => value,
  /** What is wrong with an answer that `fits`, if anything. */
  problemWith: () => null,
  /**
   * Words an answer for people. It is called as `inWords(value, { t, areaName(id) }, question)`.
   */
  inWords: (value) => value,
  /** The answer in a spreadsheet, where that differs from `inWords`. */
  inCell: null,
};

const isString = (value) => typeof value === "string";
const tidied = (value) => (isString(value) ? tidy(value) : value);

function kind(row) {
  const whole = { ...USUAL, ...row };
  const isPossible = (value, question) => whole.possibleAnswers(question).includes(value);
  return { fits: isPossible, ...whole, inCell: whole.inCell ?? whole.inWords };
}

const PASSING_BY_VALUES = {
  passesBy: "values",
  failureOf: (value, { passValues }) => (!passValues || passValues.includes(value) ? null : value),
};

const NUMBER = /^-?(\d{1,12}(\.\d{1,6})?|\.\d{1,6})$/;
// "1,250" is over a thousand to some people and little more than one to others.
const GROUPED_DIGITS = /^-?[1-9]\d{0,2},\d{3}$/;

/** A typed number with a point for its decimal comma, unless the comma could mark thousands. */
export function withDecimalPoint(value) {
  const typed = tidied(typeof value === "number" ? String(value) : value);
  return isString(typed) && !GROUPED_DIGITS.test(typed) ? typed.replace(",", ".") : typed;
}

export const isNumberText = (value) => isString(value) && NUMBER.test(value);

/** What a text question means when it asks for a number or a date. Its answer is still a string. */
const FORMATS = {
  number: kind({
    takesFormat: true,
    usesKeyboard: true,
    fits: isString,
    clean: withDecimalPoint,
    problemWith: (value) => (isNumberText(value) ? null : problem("answer_number")),
    passesBy: "range",
    failureOf(value, { passMin, passMax }) {
      if (Number(value) < (passMin ?? -Infinity)) return "low";
      return Number(value) > (passMax ?? Infinity) ? "high" : null;
    },
    inWords: (value, wording, question) => (question?.unit ? `${value} ${question.unit}` : value),
    inCell: Number,
  }),
  date: kind({
    takesFormat: true,
    fits: (value) => day.safeParse(value).success,
    clean: tidied,
    inCell: (date) => ({ date }),
  }),
};

export const TEXT_FORMATS = Object.keys(FORMATS);

/** What each kind of question means. Other code asks this table and does not compare kinds. */
const KINDS = {
  yes_no: kind({
    ...PASSING_BY_VALUES,
    possibleAnswers: () => [true, false],
    inWords: (value, { t }) => t(value ? "domain:yes" : "domain:no"),
  }),
  choice: kind({
    ...PASSING_BY_VALUES,
    hasOptions: true,
    isSearched: true,
    possibleAnswers: ({ options }) => options ?? [],
    clean: tidied,
  }),
  text: kind({
    isTyped: true,
    usesKeyboard: true,
    takesFormat: true,
    isSearched: true,
    fits: isString,
    clean: tidied,
    problemWith: (value) => textProblem(value, 1, LIMITS.answer),
  }),
  severity: kind({
    fills: "severity",
    possibleAnswers: () => SEVERITIES,
    inWords: (value, { t }) => `${value} ${t(`domain:severity.${value}`)}`,
    inCell: (value) => value,
  }),
  area: kind({
    fills: "areaId",
    fits: (value, question, isArea) => isString(value) && isArea(value),
    clean: tidied,
    inWords: (value, { areaName }) => areaName(value),
  }),
};

/** The row of a question's kind. A kind that only a newer server knows is treated as text. */
export function kindOf(question) {
  const row = KINDS[question.kind] ?? KINDS.text;
  return (row.takesFormat && FORMATS[question.format]) || row;
}

/** Whether a question says which answers pass. */
export function canFail(question) {
  const { passValues, passMin, passMax } = question;
  return { values: passValues, range: passMin ?? passMax }[kindOf(question).passesBy] != null;
}

/** What a question says of format and passing, with null for all that its kind cannot have. */
export function checkSettingsOf(question) {
  const { takesFormat, passesBy } = kindOf(question);
  const when = (applies, name) => (applies ? (question[name] ?? null) : null);
  return {
    format: when(takesFormat, "format"),
    unit: when(passesBy === "range", "unit") || null,
    passValues: when(passesBy === "values", "passValues"),
    passMin: when(passesBy === "range", "passMin"),
    passMax: when(passesBy === "range", "passMax"),
    failSeverity: when(canFail(question), "failSeverity"),
  };
}

export const possibleAnswers = (question) => kindOf(question).possibleAnswers(question);

export const isAreaQuestion = (question) => kindOf(question).fills === "areaId";
