import { pageOf } from "@osr/domain/fields";
import { reportCounts, reportFilter, reportQuery, reportSummary } from "@osr/domain/reports";
import { idParams } from "../http/schemas.js";
import { countReports } from "./counts.js";
import { listReports } from "./list.js";
import { viewerOf } from "./present.js";
import { similarReports } from "./similar.js";
import { onReport } from "./verbs.js";

export default async function reportRoutes(app) {
  const { ctx } = app;

  app.get(
    "/reports",
    {
      schema: {
        summary: "List and search reports, in Inbox order",
        querystring: reportQuery,
        response: { 200: pageOf(reportSummary) },
      },
    },
    (request) => listReports(ctx.db, viewerOf(ctx, request), request.query),
  );

  app.get(
    "/reports/counts",
    {
      schema: {
        summary: "Count reports by status",
        querystring: reportFilter.omit({ status: true }),
        response: { 200: reportCounts },
      },
    },
    (request) => countReports(ctx.db, viewerOf(ctx, request), request.query),
  );

  app.get(
    "/reports/:id/similar",
    {
      config: { needs: onReport("read") },
      schema: {
        summary: "Reports like this one",
        params: idParams,
        response: { 200: pageOf(reportSummary) },
      },
    },
    async (request) => {
      const items = await similarReports(ctx.db, viewerOf(ctx, request), request.record);
      return { items, nextCursor: null };
    },
  );
}
