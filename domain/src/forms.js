import { z } from "zod";
import { addProblem, id, pageQuery, problem, text } from "./fields.js";
import { CATEGORIES, LANGUAGES, LIMITS, MEANINGS, QUESTION_KINDS, SEVERITIES } from "./model.js";
import { checkSettingsOf, kindOf, possibleAnswers, TEXT_FORMATS } from "./question-kinds.js";
import { fold } from "./text.js";

export const OPTION_LIMITS = { min: 2, max: 50 };

export const STARTERS = [
  "unsafe_condition",
  "hazard",
  "training_need",
  "incident",
  "idea",
  "finding",
  "health",
  "weekly_check",
  "equipment_check",
];

/** The group in locales/ that words each meaning's codes. */
export const CODE_WORDS = {
  hazard_class: "hazardClass",
  exposure: "exposure",
  consequence: "consequence",
  controls: "deficiency",
  topic: "topic",
  urgency: "urgency",
};

export const answerValue = z.union([z.string(), z.number(), z.boolean()]);

const meaning = z.enum(Object.keys(MEANINGS));

/** A question keeps its id from version to version. `optionCodes` and `optionHints` run beside `options`. */
const question = z.object({
  id,
  templateId: id,
  order: z.number(),
  kind: z.enum(QUESTION_KINDS),
  label: z.string(),
  help: z.string().nullable(),
  required: z.boolean(),
  options: z.array(z.string()),
  optionCodes: z.array(z.string().nullable()),
  optionHints: z.array(z.string().nullable()),
  meaning: meaning.nullable(),
  showIf: z.object({ questionId: id, values: z.array(answerValue) }).nullable(),
  format: z.enum(TEXT_FORMATS).nullable().default(null),
  unit: z.string().nullable().default(null),
  passValues: z.array(answerValue).nullable().default(null),
  passMin: z.number().nullable().default(null),
  passMax: z.number().nullable().default(null),
  failSeverity: z.literal(SEVERITIES).nullable().default(null),
});

export const template = z.object({
  id,
  orgId: id,
  title: z.string(),
  description: z.string().nullable(),
  category: z.enum(CATEGORIES),
  version: z.number(),
  active: z.boolean(),
  managementOnly: z.boolean().default(false),
  sensitive: z.boolean().default(false),
  starter: z.enum(STARTERS).nullable().describe("The starter form that it began as"),
  language: z.enum(LANGUAGES).nullable().describe("That of the starter form"),
  questions: z.array(question),
});

function* optionProblems({ options, optionCodes, meaning: name }) {
  const given = options ?? [];
  if (given.length < OPTION_LIMITS.min) {
    yield [["options"], problem("too_few", { min: OPTION_LIMITS.min })];
  }
  const folded = given.map(fold);
  for (const [index, option] of folded.entries()) {
    if (folded.indexOf(option) < index) yield [["options", index], problem("repeated_option")];
    const code = optionCodes?.[index];
    if (code && !MEANINGS[name]?.codes?.includes(code)) {
      yield [["optionCodes", index], problem("choose")];
    }
  }
}

function* conditionProblems({ questionId, values }, earlier) {
  const answers = possibleAnswers(earlier.find((other) => other.id === questionId) ?? {});
  if (answers.length === 0) yield [["showIf"], problem("condition_question")];
  else if (values.length === 0 || values.some((value) => !answers.includes(value))) {
    yield [["showIf"], problem("condition_answers")];
  }
}

function* passingProblems(asked) {
  const kept = checkSettingsOf(asked);
  for (const name of ["format", "passValues", "passMin", "passMax"]) {
    if (asked[name] != null && kept[name] === null) yield [[name], problem("pass_kind")];
  }
  if (kept.passValues?.some((value) => !possibleAnswers(asked).includes(value))) {
    yield [["passValues"], problem("pass_answers")];
  }
  if ((kept.passMin ?? -Infinity) > (kept.passMax ?? Infinity)) {
    yield [["passMax"], problem("pass_range")];
  }
}

function* questionProblems(asked, earlier) {
  const repeats = (field) => asked[field] && earlier.some((other) => other[field] === asked[field]);
  if (repeats("id")) yield [["id"], problem("invalid")];
  if (kindOf(asked).fills && repeats("kind")) {
    yield [["kind"], problem("repeated_kind")];
  }
  if (asked.meaning && MEANINGS[asked.meaning].kind !== asked.kind) {
    yield [["meaning"], problem("meaning_kind")];
  }
  if (repeats("meaning")) yield [["meaning"], problem("repeated_meaning")];
  if (kindOf(asked).hasOptions) yield* optionProblems(asked);
  yield* passingProblems(asked);
  if (asked.showIf) yield* conditionProblems(asked.showIf, earlier);
}

const perOption = (item) => z.array(item).max(OPTION_LIMITS.max, { abort: true }).nullish();

const givenAnswers = z
  .array(z.union([z.string().trim(), z.number(), z.boolean()]))
  .max(OPTION_LIMITS.max);
const bound = z
  .union([z.number(), z.string()])
  .refine((value) => typeof value === "number", { params: problem("answer_number") })
  .nullish()
  .describe("Of a number's passing range, itself included");

const questionInput = z.object({
  id: id.nullish().describe("Kept from an earlier version, or any new UUID for `showIf` to name"),
  kind: z.enum(QUESTION_KINDS),
  label: text(1, 200),
  help: text(0, 500).nullish(),
  required: z.boolean().default(false),
  options: perOption(text(1, 120)),
  optionCodes: perOption(z.string().nullable()),
  optionHints: perOption(text(0, 200).nullable()),
  meaning: meaning.nullish(),
  showIf: z.object({ questionId: id, values: givenAnswers }).nullish(),
  format: z.enum(TEXT_FORMATS).nullish().describe("What a text question asks for"),
  unit: text(0, 20).nullish(),
  passValues: givenAnswers
    .nullish()
    .overwrite((values) => (values?.length ? values : null))
    .describe("The answers that pass, which make the form a checklist"),
  passMin: bound,
  passMax: bound,
  failSeverity: z.literal(SEVERITIES).nullish().describe("How serious a failure is"),
});

export const templateInput = z.object({
  title: text(1, 120),
  description: text(0, 300).nullish(),
  category: z.enum(CATEGORIES),
  managementOnly: z
    .boolean()
    .optional()
    .describe("Keeps all its reports from supervisors; an edit that leaves it out changes nothing"),
  sensitive: z
    .boolean()
    .optional()
    .describe("Asks for consent, keeps the answers apart, and implies `managementOnly`"),
  questions: z
    .array(questionInput)
    .min(1)
    .max(LIMITS.questions, { abort: true })
    .superRefine((questions, context) => {
      for (const [index, asked] of questions.entries()) {
        for (const [path, found] of questionProblems(asked, questions.slice(0, index))) {
          addProblem(context, found, [index, ...path]);
        }
      }
    }),
});

export const newTemplate = templateInput.extend({
  clientId: id.optional().describe("Sent again, it names the form that it first added"),
});

export const templateEdit = templateInput.extend({
  baseVersion: z.int32().optional().describe("Gives 409 if the form is no longer at this version"),
});

export const templateQuery = pageQuery.extend({ limit: pageQuery.shape.limit.default(100) });

export const starterLanguage = z.object({ language: z.enum(LANGUAGES).default("en") });

export const starterChoice = starterLanguage.extend({ starter: z.enum(STARTERS) });

export const starterSummary = template
  .pick({ title: true, description: true, category: true })
  .extend({ starter: z.enum(STARTERS) });
