import { flag, id, pageOf, pageQuery } from "@osr/domain/fields";
import {
  newSchedule,
  reminder,
  reminderQuery,
  schedule,
  scheduleChange,
} from "@osr/domain/reminders";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { idParams } from "../http/schemas.js";
import { calendarOf } from "./calendar.js";
import { devicesToForget, registerDevice } from "./delivery.js";
import { deliverDueReminders } from "./due.js";
import { answerWithoutForm, comingReminders, pendingReminders } from "./pending.js";
import { pageOfReminders, presentSchedule } from "./present.js";
import { schedulesOf } from "./queries.js";
import { addSchedule, changeSchedule, deleteSchedule } from "./schedules.js";

export default async function reminderRoutes(app) {
  const { ctx } = app;
  const forManagers = (schema) => ({ config: { access: "manageSchedules" }, schema });
  const present = (row) => presentSchedule(row, ctx.now());
  ctx.jobs.add("reminders", 2000, () => deliverDueReminders(ctx), { onAnyClock: true });

  app.get(
    "/schedules",
    forManagers({
      summary: "Reminder schedules, oldest first",
      querystring: pageQuery,
      response: { 200: pageOf(schedule) },
    }),
    async ({ org, query }) => {
      const [after = ""] = readCursor(query.cursor, z.tuple([id])) ?? [];
      const rows = await schedulesOf(ctx.db, org.id)
        .where("schedules.id", ">", after)
        .orderBy("schedules.id")
        .limit(query.limit + 1)
        .execute();
      return toPage(rows.map(present), query.limit, (row) => [row.id]);
    },
  );

  app.post(
    "/schedules",
    forManagers({
      summary: "Add a schedule; 200 for a repeated clientId",
      body: newSchedule,
      response: { 200: schedule, 201: schedule },
    }),
    async ({ org, body }, reply) => {
      const { created, row } = await ctx.write(org.id, (tx) => addSchedule(tx, body));
      return reply.code(created ? 201 : 200).send(present(row));
    },
  );

  app.patch(
    "/schedules/:id",
    forManagers({
      summary: "Change, pause or resume a schedule",
      params: idParams,
      body: scheduleChange,
      response: { 200: schedule },
    }),
    async ({ org, params, body }) =>
      present(await ctx.write(org.id, (tx) => changeSchedule(tx, params.id, body))),
  );

  app.delete(
    "/schedules/:id",
    forManagers({ summary: "Delete a schedule; its past reminders still count", params: idParams }),
    async ({ org, params }, reply) => {
      await ctx.write(org.id, (tx) => deleteSchedule(tx, params.id));
      return reply.code(204).send();
    },
  );

  for (const [path, summary, list] of [
    ["/reminders", "What Home shows: at most one reminder a schedule", pendingReminders],
    ["/reminders/coming", "The nearest coming reminders, for a phone to ring", comingReminders],
  ]) {
    app.get(
      path,
      { schema: { summary, querystring: reminderQuery, response: { 200: pageOf(reminder) } } },
      async ({ user, query }) => pageOfReminders(await list(ctx.db, user, ctx.now()), query),
    );
  }

  app.get(
    "/reminders/calendar.ics",
    {
      schema: {
        summary: "One's reminders as a calendar file; 409 with notifications off",
        produces: ["text/calendar"],
      },
    },
    async ({ user, headers }, reply) => {
      const file = await calendarOf(ctx, user, user.language ?? headers["accept-language"]);
      return reply.type("text/calendar; charset=utf-8").send(file);
    },
  );

  for (const [answer, summary, off] of [
    ["nothing-to-report", "Fulfil a reminder without making a report; 409 for a checklist", false],
    ["off", "Answer a checklist's reminder by saying that one is off today", true],
  ]) {
    app.post(
      `/reminders/:id/${answer}`,
      { schema: { summary, params: idParams } },
      async ({ org, user, params }, reply) => {
        await ctx.write(org.id, (tx) => answerWithoutForm(tx, user, params.id, { off }));
        return reply.code(204).send();
      },
    );
  }

  app.put(
    "/me/devices/:id",
    {
      schema: {
        summary: "Register a device token for pushes",
        params: idParams,
        querystring: z.object({ background: flag.optional().describe("Sent with the app closed") }),
      },
    },
    async ({ user, params, query }, reply) => {
      await ctx.write(null, (tx) => registerDevice(tx, user.id, params.id, query));
      return reply.code(204).send();
    },
  );

  app.delete(
    "/me/devices/:id",
    { schema: { summary: "Forget a device token", params: idParams } },
    async ({ user, params }, reply) => {
      await devicesToForget(ctx.db, user.id).where("token", "=", params.id).execute();
      return reply.code(204).send();
    },
  );
}
