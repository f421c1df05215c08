import { MOST_COMING } from "@osr/domain/reminders";
import { notFound, Refusal } from "../refusal.js";
import { isFor, standingsOf } from "./audience.js";
import { recordAnswers } from "./fulfil.js";
import { nextOccurrence } from "./occurrences.js";
import { presentReminder, reminderId } from "./present.js";
import { asksForCheck, keyOf, rowsAbout, runningSchedules } from "./queries.js";

export async function schedulesFor(db, user) {
  const schedules = await runningSchedules(db, user.orgId);
  return schedules.filter((schedule) => isFor(schedule, user));
}

/** For each of a user's schedules, its open occurrences and the one that Home shows, if any. */
async function standings(db, user, time) {
  const asked = (await schedulesFor(db, user)).map((schedule) => ({ schedule, user, time }));
  const { standings: open, answerRows: answers } = await standingsOf(db, asked);
  return open.map((standing) => {
    const { last, coming } = standing;
    if (last && !answers.get(keyOf(last))?.fulfilled) return { ...standing, shown: last };
    return { ...standing, shown: coming && !answers.has(keyOf(coming)) ? coming : null };
  });
}

export async function pendingReminders(db, user, now) {
  return (await standings(db, user, now))
    .filter(({ shown }) => shown)
    .map(({ schedule, shown }) => presentReminder(schedule, shown, now));
}

/** The nearest unfulfilled occurrences after `now`, across all of a user's schedules. */
export async function comingReminders(db, user, now) {
  const after = (schedule, time) => ({
    schedule,
    scheduleId: schedule.id,
    userId: user.id,
    dueAt: nextOccurrence(schedule, time),
  });
  const heads = (await schedulesFor(db, user)).map((schedule) => after(schedule, now));
  // Only the first occurrence of a schedule can have been fulfilled ahead of time.
  const answers = await rowsAbout(db, "reminderAnswers", heads);
  const coming = [];
  while (heads.length > 0 && coming.length < MOST_COMING) {
    const [nearest] = heads.sort((a, b) => a.dueAt - b.dueAt);
    if (!answers.get(keyOf(nearest))?.fulfilled) coming.push(nearest);
    heads[0] = after(nearest.schedule, nearest.dueAt);
  }
  return coming.map((occurrence) => presentReminder(occurrence.schedule, occurrence, now));
}

/**
 * "Nothing to report", or for a checklist that the user is `off` today.
 * It answers the form just as a report does, so the figures cannot tell the two apart. Repeating it
 * changes nothing, so a second tap cannot fulfil the coming occurrence as well.
 */
export async function answerWithoutForm(tx, user, id, { off }) {
  const hasId = (occurrence) => occurrence && reminderId(occurrence) === id;
  const all = await standings(tx.db, user, tx.now);
  const standing = all.find(({ last, coming }) => hasId(last) || hasId(coming));
  if (!standing) throw notFound();
  if (off !== (await asksForCheck(tx.db, standing.schedule))) {
    throw new Refusal(409, off ? "checks:only_checklists" : "checks:fill_in");
  }
  if (!hasId(standing.shown)) return;
  const { templateId } = standing.schedule;
  await recordAnswers(tx, [{ user, templateId, time: tx.now, reportId: null, off }]);
}
