import { z } from "zod";
import { flag, id, instant, listOf, pageQuery, person, text } from "./fields.js";
import { answerValue } from "./forms.js";
import { CATEGORIES, LIMITS, RISK_LEVELS, SENT_STATUSES, SEVERITIES } from "./model.js";

export const GUEST_NAME_LENGTH = 80;

export const submission = z.object({
  clientId: id,
  templateId: id,
  templateVersion: z.int32().min(1),
  answers: z
    .array(z.object({ questionId: id, value: answerValue.nullable() }))
    .max(LIMITS.questions),
  areaId: id.nullish(),
  confidential: z.boolean().default(false),
  managementOnly: z.boolean().default(false).describe("Keeps the report from supervisors"),
  consentVersion: z.int32().min(0).nullish().describe("Of the privacy notice, on a sensitive form"),
  submittedAt: instant.nullish(),
  sentAt: instant.nullish(),
  followUpOfId: id.nullish(),
  onBehalfOfId: id.nullish().describe("The member whose report a supervisor is entering"),
  guestName: text(0, GUEST_NAME_LENGTH).nullish().describe("From a guest; for this report only"),
  guestCompany: text(0, GUEST_NAME_LENGTH).nullish().describe("From a guest"),
});

export const NO_AREA = "none";
export const MOST_SIMILAR = 5;

export const reportFilter = z.object({
  status: listOf(z.enum(SENT_STATUSES)).optional(),
  category: z.enum(CATEGORIES).optional(),
  areaId: z.union([id, z.literal(NO_AREA)]).optional(),
  siteId: id.optional().describe("Only the areas that this site has today"),
  severity: z.coerce.number().pipe(z.literal(SEVERITIES)).optional(),
  overdue: flag.optional(),
  templateId: id.optional(),
  handler: z.enum(["me", "nobody"]).optional(),
  mine: flag.optional().describe("Only one's own reports, newest first"),
  inbox: flag.optional().describe("Only reports that one handles"),
  withoutOwn: flag.optional().describe("Leave out reports that one sees only as their author"),
});

export const reportQuery = reportFilter.extend({
  ...pageQuery.shape,
  q: text(0, 200).optional().describe("Beginnings of words, or a report number"),
});

/** A report as lists show it. `author.id` and `authorId` are null when hidden or no longer a member. */
export const reportSummary = z.object({
  id,
  orgId: id,
  number: z.number(),
  clientId: id.nullable().describe("Null for anyone but the author and whoever entered it"),
  syncState: z.literal("synced"),
  templateId: id,
  templateVersion: z.number(),
  formTitle: z.string().nullable().default(null).describe("Null on imported reports"),
  authorId: id.nullable(),
  author: person.nullable().describe("Null on imported reports"),
  handler: person.nullable().default(null).describe("Who has it, until it is closed or rejected"),
  mine: z.boolean(),
  confidential: z.boolean(),
  managementOnly: z.boolean().default(false),
  sensitive: z.boolean().default(false).describe("Its answers come only with `disclosure`"),
  secondLook: z.boolean().default(false).describe("Opened to look again at a rejected report"),
  imported: z.boolean(),
  guest: z.boolean().default(false).describe("Sent from a poster, with no account"),
  areaId: id.nullable(),
  areaName: z.string().nullable(),
  category: z.enum(CATEGORIES),
  severity: z.literal(SEVERITIES).nullable(),
  status: z.enum(SENT_STATUSES),
  summary: z.string(),
  dangerNow: z.boolean(),
  hurt: z.boolean().default(false).describe("Its author said that someone was hurt"),
  hazardClass: z.string().nullable(),
  topic: z.string().nullable(),
  topicLabel: z.string().nullable(),
  riskLevel: z.enum(RISK_LEVELS).nullable(),
  overdue: z.boolean(),
  needsAction: z.boolean(),
  duplicate: z.boolean(),
  disputed: z.boolean(),
  fixFailed: z.boolean().default(false).describe("Closed with a fix that did not work"),
  noFix: z.boolean().default(false).describe("Resolved by a check that found no fix needed"),
  submittedAt: instant,
  receivedAt: instant,
  resolvedAt: instant.nullable(),
});

export const reportCounts = z
  .object(Object.fromEntries(SENT_STATUSES.map((status) => [status, z.number()])))
  .extend({
    fixFailed: z
      .number()
      .optional()
      .describe("With `mine` alone: the closed ones whose fix did not work"),
    noFix: z
      .number()
      .optional()
      .describe("With `mine` alone: the other resolved and closed ones that needed no fix"),
  });
