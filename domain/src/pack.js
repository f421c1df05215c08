import { z } from "zod";
import { action } from "./actions.js";
import { overview } from "./analytics.js";
import { checkFigures } from "./checks.js";
import { day, id } from "./fields.js";
import { accidentPage, periodFigures, targets } from "./indicators.js";
import { reportSummary } from "./reports.js";
import { course } from "./training.js";

export const packQuery = z.object({
  period: z
    .string()
    .regex(/^20\d\d(-(0[1-9]|1[0-2]))?$/)
    .optional()
    .describe("A month as YYYY-MM or a year as YYYY; by default last month"),
  siteId: id.optional(),
});

const count = z.number();

/** The first `items` of a list that has `total`. */
const listOf = (item) => z.object({ total: count, items: z.array(item) });

const figures = periodFigures.extend({
  period: z.string(),
  ...overview.pick({ serious: true, rejected: true, byCategory: true }).shape,
  checks: checkFigures.pick({ total: true, passed: true, due: true, done: true }),
});

const actionLine = action.pick({ reportNumber: true, areaName: true, title: true }).extend({
  purpose: action.shape.purpose,
  ownerName: z.string().nullable().describe("Null if the owner has left"),
  dueDate: day,
  doneOn: day.nullable(),
});

export const pack = z.object({
  today: day,
  current: figures,
  previous: figures,
  months: z.array(periodFigures),
  targets,
  accidents: accidentPage.shape.items.describe("The period's, and earlier ones with a step left"),
  serious: listOf(
    reportSummary
      .pick({
        number: true,
        summary: true,
        areaName: true,
        severity: true,
        status: true,
      })
      .extend({ sentOn: day }),
  ).describe("The period's, and those of any date that are still open"),
  openActions: listOf(actionLine).extend({ overdue: count }),
  doneActions: listOf(actionLine),
  fixes: listOf(z.object({ title: z.string(), text: z.string(), areaName: z.string().nullable() })),
  failingChecks: checkFigures.shape.questions,
  topics: overview.shape.topics,
  courses: listOf(course.pick({ title: true, date: true, status: true, attendeeCount: true })),
});
