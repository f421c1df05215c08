import { z } from "zod";
import { id, pageQuery, problem, text } from "./fields.js";
import { dialLink } from "./phone.js";

/** The name of an area, a site or a shift. */
export const placeName = text(1, 60);

export const emergencyFields = {
  emergencyInstruction: text(0, 300).nullable(),
  emergencyPhone: text(0, 30)
    .refine((typed) => typed === "" || dialLink(typed) !== null, { params: problem("phone") })
    .nullable(),
};

export const newArea = z.object({
  name: placeName,
  active: z.boolean().default(true),
  siteId: id.nullish(),
});

export const areaChange = z
  .object({ name: placeName, active: z.boolean(), siteId: id.nullable() })
  .partial();

export const areaQuery = pageQuery.extend({ limit: pageQuery.shape.limit.unwrap().default(100) });

export const siteInArea = z.object({
  id,
  name: z.string(),
  emergencyInstruction: z.string().nullable(),
  emergencyPhone: z.string().nullable(),
});

export const area = z.object({
  id,
  orgId: id,
  name: z.string().describe("Unique within its site"),
  label: z.string().optional().describe("The name, with its site's if another area has it too"),
  siteId: id.nullable().default(null),
  site: siteInArea.optional().describe("In lists, if it has one"),
  active: z.boolean(),
  supervised: z
    .boolean()
    .optional()
    .describe("In lists: whether an active supervisor of it has signed in"),
});
