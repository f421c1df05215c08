import { LRUCache } from "lru-cache";
import { lastOccurrence, nextOccurrence, opensAt, TIMING } from "./occurrences.js";
import { keyOf, rowsAbout } from "./queries.js";

const periods = new LRUCache({ max: 1000 });

function periodAt(schedule, time) {
  const key = TIMING.map((field) => schedule[field]).join();
  let period = periods.get(key);
  if (!(period?.last <= time && time < period.next)) {
    period = { last: lastOccurrence(schedule, time), next: nextOccurrence(schedule, time) };
    periods.set(key, period);
  }
  return period;
}

export const isFor = ({ areaIds, shiftIds }, user) =>
  !user.guestKey &&
  (shiftIds.length === 0 || shiftIds.includes(user.shiftId)) &&
  (areaIds.length === 0 || areaIds.some((id) => user.areaIds.includes(id)));

/**
 * Nobody owes an occurrence from before the schedule began, or before they were invited. An
 * invitation dated after `time` was made while the clock was ahead, so its date is ignored.
 */
export function owes(schedule, user, dueAt, time) {
  const invitedAt = user.createdAt > time ? 0 : user.createdAt;
  return isFor(schedule, user) && dueAt >= Math.max(schedule.startsAt, invitedAt);
}

/**
 * The two occurrences that a user can fulfil at `time`: the last one, and the coming one if its
 * lead time has begun. Either can be null.
 */
function openOccurrences(schedule, user, time) {
  const { last, next } = periodAt(schedule, time);
  const owed = (dueAt) =>
    owes(schedule, user, dueAt, time) ? { scheduleId: schedule.id, userId: user.id, dueAt } : null;
  return { last: owed(last), coming: time >= opensAt(schedule, next) ? owed(next) : null };
}

/**
 * Adds `last` and `coming` to each `{ schedule, user, time }`, and gives the `answerRows` of those
 * occurrences by `keyOf`. An occurrence that has been delivered is owed only by those it went to,
 * so joining its audience afterwards makes nobody late.
 */
export async function standingsOf(db, asked) {
  const open = asked.map((one) => ({
    ...one,
    ...openOccurrences(one.schedule, one.user, one.time),
  }));
  const delivered = open.filter(({ schedule, last }) => last && last.dueAt < schedule.deliverAt);
  const dues = await rowsAbout(
    db,
    "reminderDues",
    delivered.map(({ last }) => last),
  );
  for (const standing of delivered) {
    if (!dues.has(keyOf(standing.last))) standing.last = null;
  }
  const occurrences = open.flatMap(({ last, coming }) => [last, coming]).filter(Boolean);
  return { standings: open, answerRows: await rowsAbout(db, "reminderAnswers", occurrences) };
}
