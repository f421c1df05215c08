import { z } from "zod";
import { action, actionChange, newAction } from "./actions.js";
import { day, id, instant, pageQuery, person, text } from "./fields.js";
import { answerValue } from "./forms.js";
import { ACTION_STATUSES, QUESTION_KINDS } from "./model.js";
import { reportSummary } from "./reports.js";

/** The most reports that one course answers. */
export const COURSE_SIZE = 100;
const MOST_ATTENDEES = 500;

export const trainingNeed = z.object({
  topic: z.string().nullable().describe("A topic's code, a typed topic folded, or null for none"),
  label: z.string().nullable(),
  count: z.number(),
  waitingSince: instant,
});

export const needQuery = z.object({ topic: text(0, 2000).default("") });

export const trainingRequest = reportSummary.extend({
  asked: z
    .array(
      z.object({
        kind: z.enum(QUESTION_KINDS),
        meaning: z.string().nullable(),
        label: z.string(),
        value: answerValue,
      }),
    )
    .default([])
    .describe("Its first answers beside the topic and area, with long texts cut short"),
});

export const newCourse = newAction.pick({ clientId: true, title: true, ownerId: true }).extend({
  date: day,
  reportIds: z.array(id).min(1).max(COURSE_SIZE),
});

export const courseChange = actionChange
  .pick({ ownerId: true, status: true, doneNote: true, reason: true, mayResolve: true })
  .extend({ date: day.optional(), attendeeIds: z.array(id).max(MOST_ATTENDEES).optional() });

export const courseQuery = pageQuery.extend({ status: z.enum(ACTION_STATUSES).default("open") });

export const course = z.object({
  id,
  title: z.string(),
  date: day,
  status: z.enum(ACTION_STATUSES),
  overdue: z.boolean(),
  owner: person,
  attendeeCount: z.number(),
});

export const courseDetail = course.extend({
  note: z.string().nullable().describe("How it went, or why it was cancelled"),
  attendees: z.array(person),
  requesters: z.array(person).describe("Named authors of the reports that the caller handles"),
  actions: z.array(action).describe("Those that the caller owns or handles"),
  canFinish: z.boolean(),
  canEdit: z.boolean(),
  canAddAttendance: z.boolean().default(false).describe("It ended with nobody listed"),
  cancellingResolves: z.boolean().default(false).describe("Whether it would resolve a report"),
});
