import { pageOf, pageQuery } from "@osr/domain/fields";
import {
  notification,
  readMark,
  responseTimes,
  responseTimesChange,
  unreadCount,
  urgentReach,
} from "@osr/domain/notifications";
import { HOUR, MINUTE } from "../time.js";
import { watchDeadlines } from "./deadlines.js";
import { countUnread, listNotifications, markRead } from "./list.js";
import { pruneNotifications } from "./prune.js";
import { responseHoursOf, saveResponseHours } from "./response-times.js";
import { urgentReachGaps } from "./urgent-reach.js";

export default async function notificationRoutes(app) {
  const { ctx } = app;
  ctx.jobs.add("deadlines", MINUTE, () => watchDeadlines(ctx));
  ctx.jobs.add("old notifications", HOUR, () => pruneNotifications(ctx));

  app.get(
    "/notifications",
    {
      schema: {
        summary: "One's notifications, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(notification) },
      },
    },
    ({ user, query }) => listNotifications(ctx.db, user, query),
  );

  app.get(
    "/notifications/unread",
    { schema: { summary: "How many are unread, up to 100", response: { 200: unreadCount } } },
    ({ user }) => countUnread(ctx.db, user),
  );

  app.post(
    "/notifications/read",
    {
      schema: {
        summary: "Mark notifications as read",
        body: readMark,
        response: { 200: unreadCount },
      },
    },
    async ({ user, body }) => {
      // Nobody else writes these rows, so it need not wait for the organisation's turn.
      await ctx.write(null, (tx) => markRead(tx, user, body));
      return countUnread(ctx.db, user);
    },
  );

  app.get(
    "/urgent-reach",
    {
      config: { access: "manageOrganisation" },
      schema: {
        summary: "The areas where no mail would tell those in charge of an urgent report",
        response: { 200: urgentReach },
      },
    },
    async ({ org }) => ({ areas: await urgentReachGaps(ctx, org) }),
  );

  app.get(
    "/response-times",
    {
      config: { access: "triage" },
      schema: {
        summary: "Hours that a new report may wait before managers are told, by severity",
        response: { 200: responseTimes },
      },
    },
    async ({ org }) => ({ hours: await responseHoursOf(ctx.db, org.id) }),
  );

  app.put(
    "/response-times",
    {
      config: { access: "setResponseTimes" },
      schema: {
        summary: "Change the response times, also for reports that are already waiting",
        body: responseTimesChange,
        response: { 200: responseTimes },
      },
    },
    async ({ org, body }) => ({
      hours: await ctx.write(org.id, (tx) => saveResponseHours(tx, body.hours)),
    }),
  );
}
