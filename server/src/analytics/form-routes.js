import {
  answerFigures,
  answerFiguresQuery,
  checkFigures,
  checkFiguresQuery,
} from "@osr/domain/checks";
import { notFound } from "../refusal.js";
import { viewerOf } from "../reports/present.js";
import { findTemplate } from "../templates/queries.js";
import { viewOf } from "./view.js";

const CHECKS = new URL("checks.js", import.meta.url).href;
const ANSWERS = new URL("answers.js", import.meta.url).href;
const config = { access: "viewAnalytics" };

export default async function formFigureRoutes(app) {
  const { ctx } = app;

  app.get(
    "/analytics/checks",
    {
      config,
      schema: {
        summary: "Checks done and due, the pass rate over time, and the questions that fail most",
        querystring: checkFiguresQuery,
        response: { 200: checkFigures },
      },
    },
    async (request) => {
      const viewer = viewerOf(ctx, request);
      return ctx.offload(CHECKS, "computeCheckFigures", {
        view: await viewOf(ctx.db, viewer, request.query),
        templateId: request.query.templateId,
        noArea: viewer.t("domain:noArea"),
      });
    },
  );

  app.get(
    "/analytics/answers",
    {
      config,
      schema: {
        summary: "How a form's choice and yes/no questions were answered; 404 for a sensitive form",
        querystring: answerFiguresQuery,
        response: { 200: answerFigures },
      },
    },
    async (request) => {
      const template = await findTemplate(ctx.db, request.org.id, request.query.templateId);
      if (!template || template.sensitive) throw notFound();
      const view = await viewOf(ctx.db, viewerOf(ctx, request), request.query);
      return ctx.offload(ANSWERS, "computeAnswerFigures", { view, template });
    },
  );
}
