import { may } from "@osr/domain/access";
import { v7 as newId } from "uuid";
import { planAction } from "../actions/add.js";
import { applyChange, notifyChange } from "../actions/change.js";
import { checkOwner } from "../actions/queries.js";
import { checkCancelling } from "../actions/settle.js";
import { todayOf } from "../actions/store.js";
import { findAllowed } from "../http/guard.js";
import { signal } from "../live/signals.js";
import { notifyOwner } from "../notifications/actions.js";
import { invalid, notAllowed, Refusal } from "../refusal.js";
import { findReport } from "../reports/store.js";
import { onReport } from "../reports/verbs.js";
import { findPeople } from "./courses.js";

const findRepeated = (tx, user, clientId) =>
  tx.db
    .selectFrom("courses")
    .select("id")
    .where("plannerId", "=", user.id)
    .where("clientId", "=", clientId)
    .executeTakeFirst();

/** Plans a course, with one action for each report that it answers: all of them or none. */
export async function planCourse(tx, user, { clientId = null, reportIds, title, ownerId, date }) {
  const repeated = await findRepeated(tx, user, clientId);
  if (repeated) return { id: repeated.id, created: false };
  await checkOwner(tx, ownerId);
  const course = { id: newId(), orgId: tx.org.id, clientId, plannerId: user.id, ownerId, title };
  await tx.db
    .insertInto("courses")
    .values({ ...course, date, status: "open", attendeeIds: "[]", createdAt: tx.now })
    .execute();
  const given = { title, ownerId, dueDate: date, controlLevel: "administrative" };
  const planned = [];
  for (const reportId of new Set(reportIds)) {
    const report = await findAllowed(tx.db, user, onReport("handle"), reportId);
    planned.push(await planAction(tx, user, report, { ...given, courseId: course.id }));
  }
  await notifyOwner(tx, planned[0].action, user, "assignment");
  return { id: course.id, created: true };
}

/*
 * Attendance is whatever the person who ran the course says. It is never compared with who wrote
 * the reports, nor copied onto them, so it tells nothing about a confidential author.
 */
async function checkedAttendees(tx, attendeeIds) {
  const ids = [...new Set(attendeeIds)];
  const found = await findPeople(tx.db, tx.org.id, ids);
  if (found.length < ids.length) throw invalid({ attendeeIds: { key: "actions:not_a_member" } });
  return JSON.stringify(ids.sort());
}

async function columnsAfter(tx, course, change) {
  const { ownerId = course.ownerId, date = course.date, status = course.status } = change;
  if (ownerId !== course.ownerId) await checkOwner(tx, ownerId);
  const today = todayOf(tx);
  return {
    ownerId,
    status,
    date: status === "done" && date > today ? today : date,
    note: { done: change.doneNote, cancelled: change.reason }[status] || course.note,
    attendeeIds: await checkedAttendees(tx, change.attendeeIds ?? course.attendeeIds),
  };
}

/** Changes a course, and makes the same change to each of its actions that is still open. */
export async function changeCourse(tx, user, course, change) {
  const { status, doneNote, reason } = change;
  const ownerId = change.ownerId === course.ownerId ? undefined : change.ownerId;
  const dueDate = change.date === course.date ? undefined : change.date;
  const edits = ownerId || dueDate || status === "cancelled";
  if (edits && !may(user, "handle", "course", course)) throw notAllowed();
  const addsAttendance = course.lacksAttendance && !edits && status !== "open";
  if (course.status !== "open" && !addsAttendance) throw new Refusal(409, "actions:course_ended");
  await checkCancelling(tx, course.open, change);
  const columns = await columnsAfter(tx, course, change);
  await tx.db.updateTable("courses").set(columns).where("id", "=", course.id).execute();
  const forActions = { status, doneNote, reason, ownerId, dueDate };
  const told = new Set();
  for (const before of course.open) {
    const report = await findReport(tx.db, before.reportId);
    const after = await applyChange(tx, user, report, before, forActions);
    if (!told.has(before.ownerId)) await notifyChange(tx, user, before, after, forActions);
    told.add(before.ownerId);
  }
  signal(tx, [course.plannerId, course.ownerId], "training");
}
