import { z } from "zod";
import { action } from "./actions.js";
import { id, instant, person, text } from "./fields.js";
import { answerValue, template } from "./forms.js";
import { incident } from "./incidents.js";
import {
  CATEGORIES,
  CAUSES,
  CONSEQUENCES,
  DEFICIENCIES,
  EXPOSURES,
  LIMITS,
  RISK_LEVELS,
  SENT_STATUSES,
  SEVERITIES,
  STATUSES,
} from "./model.js";
import { photo } from "./photos.js";
import { disclosure } from "./privacy.js";
import { reportSummary } from "./reports.js";
import { isHistory } from "./status.js";
import { STEP_NAMES } from "./steps.js";

export const MOST_WHYS = 5;

const optionalNote = text(0, LIMITS.note).nullish();

export const statusChange = z.object({
  to: z.enum(STATUSES),
  from: z.enum(STATUSES).optional().describe("The status last seen; any other gives 409"),
  note: optionalNote,
  fixWorked: z.boolean().nullish().describe("On closing; false opens a new, linked report"),
});

/** The app asks for more than the API demands: the reason before sending, and always the outcome. */
export const moveReason = z.object({ note: text(1, LIMITS.note) });
export const closing = z.object({ fixWorked: z.literal([true, false]), note: optionalNote });

export const duplicateMark = z.object({ originalId: id, note: optionalNote });

export const canBeOriginal = (candidate, duplicate) =>
  candidate.id !== duplicate.id && candidate.status !== "rejected" && !isHistory(candidate);

/** A report that was sent after another was resolved is no duplicate of it: the problem is back. */
export const cameAfterFix = (report, earlier) =>
  earlier.resolvedAt !== null && new Date(earlier.resolvedAt) < new Date(report.submittedAt);

export const repeatLink = z.object({ earlierId: id });

export const correction = z.object({
  areaId: id.optional(),
  category: z.enum(CATEGORIES).optional(),
  severity: z.literal(SEVERITIES).optional(),
  note: optionalNote,
});

export const riskFactors = z.object({
  deficiency: z.enum(DEFICIENCIES),
  exposure: z.enum(EXPOSURES),
  consequence: z.enum(CONSEQUENCES),
});

export const causeAnalysis = z.object({
  cause: z.enum(CAUSES),
  whys: z
    .array(text(0, 300))
    .max(MOST_WHYS)
    .overwrite((whys) => whys.filter(Boolean))
    .optional(),
});

export const newComment = z.object({
  text: text(1, LIMITS.note),
  clientId: id.nullish(),
  asHandler: z
    .boolean()
    .default(false)
    .describe("Lets a confidential author who handles the report comment under their own name"),
  internal: z.boolean().default(false).describe("A note for handlers, which the author never gets"),
});

export const comment = z.object({
  id,
  reportId: id,
  authorId: id.nullable(),
  author: person,
  mine: z.boolean(),
  nameHidden: z.boolean(),
  internal: z.boolean().default(false),
  text: z.string(),
  at: instant,
});

export const risk = riskFactors.extend({
  score: z.number().nullable(),
  level: z.enum(RISK_LEVELS),
});

const filing = z.object({
  areaId: id.nullable(),
  areaName: z.string().nullable(),
  category: z.enum(CATEGORIES),
  severity: z.literal(SEVERITIES).nullable(),
});

const timelineItem = z.object({
  id,
  reportId: id,
  order: z.number().describe("Its place among the report's events and entries together"),
  byUserId: id.nullable(),
  by: person.nullable(),
  nameHidden: z.boolean(),
  note: z.string().nullable(),
  data: z.record(z.string(), z.unknown()).nullable(),
  at: instant,
});

const link = z.object({
  id,
  number: z.number(),
  status: z.enum(SENT_STATUSES),
  summary: z.string(),
  managementOnly: z.boolean().default(false),
  relation: z.enum([
    "original",
    "duplicate",
    "earlier",
    "follow_up",
    "repeated",
    "repeat",
    "first_look",
    "second_look",
  ]),
});

export const reportDetail = reportSummary.extend({
  template: template.pick({ id: true, title: true, category: true, questions: true }),
  answers: z.array(z.object({ reportId: id, questionId: id, value: answerValue })),
  original: filing.nullable().describe("As the author sent it; null if never corrected"),
  risk: risk.nullable(),
  remainingRisk: risk.nullable(),
  cause: z.enum(CAUSES).nullable(),
  whys: z.array(z.string()),
  incident: incident
    .nullable()
    .default(null)
    .describe("Null for someone who only wrote the report"),
  round: z.number(),
  confirmedAt: instant.nullable(),
  fixWorked: z.boolean().nullable(),
  disputeDaysLeft: z.number().nullable().describe("Null too once a named author has left"),
  secondLookDaysLeft: z
    .number()
    .nullable()
    .default(null)
    .describe("Null unless the caller can ask for a second look"),
  passOn: z
    .enum(["asked", "declined", "never"])
    .nullable()
    .default(null)
    .describe("Where passing a management-only report to the supervisor stands"),
  handled: z.boolean().describe("Whether the caller triages this report"),
  steps: z.array(z.enum(STEP_NAMES)).describe("What the caller can do now"),
  links: z.array(link).describe("Related reports that the caller can see"),
  events: z.array(timelineItem.extend({ from: z.enum(STATUSES), to: z.enum(SENT_STATUSES) })),
  entries: z.array(timelineItem.extend({ kind: z.string() })).describe("The rest of the timeline"),
  comments: z.array(comment),
  actions: z.array(action),
  photos: z.array(photo),
  disclosure: disclosure.optional().describe("When a sensitive report is read with its answers"),
});
