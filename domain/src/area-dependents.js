import { z } from "zod";

/** Who and what still depends on a work area, for an admin who is about to retire it. */
export const areaDependents = z.object({
  members: z.number().describe("Active people who belong to it"),
  withNoOtherArea: z.object({
    count: z.number(),
    names: z.array(z.string()).describe("The first few"),
  }),
  openReports: z.number(),
  openActions: z.number(),
  schedules: z.array(z.string()).describe("The forms of the running schedules that name it"),
});
