import { LRUCache } from "lru-cache";
import { lastOccurrence, nextOccurrence, opensAt, TIMING } from "./occurrences.js";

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

export const isFor = ({ areaIds }, user) =>
  areaIds.length === 0 || areaIds.some((id) => user.areaIds.includes(id));

/** Nobody owes an occurrence from before the schedule began, or before they were invited. */
export const owes = (schedule, user, dueAt) =>
  isFor(schedule, user) && dueAt >= Math.max(schedule.startsAt, user.createdAt);

/**
 * The two occurrences that a user can fulfil at `time`: the last one, and the coming one if its
 * lead time has begun. Either can be null.
 */
export function openOccurrences(schedule, user, time) {
  const { last, next } = periodAt(schedule, time);
  const owed = (dueAt) =>
    owes(schedule, user, dueAt) ? { scheduleId: schedule.id, userId: user.id, dueAt } : null;
  return { last: owed(last), coming: time >= opensAt(schedule, next) ? owed(next) : null };
}
