import { setImmediate as letOthersIn } from "node:timers/promises";
import { may } from "@osr/domain/access";
import { similarCounts, similarCountsQuery } from "@osr/domain/similar";
import { viewerOf } from "./present.js";
import { similarReports } from "./similar.js";
import { findReport } from "./store.js";

export default async function similarRoutes(app) {
  const { ctx } = app;

  app.get(
    "/reports/similar-counts",
    {
      schema: {
        summary: "Count the reports like each of these",
        querystring: similarCountsQuery,
        response: { 200: similarCounts },
      },
    },
    async (request) => {
      const viewer = viewerOf(ctx, request);
      const counts = {};
      for (const id of request.query.ids ?? []) {
        const report = await findReport(ctx.db, id);
        if (!report || !may(request.user, "read", "report", report)) continue;
        counts[id] = (await similarReports(ctx.db, viewer, report)).length;
        // SQLite's driver blocks, so other requests would wait for all the searches.
        await letOthersIn();
      }
      return { counts };
    },
  );
}
