import { v5 } from "uuid";
import { dayOf, toIso } from "../time.js";
import { nextOccurrence, opensAt } from "./occurrences.js";

/** Derived, so that a phone knows an occurrence by the same id before and after it is due. */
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

export const presentSchedule = (row, now) => ({
  ...row,
  formRetired: !row.formActive,
  nextDueAt: row.active && row.formActive ? toIso(nextOccurrence(row, now)) : null,
});
