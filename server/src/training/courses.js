import { followsAction, handlesReport, may, seesAttendees } from "@osr/domain/access";
import { day, id } from "@osr/domain/fields";
import { isOverdue } from "@osr/domain/status";
import { sql } from "kysely";
import { z } from "zod";
import { presentAction, selectActions } from "../actions/present.js";
import { cancellingResolves } from "../actions/settle.js";
import { verbsOn } from "../http/guard.js";
import { readCursor, toPage } from "../http/paging.js";
import { isMember, listUsers } from "../accounts/users.js";
import { Refusal } from "../refusal.js";
import { presentPerson } from "../reports/present.js";
import { courseSeenBy } from "../reports/scope.js";

const selectCourses = (db) =>
  db
    .selectFrom("courses")
    .leftJoin("users as owner", "owner.id", "courses.ownerId")
    .selectAll("courses")
    .select(["owner.displayName", "owner.active"]);

const presentCourse = (viewer, row) => ({
  ...row,
  overdue: isOverdue({ status: row.status, dueDate: row.date }, viewer.today),
  owner: presentPerson(viewer, { ...row, id: row.ownerId }),
  attendeeCount: row.attendeeIds.length,
});

export async function listCourses(db, viewer, { status, limit, cursor }) {
  const after = readCursor(cursor, z.tuple([day, id]));
  const [direction, beyond] = status === "open" ? ["asc", ">"] : ["desc", "<"];
  const rows = await selectCourses(db)
    .where(courseSeenBy(viewer.user))
    .where("courses.status", "=", status)
    .$if(Boolean(after), (query) =>
      query.where(sql`(courses.date, courses.id)`, beyond, sql`(${after[0]}, ${after[1]})`),
    )
    .orderBy("courses.date", direction)
    .orderBy("courses.id", direction)
    .limit(limit + 1)
    .execute();
  const items = rows.map((row) => presentCourse(viewer, row));
  return toPage(items, limit, (row) => [row.date, row.id]);
}

/** A course with all its `actions`, and those that are still `open`. */
export async function findCourse(db, courseId) {
  const course = await selectCourses(db).where("courses.id", "=", courseId).executeTakeFirst();
  if (!course) return undefined;
  const actions = await selectActions(db)
    .select("reports.confidential")
    .where("actions.courseId", "=", courseId)
    .orderBy("actions.id")
    .execute();
  return {
    ...course,
    actions,
    open: actions.filter((action) => action.status === "open"),
    lacksAttendance: course.status === "done" && course.attendeeIds.length === 0,
  };
}

/** For a route's `config.needs`: "read", "work" or "handle". */
export const onCourse = verbsOn("course", findCourse);

export const findPeople = async (db, orgId, ids) =>
  ids.length === 0
    ? []
    : db
        .selectFrom("users")
        .select(["id", "displayName", "active"])
        .where("orgId", "=", orgId)
        .where(isMember)
        .where("id", "in", ids)
        .orderBy("active", "desc")
        .orderBy("displayName")
        .execute();

export async function courseInFull(db, viewer, course) {
  const mayFinish = may(viewer.user, "work", "course", course);
  const attendeeIds = seesAttendees(viewer.user, course) ? course.attendeeIds : [];
  const attendees = await findPeople(db, course.orgId, attendeeIds);
  const authorIds = course.actions
    .filter((action) => handlesReport(viewer.user, action) && !action.confidential)
    .map((action) => action.authorId);
  const authors = await findPeople(db, course.orgId, authorIds);
  const canEdit = course.status === "open" && may(viewer.user, "handle", "course", course);
  return {
    ...presentCourse(viewer, course),
    requesters: authors.filter(({ active }) => active).map((each) => presentPerson(viewer, each)),
    attendees: attendees.map((person) => presentPerson(viewer, person)),
    actions: course.actions
      .filter((action) => followsAction(viewer.user, action))
      .map((action) => presentAction(viewer, action)),
    canFinish: course.status === "open" && mayFinish,
    canEdit,
    canAddAttendance: course.lacksAttendance && mayFinish,
    cancellingResolves: canEdit && (await cancellingResolves(db, course.open)),
  };
}

/** Whoever records a course's attendance may look through the members, even as an employee. */
export async function listPossibleAttendees(db, { orgId, status, lacksAttendance }, query) {
  if (status !== "open" && !lacksAttendance) throw new Refusal(409, "actions:course_ended");
  return listUsers(db, orgId, { ...query, active: true }, ["nameKey"]);
}
