import { textProblem } from "./fields.js";
import { LIMITS, SEVERITIES } from "./model.js";
import { tidy } from "./text.js";

/** What a kind of question is like unless its row below says otherwise. */
const USUAL = {
  /** The question brings its own list of options. */
  hasOptions: false,
  /** The answer is written by its author, so it can head the report. */
  isTyped: false,
  /** Search finds a report by the words of this answer. */
  isSearched: false,
  /** The field of the report that the answer becomes. A form has at most one such question. */
  fills: null,
  /** The answers that a follow-up question can wait for. */
  possibleAnswers: () => [],
  /** The answer as it is stored. */
  clean: (value) => value,
  /** What is wrong with an answer that `fits`, if anything. */
  problemWith: () => null,
  /** The answer as people read it. The second argument is `{ t, areaName(id) }`. */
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

/** What each kind of question means. Other code asks this table and does not compare kinds. */
const KINDS = {
  yes_no: kind({
    possibleAnswers: () => [true, false],
    inWords: (value, { t }) => t(value ? "domain:yes" : "domain:no"),
  }),
  choice: kind({
    hasOptions: true,
    isSearched: true,
    possibleAnswers: ({ options }) => options ?? [],
    clean: tidied,
  }),
  text: kind({
    isTyped: true,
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
export const kindOf = (question) => KINDS[question.kind] ?? KINDS.text;

export const possibleAnswers = (question) => kindOf(question).possibleAnswers(question);

export const isAreaQuestion = (question) => kindOf(question).fills === "areaId";
