import { sort } from "d3-array";
import { v5 } from "uuid";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { dayOf, toIso } from "../time.js";
import { nextOccurrence, opensAt } from "./occurrences.js";

/**
 * The id is worked out and not stored, so that it is the same before and after the occurrence is
 * due.
 */
export const reminderId = ({ scheduleId, userId, dueAt }) => v5(`${userId} ${dueAt}`, scheduleId);

export const presentReminder = (schedule, occurrence, now) => ({
  id: reminderId(occurrence),
  scheduleId: schedule.id,
  userId: occurrence.userId,
  templateId: schedule.templateId,
  templateTitle: schedule.templateTitle,
  dueAt: toIso(occurrence.dueAt),
  dueDay: dayOf(occurrence.dueAt, schedule.timezone),
  opensAt: toIso(opensAt(schedule, occurrence.dueAt)),
  isDue: occurrence.dueAt <= now,
  fulfilledByReportId: null,
});

const placeOf = ({ dueAt, scheduleId }) => `${dueAt} ${scheduleId}`;

/** One page of presented reminders, the earliest first. */
export function pageOfReminders(reminders, { limit, cursor }) {
  const [after = ""] = readCursor(cursor, z.tuple([z.string()])) ?? [];
  const rest = sort(reminders, placeOf).filter((reminder) => placeOf(reminder) > after);
  return toPage(rest, limit, (reminder) => [placeOf(reminder)]);
}

export const presentSchedule = (row, now) => ({
  ...row,
  skipHolidays: row.holidaysOf !== null,
  formRetired: !row.formActive,
  nextDueAt: row.active && row.formActive ? toIso(nextOccurrence(row, now)) : null,
});
