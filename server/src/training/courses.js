import { can, handlesReport } from "@osr/domain/access";
import { worksOn } from "@osr/domain/actions";
import { day, id } from "@osr/domain/fields";
import { isOverdue } from "@osr/domain/status";
import { sql } from "kysely";
import { z } from "zod";
import { presentAction, selectActions } from "../actions/present.js";
import { cancellingResolves } from "../actions/settle.js";
import { readCursor, toPage } from "../http/paging.js";
import { listUsers } from "../accounts/users.js";
import { notAllowed, notFound, Refusal } from "../refusal.js";
import { presentPerson } from "../reports/present.js";
import { handledBy } from "../reports/scope.js";

/** A course stays its planner's wherever its reports go, for as long as they handle reports at all. */
const plannedBy = (user, course) => course.plannerId === user.id && can(user, "triage");

/** A course is seen by its owner and planner, and by whoever owns or handles one of its actions. */
const coursesOf = (db, user) =>
  db
    .selectFrom("courses")
    .leftJoin("users as owner", "owner.id", "courses.ownerId")
    .selectAll("courses")
    .select(["owner.displayName", "owner.active"])
    .where("courses.orgId", "=", user.orgId)
    .where((eb) =>
      eb.or([
        eb("courses.ownerId", "=", user.id),
        ...(can(user, "triage") ? [eb("courses.plannerId", "=", user.id)] : []),
        eb.exists(
          eb
            .selectFrom("actions")
            .select("actions.id")
            .whereRef("actions.courseId", "=", "courses.id")
            // As one expression, so that no index on these is preferred to the course's.
            .where((inner) => {
              const mine = inner("actions.ownerId", "=", user.id);
              return inner.fn.coalesce(
                mine.or(handledBy(user, "actions")(inner)),
                inner.lit(false),
              );
            }),
        ),
      ]),
    );

const presentCourse = (viewer, row) => ({
  ...row,
  overdue: isOverdue({ status: row.status, dueDate: row.date }, viewer.today),
  owner: presentPerson(viewer, { ...row, id: row.ownerId }),
  attendeeCount: row.attendeeIds.length,
});

export async function listCourses(db, viewer, { status, limit, cursor }) {
  const after = readCursor(cursor, z.tuple([day, id]));
  const [direction, beyond] = status === "open" ? ["asc", ">"] : ["desc", "<"];
  const rows = await coursesOf(db, viewer.user)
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

/** A course with all its actions, and what the user may do to every one that is still open. */
export async function findCourse(db, user, courseId) {
  const course = await coursesOf(db, user).where("courses.id", "=", courseId).executeTakeFirst();
  if (!course) throw notFound();
  const linked = selectActions(db)
    .select("reports.confidential")
    .where("actions.courseId", "=", courseId)
    .orderBy("actions.id");
  const actions = await linked.execute();
  const open = actions.filter((action) => action.status === "open");
  const concerned = open.length > 0 ? open : actions;
  const mayEdit =
    plannedBy(user, course) || concerned.every((action) => handlesReport(user, action));
  return {
    ...course,
    actions,
    open,
    mayEdit,
    mayFinish:
      mayEdit || course.ownerId === user.id || concerned.every((action) => worksOn(user, action)),
    lacksAttendance: course.status === "done" && course.attendeeIds.length === 0,
  };
}

export const findPeople = async (db, orgId, ids) =>
  ids.length === 0
    ? []
    : db
        .selectFrom("users")
        .select(["id", "displayName", "active"])
        .where("orgId", "=", orgId)
        .where("id", "in", ids)
        .orderBy("active", "desc")
        .orderBy("displayName")
        .execute();

export async function loadCourse(db, viewer, courseId) {
  const course = await findCourse(db, viewer.user, courseId);
  const attendees = await findPeople(db, course.orgId, course.attendeeIds);
  const authorIds = course.actions
    .filter((action) => handlesReport(viewer.user, action) && !action.confidential)
    .map((action) => action.authorId);
  const authors = await findPeople(db, course.orgId, authorIds);
  const canEdit = course.status === "open" && course.mayEdit;
  return {
    ...presentCourse(viewer, course),
    requesters: authors.filter(({ active }) => active).map((each) => presentPerson(viewer, each)),
    attendees: attendees.map((person) => presentPerson(viewer, person)),
    actions: course.actions
      .filter((action) => worksOn(viewer.user, action))
      .map((action) => presentAction(viewer, action)),
    canFinish: course.status === "open" && course.mayFinish,
    canEdit,
    canAddAttendance: course.lacksAttendance && course.mayFinish,
    cancellingResolves: canEdit && (await cancellingResolves(db, course.open)),
  };
}

/** Whoever records a course's attendance may look through the members, even as an employee. */
export async function listPossibleAttendees(db, user, courseId, query) {
  const { status, lacksAttendance, mayFinish } = await findCourse(db, user, courseId);
  if (!mayFinish) throw notAllowed();
  if (status !== "open" && !lacksAttendance) throw new Refusal(409, "actions:course_ended");
  return listUsers(db, user.orgId, { ...query, active: true }, ["nameKey"]);
}
