import { insertRows } from "../db/insert.js";
import { signal } from "../live/signals.js";
import { isFor, standingsOf } from "./audience.js";
import { keyOf, runningSchedules } from "./queries.js";

const UPSERT = `on conflict ("scheduleId", "dueAt", "userId") do update
  set fulfilled = excluded.fulfilled, off = excluded.off,
  "fulfilledByReportId" = excluded."fulfilledByReportId"`;

/**
 * Records answers to reminders. In every schedule of its form, an answer fulfils one occurrence:
 * the last if that is still open, or else the coming one.
 * Each answer is `{ user, templateId, time, reportId, off }`. It has no `reportId` for "Nothing to
 * report", for a check that passed, or for someone who is `off` that day.
 */
export async function recordAnswers(tx, answers) {
  const schedules = await runningSchedules(tx.db, tx.org.id);
  const asked = answers.flatMap((answer) =>
    schedules
      .filter((schedule) => schedule.templateId === answer.templateId)
      .filter((schedule) => isFor(schedule, answer.user))
      .map((schedule) => ({ ...answer, schedule })),
  );
  const { standings, answerRows } = await standingsOf(tx.db, asked);
  const changed = new Map();
  const rowOf = (occurrence) => changed.get(keyOf(occurrence)) ?? answerRows.get(keyOf(occurrence));
  const put = (occurrence, fulfilled, fulfilledByReportId, off = false) =>
    changed.set(keyOf(occurrence), { ...occurrence, fulfilled, fulfilledByReportId, off });
  for (const { last, coming, reportId, off } of standings) {
    const open = [last, coming].find((occurrence) => occurrence && !rowOf(occurrence)?.fulfilled);
    if (open) put(open, true, reportId, off);
    // An unfulfilled row keeps the coming occurrence off Home until it is due.
    if (coming && !rowOf(coming)) put(coming, false, null);
  }
  if (changed.size === 0) return;
  const rows = [...changed.values()];
  await insertRows(tx.db, "reminderAnswers", rows, UPSERT);
  signal(tx, [...new Set(rows.map(({ userId }) => userId))], "reminders");
}

/** `authors` are the users who sent these reports, or checks with the `id` of their report. */
export const fulfilReminders = (tx, reports, authors) =>
  recordAnswers(
    tx,
    reports.map(({ id, authorId, templateId, submittedAt }) => ({
      user: authors.find((user) => user.id === authorId),
      templateId,
      time: submittedAt,
      reportId: id,
    })),
  );
