import { problem } from "@osr/domain/fields";
import { findUser } from "../accounts/users.js";
import { changeAction } from "../actions/change.js";
import { checkOwner, findAction } from "../actions/queries.js";
import { loadStaff } from "../notifications/staff.js";
import { invalid } from "../refusal.js";
import { findCourse } from "../training/courses.js";
import { changeCourse } from "../training/service.js";
import { giveReport, releaseReport, reportsHeldBy } from "./handlers.js";

const openOf = (db, table, { id, orgId }) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((eb) => eb.and({ orgId, ownerId: id, status: "open" }))
    .orderBy("id")
    .execute();

async function workOf(db, user) {
  const courses = await openOf(db, "courses", user);
  const inOwnCourse = ({ courseId }) => courses.some(({ id }) => id === courseId);
  const actions = (await openOf(db, "actions", user)).filter((action) => !inOwnCourse(action));
  return { actions, courses, reports: await reportsHeldBy(db, [user.id]) };
}

const countsOf = (work) =>
  Object.fromEntries(Object.entries(work).map(([kind, rows]) => [kind, rows.length]));

export const countWork = async (db, org, userId) =>
  countsOf(await workOf(db, await findUser({ db, org }, userId)));

/**
 * The user `by` moves all that someone has open to another, by the same steps as one at a time. A
 * report that the other may not handle is left with nobody.
 */
export async function handOver(tx, by, userId, toId) {
  const work = await workOf(tx.db, await findUser(tx, userId));
  if (toId === userId) throw invalid({ toId: problem("someone_else") });
  await checkOwner(tx, toId, "toId");

  const staff = await loadStaff(tx);
  const reports = work.reports.filter((report) => staff.handlersAmong([toId], report).length > 0);
  const released = work.reports.filter((report) => !reports.includes(report));
  for (const report of reports) await giveReport(tx, by, report, toId);
  for (const report of released) await releaseReport(tx, staff, report, by);

  const change = { ownerId: toId };
  for (const { id } of work.courses)
    await changeCourse(tx, by, await findCourse(tx.db, id), change);
  for (const { id } of work.actions)
    await changeAction(tx, by, await findAction(tx.db, id), change);
  return countsOf({ ...work, reports, released });
}
