import { Readable } from "node:stream";
import { asksBeyond, readingReach } from "@osr/domain/access";
import { checkFilter } from "@osr/domain/checks";
import { exportQuery } from "@osr/domain/transfer";
import { createDownloadLine } from "../http/turns.js";
import { notFound } from "../refusal.js";
import { viewerOf } from "../reports/present.js";
import { languageOf } from "../texts.js";
import { csvChunks } from "./export/stream.js";

const SUMMARIES = {
  reports: "The register as CSV: a row a report, with its answers",
  actions: "The corrective actions of those reports, and every open one, as CSV",
  checks: "The checks as CSV: a row a check, with its answers",
};

const QUERIES = { checks: exportQuery.extend(checkFilter.shape) };

export default async function exportRoutes(app) {
  const { ctx } = app;
  app.addHook("onRequest", createDownloadLine());

  for (const [kind, summary] of Object.entries(SUMMARIES)) {
    app.get(
      `/exports/${kind}.csv`,
      {
        config: { access: "viewAnalytics" },
        exposeHeadRoute: false,
        schema: { summary, querystring: QUERIES[kind] ?? exportQuery, produces: ["text/csv"] },
      },
      (request, reply) => {
        const { user, org, query } = request;
        if (asksBeyond(readingReach(user), query)) throw notFound();
        const { today } = viewerOf(ctx, request);
        const language = languageOf(request.headers["accept-language"]);
        const chunks = csvChunks(ctx, kind, { user, org, today, language, query });
        return reply
          .type("text/csv; charset=utf-8")
          .header("content-disposition", `attachment; filename="${kind}-${today}.csv"`)
          .send(Readable.from(chunks, { highWaterMark: 2 }));
      },
    );
  }
}
