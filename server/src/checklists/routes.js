import { seesReport } from "@osr/domain/access";
import { checkDetail, checkQuery, checkSummary } from "@osr/domain/checks";
import { pageOf } from "@osr/domain/fields";
import { idParams } from "../http/schemas.js";
import { viewerOf } from "../reports/present.js";
import { findReport } from "../reports/store.js";
import { listChecks } from "./list.js";
import { onCheck, presentCheck } from "./queries.js";
import { formOf } from "./totals.js";

export default async function checkRoutes(app) {
  const { ctx } = app;

  app.get(
    "/checks",
    {
      schema: {
        summary: "The checks of one's areas, newest first; an employee gets their own",
        querystring: checkQuery,
        response: { 200: pageOf(checkSummary) },
      },
    },
    (request) => listChecks(ctx, viewerOf(ctx, request), request.query),
  );

  app.get(
    "/checks/:id",
    {
      config: { needs: onCheck("read") },
      schema: {
        summary: "A check with its answers",
        params: idParams,
        response: { 200: checkDetail },
      },
    },
    async (request) => {
      const { record, user } = request;
      const report = record.reportId && (await findReport(ctx.db, record.reportId));
      return {
        ...presentCheck(viewerOf(ctx, request), record),
        template: await formOf(ctx.db, record.orgId, record),
        seesReport: Boolean(report) && seesReport(user, report),
      };
    },
  );
}
