import { reportDetail } from "@osr/domain/triage";
import { idParams } from "../http/schemas.js";
import { viewerOf } from "../reports/present.js";
import { loadDetail } from "./detail.js";

export default async function triageRoutes(app) {
  const { ctx } = app;

  app.get(
    "/reports/:id",
    {
      schema: { summary: "One report in full", params: idParams, response: { 200: reportDetail } },
    },
    (request) => loadDetail(ctx.db, viewerOf(ctx, request), request.params.id),
  );
}
