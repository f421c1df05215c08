import { addDays } from "../time.js";
import { idsOf } from "./staff.js";
import { notesFor, notify } from "./store.js";

const ESCALATION_DAYS = 3;

const about = (action, kind) => ({ kind, reportId: action.reportId, actionId: action.id });

export const notifyOwner = (tx, action, by, kind, data) =>
  notify(tx, notesFor([action.ownerId], by.id, { ...about(action, kind), data }));

/*
 * An open action's `alertOn` is the next day on which something is to be said about it: the day
 * before it is due, the day after, and the day of its escalation. So the job reads no other action.
 */
export const firstAlertDay = (dueDate, today) => addDays(dueDate, today < dueDate ? -1 : 1);

/** What to say about an action whose `alertOn` has come, and its columns afterwards. */
export function alertsOf(action, staff, today, ownerIds = [action.ownerId]) {
  const { dueDate } = action;
  const tell = (userIds, kind) => notesFor(userIds, null, about(action, kind));
  const firstLateDay = addDays(dueDate, 1);
  if (today < firstLateDay) {
    return { notes: tell(ownerIds, "due_soon"), next: { alertOn: firstLateDay } };
  }
  const escalationDay = addDays(dueDate, ESCALATION_DAYS);
  const escalates = !action.escalated && today >= escalationDay;
  const managers = escalates ? idsOf(staff.managers) : [];
  const nearest = [...ownerIds, ...idsOf(staff.handlersOf(action))];
  const newlyLate = action.alertOn <= firstLateDay;
  const reminded = newlyLate ? nearest.filter((userId) => !managers.includes(userId)) : [];
  const escalated = action.escalated || escalates;
  return {
    notes: [...tell(reminded, "overdue"), ...tell(managers, "action_escalated")],
    next: { alertOn: escalated ? null : escalationDay, escalated },
  };
}
