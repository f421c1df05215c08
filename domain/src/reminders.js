import { z } from "zod";
import { areaIdList, timeZone } from "./accounts.js";
import { addProblem, day, id, instant, pageQuery, problem } from "./fields.js";

export const RULES = ["daily", "weekly", "monthly"];

/** iOS keeps 64 pending notifications for an app. */
export const MOST_COMING = 60;

/** No reminder figure is kept for fewer people than this, since it could point at a hidden author. */
export const SMALLEST_GROUP = 5;

/** The live event that carries a reminder at its due time. */
export const REMINDER_EVENT = "reminder";

const DAY_FIELD = { weekly: "weekday", monthly: "dayOfMonth" };

const weekday = z.int().min(1).max(7).describe("1 is Monday");

const fields = z.object({
  templateId: id,
  areaIds: areaIdList.describe("Empty for everyone"),
  shiftIds: areaIdList.optional().describe("Empty for every shift, and for those on none"),
  rule: z.enum(RULES),
  weekdays: z
    .array(weekday)
    .max(7)
    .overwrite((days) => [...new Set(days)].sort())
    .nullish()
    .describe("Of a daily schedule; every day unless given"),
  skipHolidays: z
    .boolean()
    .optional()
    .describe("For a daily one: skip the country's public holidays"),
  weekday: weekday.nullish(),
  dayOfMonth: z.int().min(1).max(31).nullish().describe("In a shorter month, its last day"),
  hourLocal: z.int().min(0).max(23),
  timezone: timeZone.optional().describe("The organisation's unless given"),
  active: z.boolean(),
});

export const scheduleChange = fields.partial();

export const wholeSchedule = fields
  .extend({ areaIds: fields.shape.areaIds.default([]), active: z.boolean().default(true) })
  .superRefine((value, context) => {
    const needed = DAY_FIELD[value.rule];
    if (needed && !value[needed]) addProblem(context, problem("choose"), [needed]);
    if (value.rule === "daily" && value.weekdays?.length === 0) {
      addProblem(context, problem("choose"), ["weekdays"]);
    }
  })
  .overwrite((value) => ({
    ...value,
    shiftIds: value.shiftIds ?? [],
    weekdays: (value.rule === "daily" && value.weekdays) || null,
    skipHolidays: value.rule === "daily" && Boolean(value.skipHolidays),
    weekday: null,
    dayOfMonth: null,
    ...(DAY_FIELD[value.rule] && { [DAY_FIELD[value.rule]]: value[DAY_FIELD[value.rule]] }),
  }));

export const newSchedule = wholeSchedule.safeExtend({ clientId: id.nullish() });

export const schedule = z.object({
  id,
  orgId: id,
  templateId: id,
  templateTitle: z.string(),
  formRetired: z.boolean().describe("A retired form pauses its schedules"),
  areaIds: z.array(id),
  shiftIds: z.array(id).default([]),
  rule: z.enum(RULES),
  weekdays: z.array(z.number()).nullable().default(null),
  skipHolidays: z.boolean().default(false),
  weekday: z.number().nullable(),
  dayOfMonth: z.number().nullable(),
  hourLocal: z.number(),
  timezone: z.string(),
  active: z.boolean(),
  nextDueAt: instant.nullable().describe("Null while paused"),
});

export const reminderQuery = pageQuery.extend({ limit: pageQuery.shape.limit.default(100) });

/** One person's unfulfilled occurrence of a schedule. */
export const reminder = z.object({
  id,
  scheduleId: id,
  userId: id,
  templateId: id,
  templateTitle: z.string(),
  dueAt: instant,
  dueDay: day.describe("In the schedule's time zone"),
  opensAt: instant.describe("When its lead time starts"),
  isDue: z.boolean().describe("False while it is still coming"),
  fulfilledByReportId: z.null(),
});
