import { z } from "zod";
import { id } from "./fields.js";
import { CATEGORIES, MEANINGS, QUESTION_KINDS } from "./model.js";

export const answerValue = z.union([z.string(), z.number(), z.boolean()]);

/** A question keeps its id from version to version. `optionCodes` and `optionHints` run beside `options`. */
export const question = z.object({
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
  meaning: z.enum(Object.keys(MEANINGS)).nullable(),
  showIf: z.object({ questionId: id, values: z.array(answerValue) }).nullable(),
});

export const template = z.object({
  id,
  orgId: id,
  title: z.string(),
  description: z.string().nullable(),
  category: z.enum(CATEGORIES),
  version: z.number(),
  active: z.boolean(),
  questions: z.array(question),
});
