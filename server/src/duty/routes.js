import {
  cover,
  handedOver,
  handlerChange,
  handover,
  newCover,
  possibleHandler,
  workload,
  workloadQuery,
} from "@osr/domain/duty";
import { pageOf } from "@osr/domain/fields";
import { reportDetail } from "@osr/domain/triage";
import { todayOf } from "../actions/store.js";
import { changingRecord } from "../http/guard.js";
import { idParams } from "../http/schemas.js";
import { viewerOf } from "../reports/present.js";
import { onReport } from "../reports/verbs.js";
import { MINUTE } from "../time.js";
import { detailAfterStep } from "../triage/detail.js";
import { addCover, endCover, listCovers, watchCovers } from "./covers.js";
import { changeHandler, listPossibleHandlers } from "./handlers.js";
import { countWork, handOver } from "./handover.js";

const forTriage = (schema) => ({ config: { access: "triage" }, schema });
const forAdmins = (schema) => ({ config: { access: "manageOrganisation" }, schema });
const onePage = (items) => ({ items, nextCursor: null });

export default async function dutyRoutes(app) {
  const { ctx } = app;
  ctx.jobs.add("covers", MINUTE, () => watchCovers(ctx));

  app.get(
    "/handlers",
    forTriage({
      summary: "Everyone who triages, and which reports each can be given",
      response: { 200: pageOf(possibleHandler) },
    }),
    async (request) => onePage(await listPossibleHandlers(ctx.db, viewerOf(ctx, request))),
  );

  app.put(
    "/reports/:id/handler",
    changingRecord(
      onReport("handle"),
      {
        summary: "Take a report, hand it on, or leave it with nobody",
        params: idParams,
        body: handlerChange,
        response: { 200: reportDetail },
      },
      async (tx, report, request) => {
        await changeHandler(tx, request.user, report, request.body);
        return detailAfterStep(tx.db, viewerOf(ctx, request), report.id);
      },
    ),
  );

  app.get(
    "/covers",
    forTriage({ summary: "Covers under way and to come", response: { 200: pageOf(cover) } }),
    async (request) => onePage(await listCovers(ctx.db, viewerOf(ctx, request))),
  );

  app.post(
    "/covers",
    forTriage({
      summary: "Have a colleague handle someone's areas on given days",
      body: newCover,
      response: { 201: cover },
    }),
    (request, reply) =>
      ctx.write(request.org.id, async (tx) => {
        const id = await addCover(tx, request.user, request.body);
        const covers = await listCovers(tx.db, { org: tx.org, today: todayOf(tx) });
        reply.code(201);
        return covers.find((each) => each.id === id);
      }),
  );

  app.delete(
    "/covers/:id",
    forTriage({ summary: "End a cover early, or call it off", params: idParams }),
    async ({ org, user, params }, reply) => {
      await ctx.write(org.id, (tx) => endCover(tx, user, params.id));
      return reply.code(204).send();
    },
  );

  app.get(
    "/workload",
    forAdmins({
      summary: "How many actions, courses and reports a person has open",
      querystring: workloadQuery,
      response: { 200: workload },
    }),
    ({ org, query }) => countWork(ctx.db, org, query.userId),
  );

  app.post(
    "/users/:id/handover",
    forAdmins({
      summary: "Move a person's open actions, courses and reports to another",
      params: idParams,
      body: handover,
      response: { 200: handedOver },
    }),
    ({ user, params, body }) => handOver(ctx, user, params.id, body.toId),
  );
}
