import { asksBeyond, readingReach } from "@osr/domain/access";
import { hazardPage, hazardQuery } from "@osr/domain/hazards";
import { z } from "zod";
import { readCursor } from "../http/paging.js";
import { notFound } from "../refusal.js";
import { presentSummary, viewerOf } from "../reports/present.js";

const PAGE = new URL("page.js", import.meta.url).href;
const CURSOR = z.tuple([z.int32(), z.int()]);

function presentHazard(viewer, row) {
  const { spot, task, controls, peopleExposed, risk, remainingRisk, measures } = row;
  const known = { spot, task, controls, peopleExposed, risk, remainingRisk, measures };
  return { ...presentSummary(viewer, row), ...known };
}

export default async function hazardRoutes(app) {
  const { ctx } = app;
  app.get(
    "/analytics/hazards",
    {
      config: { access: "viewAnalytics" },
      schema: {
        summary: "The hazard matrix: assessed reports, worst first",
        querystring: hazardQuery,
        response: { 200: hazardPage },
      },
    },
    async (request) => {
      const { user, org, query } = request;
      if (asksBeyond(readingReach(user), query)) throw notFound();
      const viewer = viewerOf(ctx, request);
      const asker = { user, org, today: viewer.today, query };
      const after = readCursor(query.cursor, CURSOR);
      const page = await ctx.offload(PAGE, "findHazards", { asker, after });
      return { ...page, items: page.items.map((row) => presentHazard(viewer, row)) };
    },
  );
}
