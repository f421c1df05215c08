import { member, memberQuery } from "@osr/domain/accounts";
import { pageOf } from "@osr/domain/fields";
import {
  course,
  courseChange,
  courseDetail,
  courseQuery,
  needQuery,
  newCourse,
  trainingNeed,
  trainingRequest,
} from "@osr/domain/training";
import { changingRecord } from "../http/guard.js";
import { idParams } from "../http/schemas.js";
import { viewerOf } from "../reports/present.js";
import {
  courseInFull,
  findCourse,
  listCourses,
  listPossibleAttendees,
  onCourse,
} from "./courses.js";
import { listNeeds, listRequests } from "./needs.js";
import { changeCourse, planCourse } from "./service.js";

const config = { access: "triage" };
const onePage = (items) => ({ items, nextCursor: null });

export default async function trainingRoutes(app) {
  const { ctx } = app;

  const loadCourse = async (db, request, id) =>
    courseInFull(db, viewerOf(ctx, request), await findCourse(db, id));

  app.get(
    "/training/needs",
    {
      config,
      schema: {
        summary: "Unanswered training needs by topic: the 100 most asked for",
        response: { 200: pageOf(trainingNeed) },
      },
    },
    async ({ user }) => onePage(await listNeeds(ctx.db, user)),
  );

  app.get(
    "/training/requests",
    {
      config,
      schema: {
        summary: "The 100 oldest unanswered reports of a topic",
        querystring: needQuery,
        response: { 200: pageOf(trainingRequest) },
      },
    },
    async (request) =>
      onePage(await listRequests(ctx.db, viewerOf(ctx, request), request.query.topic)),
  );

  app.get(
    "/training/courses",
    {
      schema: {
        summary: "Courses that one runs or planned, or with an action that one owns or oversees",
        querystring: courseQuery,
        response: { 200: pageOf(course) },
      },
    },
    (request) => listCourses(ctx.db, viewerOf(ctx, request), request.query),
  );

  app.post(
    "/training/courses",
    {
      config,
      schema: {
        summary: "Plan a course that answers reports; 200 for a repeated clientId",
        body: newCourse,
        response: { 200: courseDetail, 201: courseDetail },
      },
    },
    (request, reply) =>
      ctx.write(request.org.id, async (tx) => {
        const { id, created } = await planCourse(tx, request.user, request.body);
        reply.code(created ? 201 : 200);
        return loadCourse(tx.db, request, id);
      }),
  );

  app.get(
    "/training/courses/:id",
    {
      config: { needs: onCourse("read") },
      schema: { summary: "One course", params: idParams, response: { 200: courseDetail } },
    },
    (request) => courseInFull(ctx.db, viewerOf(ctx, request), request.record),
  );

  app.get(
    "/training/courses/:id/members",
    {
      config: { needs: onCourse("work") },
      schema: {
        summary: "Active members by name, for whoever records this course's attendance",
        params: idParams,
        querystring: memberQuery,
        response: { 200: pageOf(member) },
      },
    },
    ({ record, query }) => listPossibleAttendees(ctx.db, record, query),
  );

  app.patch(
    "/training/courses/:id",
    changingRecord(
      onCourse("work"),
      {
        summary: "Complete, cancel, reassign or reschedule a course with its actions",
        params: idParams,
        body: courseChange,
        response: { 200: courseDetail },
      },
      async (tx, found, request) => {
        await changeCourse(tx, request.user, found, request.body);
        return loadCourse(tx.db, request, found.id);
      },
    ),
  );
}
