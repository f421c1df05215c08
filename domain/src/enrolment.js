import { z } from "zod";
import { flag, id, instant, text } from "./fields.js";
import { ROLES } from "./model.js";
import { fileQuery } from "./transfer.js";

export const slipRequest = z.object({ areaId: id.optional().describe("Everyone, if left out") });

export const slip = z.object({
  userId: id,
  displayName: z.string(),
  areaIds: z.array(id),
  usesEmail: z.boolean().describe("True if the person enters an address, having no worker id"),
  activationCode: z.string(),
  expiresAt: instant,
});

export const rollOut = z.object({
  people: z.number(),
  waiting: z.number().describe("Those who have not signed in yet"),
  areas: z.array(z.object({ areaId: id, waiting: z.number() })),
});

export const MOST_DEACTIVATIONS = 500;
export const deactivations = z.object({
  userIds: z.array(id).min(1).max(MOST_DEACTIVATIONS),
  toId: id.optional(),
});

export const MOST_PAYROLL_ROWS = 20_000;

/** What a payroll's columns can stand for. It needs `workerId` or `email`. */
export const PAYROLL_FIELDS = ["workerId", "email", "name", "surname", "area", "site", "role"];

const columnName = text(0, 500).optional().describe("A column's name");

export const payrollQuery = fileQuery.extend({
  ...Object.fromEntries(PAYROLL_FIELDS.map((field) => [field, columnName])),
  dryRun: flag.default(false).describe("Say what would happen, and store nothing"),
});

export const payrollResult = z.object({
  imported: z.number().describe("People who are new"),
  updated: z.number(),
  unchanged: z.number(),
  skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
  newAreas: z.array(z.string()),
  preview: z
    .array(
      z.object({
        row: z.number(),
        isNew: z.boolean(),
        displayName: z.string(),
        role: z.enum(ROLES),
        formerRole: z.enum(ROLES).nullable().describe("Set if the row changes the role"),
        areas: z.array(z.string()),
      }),
    )
    .describe("The first new or changed people, and those whose row gives or takes authority"),
  missing: z
    .array(z.object({ id, displayName: z.string(), role: z.enum(ROLES), areaIds: z.array(id) }))
    .describe("Active people whom an earlier payroll listed and this one does not"),
});
