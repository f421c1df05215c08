import { z } from "zod";
import { day, id, instant } from "./fields.js";
import { SENT_STATUSES, SEVERITIES } from "./model.js";

const NOTIFICATION_KINDS = [
  "new_report",
  "urgent_report",
  "unattended_report",
  "rerouted",
  "handed_on",
  "handler_left",
  "on_behalf",
  "status",
  "comment",
  "dispute",
  "confirmation",
  "fix_failed",
  "duplicate",
  "original_resolved",
  "original_reopened",
  "original_rejected",
  "original_no_fix",
  "no_fix",
  "report_escalated",
  "supervisor_rejected",
  "supervisor_marked_duplicate",
  "second_look",
  "internal_note",
  "pass_on_asked",
  "pass_on_agreed",
  "pass_on_declined",
  "assignment",
  "action_changed",
  "action_cancelled",
  "action_withdrawn",
  "due_soon",
  "overdue",
  "action_escalated",
  "insurers_due_soon",
  "insurers_overdue",
  "insurers_escalated",
  "investigation_due_soon",
  "investigation_overdue",
  "investigation_escalated",
  "photo_request",
  "board_fixed",
  "board_reopened",
  "board_ended",
  "board_removed",
];

export const notification = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  reportId: id,
  reportNumber: z.number(),
  areaName: z.string().nullable(),
  actionId: id.nullable(),
  entryId: id.nullable().default(null).describe("A followed entry, while it is on the board"),
  subject: z.string().describe("The entry's or action's title, or else the report's summary"),
  status: z.enum(SENT_STATUSES).nullable().describe("What the report moved to"),
  dueDate: day.nullable(),
  changed: z.array(z.string()).default([]).describe("The fields of an action that were changed"),
  reason: z.string().nullable().default(null).describe("Why an action was changed or cancelled"),
  read: z.boolean(),
  at: instant,
});

/** Counting stops here, and the badge reads 99+. */
export const MOST_UNREAD = 100;
export const unreadCount = z.object({ count: z.number() });

export const readMark = z
  .object({ id: id.optional(), reportId: id.optional(), actionId: id.optional() })
  .describe("One notification, those about a report or an action, or else all of them");

/** A report that must not wait until somebody opens the app. */
export const isUrgent = (report) =>
  report.dangerNow || Boolean(report.hurt) || report.severity === 5;

/** Which response time applies: danger now or an injury counts as the highest severity, and none as minor. */
export const responseLevel = (report) => (isUrgent(report) ? 5 : (report.severity ?? 2));

export const DEFAULT_RESPONSE_HOURS = { 1: 168, 2: 72, 3: 48, 4: 24, 5: 2 };

export const isPastResponseTime = (report, hours, now) =>
  report.status === "submitted" &&
  now - Date.parse(report.receivedAt) >= hours[responseLevel(report)] * 3_600_000;

const hours = z.int().min(1).max(720);
export const responseTimes = z.object({
  hours: z.object(Object.fromEntries(SEVERITIES.map((severity) => [severity, hours]))),
});

/** A severity that is left out keeps its time. */
export const responseTimesChange = z.object({ hours: responseTimes.shape.hours.partial() });

export const URGENT_REACHES = ["nobody", "phones", "managers"];

export const urgentReach = z.object({
  areas: z.array(
    z.object({
      id,
      name: z.string(),
      reaches: z
        .enum(URGENT_REACHES)
        .describe("Nobody; only phones, when they next wake; or only managers, by mail"),
    }),
  ),
});
