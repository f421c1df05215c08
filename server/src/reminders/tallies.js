import { SMALLEST_GROUP } from "@osr/domain/reminders";
import { sql } from "kysely";
import { insertRows } from "../db/insert.js";
import { asksForCheck } from "./queries.js";

/*
 * All that Analytics knows of reminders: for each occurrence and area, how many people were asked
 * and how many answered. These rules keep the figures from pointing at a hidden author.
 *
 * - Every answer counts alike: a named report, a hidden one, or "Nothing to report".
 * - On a checklist, checks carry names, so an answer beyond them would stand out. There a report
 *   that is hidden or for management only counts as no answer, and someone who was off is not due.
 * - A person's group is fixed at the due time, and no two groups for one form share a person, so
 *   neither moving people between areas or shifts nor subtracting figures singles anyone out.
 * - A tally is written once, when the next occurrence comes, so nobody can watch it move. An
 *   occurrence that is cut short has none, since a manager would be choosing the moment to look.
 * - A small group has no tally, and is part of no total.
 */

/** Which of these users already count in an open occurrence of another schedule of the same form. */
async function countedElsewhere(db, schedule, users) {
  if (users.length === 0) return new Set();
  const rows = await db
    .selectFrom("schedules")
    .innerJoin("reminderDues", (join) =>
      join.onRef("scheduleId", "=", "schedules.id").onRef("dueAt", "=", "openDueAt"),
    )
    .select("userId")
    .where("schedules.orgId", "=", schedule.orgId)
    .where("templateId", "=", schedule.templateId)
    .where("schedules.id", "!=", schedule.id)
    .where("areaId", "is not", null)
    .where(
      "userId",
      "in",
      users.map(({ id }) => id),
    )
    .execute();
  return new Set(rows.map(({ userId }) => userId));
}

/** Gives a function from one of `users` to the area under which they count, or null for none. */
export async function groupingOf(db, schedule, users) {
  const elsewhere = await countedElsewhere(db, schedule, users);
  const isAsked = (areaId) => schedule.areaIds.length === 0 || schedule.areaIds.includes(areaId);
  // Someone who has never signed in is known not to answer, and so hides nobody in a group.
  return ({ id, joinedAt, areaIds }) =>
    joinedAt === null || elsewhere.has(id) ? null : (areaIds.find(isAsked) ?? null);
}

export const dropTallies = (db, scheduleId, dueAt) =>
  db
    .deleteFrom("reminderTallies")
    .where((eb) => eb.and({ scheduleId, dueAt }))
    .execute();

const REPORTED_PRIVATELY = sql`exists (select 1 from reports
  where id = "fulfilledByReportId" and (confidential or "managementOnly") and "clientId" is not null)`;

/** Counts the schedule's open occurrence, whose time to answer is over. */
export async function writeTallies(db, schedule) {
  const { id: scheduleId, orgId, openDueAt: dueAt } = schedule;
  const ofChecks = await asksForCheck(db, schedule);
  const counts = ofChecks ? sql`not ${REPORTED_PRIVATELY}` : sql`true`;
  const { rows } = await sql`
    select "areaId", count(*) filter (where off is not true) as due,
      count(*) filter (where fulfilled and off is not true and ${counts}) as answered
    from "reminderDues" left join "reminderAnswers" using ("scheduleId", "dueAt", "userId")
    where "scheduleId" = ${scheduleId} and "dueAt" = ${dueAt} and "areaId" is not null
    group by "areaId" having count(*) >= ${SMALLEST_GROUP}`.execute(db);
  const tallies = rows.map((row) => ({ orgId, scheduleId, dueAt, ofChecks, ...row }));
  await insertRows(db, "reminderTallies", tallies);
}
