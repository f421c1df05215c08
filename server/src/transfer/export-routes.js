import { Readable } from "node:stream";
import { asksBeyond, readingReach } from "@osr/domain/access";
import { checkFilter } from "@osr/domain/checks";
import { EXPORT_TYPES, exportQuery } from "@osr/domain/transfer";
import { createDownloadLine } from "../http/turns.js";
import { notFound } from "../refusal.js";
import { viewerOf } from "../reports/present.js";
import { languageOf } from "../texts.js";
import { exportChunks } from "./export/stream.js";

const SUMMARIES = {
  reports: "The register: a row a report, with its answers",
  actions: "The corrective actions of those reports, and every open one",
  checks: "The checks: a row a check, with its answers",
  hazards: "The hazard matrix: assessed reports, worst first, in GTC 45's columns",
};

const QUERIES = { checks: exportQuery.extend(checkFilter.shape) };

export default async function exportRoutes(app) {
  const { ctx } = app;
  app.addHook("onRequest", createDownloadLine());

  function addExport(kind, format) {
    const type = EXPORT_TYPES[format];
    const querystring = QUERIES[kind] ?? exportQuery;
    app.get(
      `/exports/${kind}.${format}`,
      {
        config: { access: "viewAnalytics" },
        exposeHeadRoute: false,
        schema: { summary: SUMMARIES[kind], querystring, produces: [type] },
      },
      (request, reply) => {
        const { user, org, query } = request;
        if (asksBeyond(readingReach(user), query)) throw notFound();
        const { today } = viewerOf(ctx, request);
        const language = languageOf(request.headers["accept-language"]);
        const asker = { user, org, today, language, query };
        return reply
          .type(type.startsWith("text/") ? `${type}; charset=utf-8` : type)
          .header("content-disposition", `attachment; filename="${kind}-${today}.${format}"`)
          .send(Readable.from(exportChunks(ctx, { kind, format, asker }), { highWaterMark: 2 }));
      },
    );
  }

  for (const kind of Object.keys(SUMMARIES)) {
    for (const format of Object.keys(EXPORT_TYPES)) addExport(kind, format);
  }
}
