import { handlesReport } from "@osr/domain/access";
import { worksOn } from "@osr/domain/actions";
import { day, id } from "@osr/domain/fields";
import { isOverdue } from "@osr/domain/status";
import { sql } from "kysely";
import { z } from "zod";
import { presentAction, selectActions } from "../actions/present.js";
import { readCursor, toPage } from "../http/paging.js";
import { notFound } from "../refusal.js";
import { presentPerson } from "../reports/present.js";
import { handledBy } from "../reports/scope.js";

/** A course is seen by whoever owns or handles one of its actions. An author is neither. */
const coursesOf = (db, user) =>
  db
    .selectFrom("courses")
    .leftJoin("users as owner", "owner.id", "courses.ownerId")
    .selectAll("courses")
    .select(["owner.displayName", "owner.active"])
    .where("courses.orgId", "=", user.orgId)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom("actions")
          .select("actions.id")
          .whereRef("actions.courseId", "=", "courses.id")
          // As one expression, so that no index on these is preferred to the course's.
          .where((inner) => {
            const mine = inner("actions.ownerId", "=", user.id);
            return inner.fn.coalesce(mine.or(handledBy(user, "actions")(inner)), inner.lit(false));
          }),
      ),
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
  return {
    ...course,
    actions,
    open,
    mayFinish: concerned.every((action) => worksOn(user, action)),
    mayEdit: concerned.every((action) => handlesReport(user, action)),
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
  return {
    ...presentCourse(viewer, course),
    requesters: authors.filter(({ active }) => active).map((each) => presentPerson(viewer, each)),
    attendees: attendees.map((person) => presentPerson(viewer, person)),
    actions: course.actions
      .filter((action) => worksOn(viewer.user, action))
      .map((action) => presentAction(viewer, action)),
    canFinish: course.status === "open" && course.mayFinish,
    canEdit: course.status === "open" && course.mayEdit,
  };
}
