import { z } from "zod";
import { overviewQuery } from "./analytics.js";
import { day, flag, id, instant, pageQuery, person } from "./fields.js";
import { answerValue, template } from "./forms.js";

const count = z.number();

export const checkReceipt = z.object({
  id,
  clientId: id,
  passed: z.boolean(),
  reportId: id.nullable().describe("The report that its failures opened or joined"),
  reportNumber: z.number().nullable(),
});

/** What narrows checks, beside the overview's filters. */
export const checkFilter = z.object({
  templateId: id.optional(),
  passed: flag.optional(),
  questionId: id.optional().describe("Only checks that failed this question"),
});

export const checkQuery = overviewQuery
  .omit({ days: true })
  .extend({ ...pageQuery.shape, ...checkFilter.shape, to: day.optional(), mine: flag.optional() });

export const checkSummary = checkReceipt.extend({
  clientId: id.nullable().describe("Null for anyone but its author and whoever entered it"),
  templateId: id,
  templateVersion: z.number(),
  formTitle: z.string(),
  authorId: id.nullable(),
  author: person,
  areaId: id.nullable(),
  areaName: z.string().nullable(),
  summary: z.string().nullable().describe("What was checked, and the answers that failed"),
  submittedAt: instant,
  receivedAt: instant,
});

export const checkDetail = checkSummary.extend({
  template: template.pick({ id: true, title: true, category: true, questions: true }),
  answers: z.array(z.object({ questionId: id, value: answerValue })),
  seesReport: z.boolean().describe("Whether the caller can open its report"),
});

export const checkFiguresQuery = overviewQuery.extend({ templateId: id.optional() });

const outcomes = { total: count, passed: count };
const asked = { due: count, done: count };
const area = { areaId: id.nullable(), name: z.string() };

export const checkFigures = z.object({
  from: z.string(),
  to: z.string(),
  ...outcomes,
  ...asked,
  periods: z.array(z.object({ from: z.string(), to: z.string(), ...outcomes })),
  byArea: z.array(z.object({ ...area, ...outcomes, ...asked })),
  questions: z
    .array(
      z.object({
        templateId: id,
        formTitle: z.string(),
        questionId: id,
        label: z.string(),
        answered: count,
        failed: count,
        byArea: z.array(z.object({ ...area, failed: count })),
      }),
    )
    .describe("The questions that can fail, those that failed most first"),
});

export const answerFiguresQuery = overviewQuery.extend({ templateId: id });

export const answerFigures = z.object({
  from: z.string(),
  to: z.string(),
  questions: z.array(
    z.object({
      questionId: id,
      label: z.string(),
      answered: count,
      answers: z.array(z.object({ value: answerValue, count })),
    }),
  ),
});
