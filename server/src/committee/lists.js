import { FIXED_STATUSES, OPEN_STATUSES, SERIOUS } from "@osr/domain/model";
import { sql } from "kysely";
import { doneActions, openActions } from "../analytics/actions.js";
import { reportsInView, spanOf } from "../analytics/view.js";
import { eachFact } from "../facts/facts.js";
import { rowByRow, within } from "../reports/scope.js";
import { dayOf } from "../time.js";

/* The lists of the pack. None of them reads who wrote a report. */

// About 60 printed pages of open actions, and 10 of anything else.
const MOST_OPEN_ACTIONS = 2000;
const MOST_LINES = 300;

const totalOf = async (query) =>
  (await query.select(sql`count(*)`.as("total")).executeTakeFirst()).total;

/** How many rows `query` has, and the first of them as `asLines` selects and orders them. */
const listOf = async (query, asLines, most = MOST_LINES) => ({
  total: await totalOf(query),
  items: await asLines(query).limit(most).execute(),
});

const withArea = (query, table) =>
  query.leftJoin("areas", "areas.id", `${table}.areaId`).select("areas.name as areaName");

const actionLines = (day, direction) => (query) =>
  withArea(query, "actions")
    .leftJoin("reports", "reports.id", "actions.reportId")
    .leftJoin("users", "users.id", "actions.ownerId")
    .select(["reports.number as reportNumber", "title", "purpose", "dueDate", "doneOn"])
    .select(sql`case when users.active then users."displayName" end`.as("ownerName"))
    .orderBy(day, direction)
    .orderBy("actions.id", direction);

export async function listOpenActions(db, view) {
  const open = openActions(db, view);
  const overdue = await totalOf(open.where("dueDate", "<", view.today));
  return { overdue, ...(await listOf(open, actionLines("dueDate", "asc"), MOST_OPEN_ACTIONS)) };
}

export const listDoneActions = (db, view) =>
  listOf(doneActions(db, view), actionLines("doneOn", "desc"));

const seriousLines = (query) =>
  withArea(query, "reports")
    .select(["number", "summary", "severity", "status", "submittedAt"])
    .orderBy("severity", "desc")
    .orderBy("number");

/** Picked from the facts, so that only the listed reports are read and not all of the period's. */
async function listSeriousFixed(db, view) {
  const found = [];
  await eachFact(db, view, spanOf(view), ({ number, severity, status }) => {
    if (severity >= SERIOUS && FIXED_STATUSES.includes(status)) found.push({ number, severity });
  });
  if (found.length === 0) return { total: 0, items: [] };
  const listed = found.sort((a, b) => b.severity - a.severity).slice(0, MOST_LINES);
  const reports = db
    .selectFrom("reports")
    .where("reports.orgId", "=", view.orgId)
    .where(
      "number",
      "in",
      listed.map(({ number }) => number),
    )
    .where(rowByRow(within(view.reach)));
  return { total: found.length, items: await seriousLines(reports).execute() };
}

/** Those that are open, whenever they were sent, and then the period's fixed ones. */
export async function listSerious(db, view) {
  const serious = reportsInView(db, view).where("severity", ">=", SERIOUS);
  const open = await listOf(serious.where("status", "in", OPEN_STATUSES), seriousLines);
  const fixed = await listSeriousFixed(db, view);
  const dated = (row) => ({ ...row, sentOn: dayOf(row.submittedAt, view.zone) });
  return { total: open.total + fixed.total, items: [...open.items, ...fixed.items].map(dated) };
}

/** The fixes that the board announced in the period. */
export function listFixes(db, view) {
  const { start, end } = spanOf(view);
  const entries = db
    .selectFrom("boardEntries as entry")
    .innerJoin("reports", "reports.id", "entry.reportId")
    .where((eb) => eb.and({ "entry.orgId": view.orgId, "entry.state": "fixed" }))
    .where((eb) => eb.between("entry.at", start, end - 1))
    .where(rowByRow(within(view.reach)));
  return listOf(entries, (query) =>
    withArea(query, "reports").select(["entry.title", "entry.text"]).orderBy("entry.at", "desc"),
  );
}

/** The courses that were given in the period or are still planned, if they answer a report in view. */
export async function listCourses(db, view) {
  const answered = db
    .selectFrom("actions")
    .select("actions.id")
    .whereRef("actions.courseId", "=", "courses.id")
    .where(rowByRow(within(view.reach, "actions")));
  const courses = db
    .selectFrom("courses")
    .where("courses.orgId", "=", view.orgId)
    .where((eb) =>
      eb("status", "=", "open").or(
        eb("status", "=", "done").and(eb.between("date", view.from, view.to)),
      ),
    )
    .where((eb) => eb.exists(answered));
  const { total, items } = await listOf(courses, (query) =>
    query.select(["title", "date", "status", "attendeeIds"]).orderBy("date").orderBy("id"),
  );
  return { total, items: items.map((row) => ({ ...row, attendeeCount: row.attendeeIds.length })) };
}
