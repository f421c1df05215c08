import { z } from "zod";
import { addProblem, day, problem, text } from "./fields.js";

export const EVENT_TYPES = ["near_miss", "accident"];
export const INJURY_FIELDS = ["person", "injury", "bodyPart", "agent", "mechanism"];
export const IMMEDIATE_CAUSES = ["unsafeActs", "unsafeConditions"];
export const BASIC_CAUSES = ["personalFactors", "workFactors"];
export const INVESTIGATION_LISTS = ["team", "witnesses", ...IMMEDIATE_CAUSES, ...BASIC_CAUSES];

/** The fields of an incident that hold each clock's last day, and the day on which it was met. */
export const CLOCKS = {
  insurers: { due: "notifyBy", done: "notifiedOn" },
  investigation: { due: "investigateBy", done: "investigatedOn" },
};

/** A clock of an incident on `today`, or null if it has neither a last day nor been met. */
export function clockOf(incident, name, today) {
  const [dueOn, doneOn] = [incident[CLOCKS[name].due], incident[CLOCKS[name].done]];
  if (doneOn) return { dueOn, doneOn, state: dueOn && doneOn > dueOn ? "done_late" : "done" };
  return dueOn ? { dueOn, doneOn, state: today > dueOn ? "overdue" : "running" } : null;
}

/** Whether a report calls for an event and its investigation. */
export const isAboutEvent = ({ category, hurt, incident: event }) =>
  category === "incident" || hurt || Boolean(event);

/** Whether a form began as the incident starter, and has no answer that tells of an injury. */
export const lacksEventQuestions = ({ starter, questions }) =>
  starter === "incident" && !questions.some(({ meaning }) => meaning === "hurt");

const eachOf = (names, schema) => Object.fromEntries(names.map((name) => [name, schema]));

export const MOST_LOST_DAYS = 3660;
const MOST_CHARGED_DAYS = 6000;

export const eventInput = z
  .object({
    type: z.enum(EVENT_TYPES),
    occurredOn: day,
    lostDays: z.int().min(0).max(MOST_LOST_DAYS).default(0),
    chargedDays: z.int().min(0).max(MOST_CHARGED_DAYS).default(0),
    serious: z.boolean().default(false),
    fatal: z.boolean().default(false),
    injured: z
      .object(eachOf(INJURY_FIELDS, text(0, 200).default("")))
      .nullish()
      .describe("Health data. Left out, it stays as it is; a near miss has none"),
  })
  .superRefine((event, context) => {
    if (event.type === "accident") return;
    for (const name of ["lostDays", "chargedDays", "fatal"].filter((field) => event[field])) {
      addProblem(context, problem("only_accidents"), [name]);
    }
  });

export const insurerNotice = z.object({
  notifiedOn: day.nullable().describe("Null takes the record back"),
  filingNumber: text(0, 100).default(""),
});

const lines = z
  .array(text(0, 500))
  .max(20, { abort: true })
  .default([])
  .overwrite((given) => given.filter(Boolean));

export const investigationInput = z
  .object({
    ...eachOf(INVESTIGATION_LISTS, lines),
    account: text(0, 4000).default(""),
    finishedOn: day.nullable().default(null).describe("Null while it is under way"),
  })
  .superRefine((found, context) => {
    if (!found.finishedOn) return;
    for (const names of [["team"], ["account"], IMMEDIATE_CAUSES, BASIC_CAUSES]) {
      if (names.some((name) => found[name].length > 0)) continue;
      const lacking = problem(names.length > 1 ? "cause_needed" : "required");
      addProblem(context, lacking, [names[0]]);
    }
  });

/** What anyone who oversees the report may know of its event. */
export const eventFacts = z.object({
  type: z.enum(EVENT_TYPES),
  occurredOn: day,
  lostDays: z.number(),
  chargedDays: z.number(),
  serious: z.boolean(),
  fatal: z.boolean(),
  notifyBy: z.string().nullable().describe("The last day to tell the insurers"),
  notifiedOn: day.nullable(),
  investigateBy: z.string().nullable(),
  investigatedOn: day.nullable(),
});

export const incident = eventFacts.extend({
  filingNumber: z.string().nullable().describe("For handlers only"),
  injured: z.object(eachOf(INJURY_FIELDS, z.string())).nullable().describe("For handlers only"),
  investigation: z
    .object({ ...eachOf(INVESTIGATION_LISTS, z.array(z.string())), account: z.string() })
    .nullable()
    .describe("For handlers only"),
});

const daysAllowed = z.int().min(1).max(365).nullable();

export const deadlineSettings = z.object({
  notifyDays: daysAllowed.describe("Working days after an accident to tell the insurers"),
  investigateDays: daysAllowed.describe("Calendar days after an event to investigate it"),
});

export const incidentDeadlines = deadlineSettings.extend({
  fixed: z.boolean().describe("Whether they follow from the organisation's country"),
});
