import { z } from "zod";
import { day, flag, id, instant, pageQuery, person, text } from "./fields.js";
import { ACTION_STATUSES, CONTROL_LEVELS, LIMITS } from "./model.js";
import { photo } from "./photos.js";
import { shorten } from "./text.js";

export const LONGEST_TITLE = 120;
export const PURPOSES = ["corrective", "preventive", "improvement"];
const description = text(0, LIMITS.answer).nullish();
const controlLevel = z.enum(CONTROL_LEVELS).nullish();
const note = text(0, LIMITS.note).nullish();

export const newAction = z.object({
  clientId: id.nullish(),
  title: text(3, LONGEST_TITLE),
  description,
  ownerId: id,
  dueDate: day,
  controlLevel,
  purpose: z.enum(PURPOSES).nullish(),
});

/** Something that was put right at once, by whoever records it. */
export const spotFix = newAction
  .pick({ clientId: true, title: true, controlLevel: true })
  .extend({ doneNote: note });

/** A check that found nothing to put right. */
export const noFixCheck = newAction.pick({ clientId: true }).extend({ note: text(1, LIMITS.note) });

export const actionChange = newAction
  .omit({ clientId: true })
  .partial()
  .extend({
    status: z.enum(ACTION_STATUSES).optional(),
    doneNote: note,
    reason: note.describe("Why it is cancelled, or why it changes"),
    mayResolve: z
      .boolean()
      .optional()
      .describe("With false, a cancellation that would resolve a report gives 409"),
  });

export const withReason = z.object({ reason: text(1, LIMITS.note) });

export const titleFrom = (words) => shorten(words, LONGEST_TITLE);

export const actionQuery = z.object({
  ...pageQuery.shape,
  mine: flag.optional().describe("Only actions that one owns"),
  handled: flag.optional().describe("Only actions on reports that one handles"),
  status: z.enum(ACTION_STATUSES).optional(),
  overdue: flag.optional(),
  ownerLeft: flag.optional().describe("Only open actions whose owner is no longer a member"),
  areaId: id.optional(),
  siteId: id.optional(),
});

export const action = z.object({
  id,
  reportId: id,
  reportNumber: z.number(),
  reportSummary: z.string().nullable().describe("Null for an owner who cannot see the report"),
  areaId: id.nullable(),
  areaName: z.string().nullable(),
  courseId: id.nullable(),
  round: z.number(),
  title: z.string(),
  description: z.string().nullable(),
  controlLevel: z.enum(CONTROL_LEVELS).nullable(),
  purpose: z.enum(PURPOSES).nullable().default(null),
  ownerId: id.nullable().describe("Null when the owner has left, and always for a guest"),
  ownerLeft: z.boolean().default(false),
  owner: person,
  dueDate: day,
  firstDueDate: day,
  overdue: z.boolean(),
  status: z.enum(ACTION_STATUSES),
  onTheSpot: z.boolean(),
  noFix: z.boolean().default(false).describe("A check that found no fix needed"),
  doneNote: z.string().nullable(),
  doneAt: instant.nullable(),
  cancelReason: z.string().nullable(),
  createdAt: instant,
  mine: z.boolean(),
  seesReport: z.boolean(),
  worksOn: z.boolean().describe("Whether the caller owns it or handles its report"),
  canFinish: z.boolean(),
  canEdit: z.boolean(),
});

export const actionDetail = action.extend({
  photos: z.array(photo),
  cancellingResolves: z.boolean().default(false).describe("Only for those who can cancel it"),
});

const tally = z.object({ open: z.number(), overdue: z.number() });
export const actionCounts = z.object({
  mine: tally,
  all: tally.extend({ ownerLeft: z.number() }).nullable(),
});

const DAYS_TO_FIX = { 1: 30, 2: 14, 3: 7, 4: 3, 5: 1 };

/** In how many days an action on this report should be due. */
export const suggestedDays = ({ dangerNow, severity }) =>
  dangerNow ? 0 : DAYS_TO_FIX[severity ?? 2];

/** Protective equipment is the last line of defence, and should never be the only one. */
export function reliesOnEquipment(actions) {
  const levels = actions.filter((each) => each.status !== "cancelled" && each.controlLevel);
  return levels.length > 0 && levels.every((each) => each.controlLevel === "protective_equipment");
}
