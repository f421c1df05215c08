import { z } from "zod";
import { addProblem, day, id, person, problem } from "./fields.js";
import { OPEN_STATUSES, ROLES } from "./model.js";

/** A report has a handler only until it is closed or rejected. */
export const canBeHeld = ({ status }) => status === "resolved" || OPEN_STATUSES.includes(status);

export const handlerChange = z.object({
  handlerId: id.nullable().describe("Null leaves the report with nobody"),
  from: id.nullable().optional().describe("The handler last seen; any other gives 409"),
});

/** Someone who triages, with their handling reach as of today. */
export const possibleHandler = z.object({
  id,
  displayName: z.string(),
  role: z.enum(ROLES),
  ownAreaIds: z.array(id).describe("What a cover for them would take on"),
  reach: z.object({ orgId: id, areaIds: z.array(id).nullable(), withManagementOnly: z.boolean() }),
});

export const newCover = z
  .object({
    userId: id.describe("Who is away"),
    coverId: id.describe("Who handles their areas meanwhile"),
    from: day,
    to: day.describe("The last day"),
  })
  .superRefine(({ userId, coverId, from, to }, context) => {
    if (to < from) addProblem(context, problem("cover_order"), ["to"]);
    if (userId === coverId) addProblem(context, problem("someone_else"), ["coverId"]);
  });

export const cover = z.object({
  id,
  userId: id,
  user: person,
  coverId: id,
  cover: person,
  from: day,
  to: day,
  current: z.boolean(),
});

export const workloadQuery = z.object({ userId: id });

/** What a person has open. A course's own actions are counted as the course. */
export const workload = z.object({ actions: z.number(), courses: z.number(), reports: z.number() });

export const handover = z.object({ toId: id });

export const handedOver = workload.extend({
  released: z.number().describe("Reports that the other person may not handle, now nobody's"),
});
