import { seesReport } from "@osr/domain/access";
import { checkDetail, checkQuery, checkSummary } from "@osr/domain/checks";
import { pageOf } from "@osr/domain/fields";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { idParams } from "../http/schemas.js";
import { viewerOf } from "../reports/present.js";
import { findReport } from "../reports/store.js";
import { checksMatching, onCheck, presentCheck, withCheckSummary } from "./queries.js";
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
    async (request) => {
      const viewer = viewerOf(ctx, request);
      const { limit, cursor, ...filter } = request.query;
      const after = readCursor(cursor, z.tuple([z.int(), z.int()]));
      const rows = await withCheckSummary(checksMatching(ctx.db, viewer, filter))
        .$if(Boolean(after), (page) =>
          page.where((eb) =>
            eb(eb.refTuple("checks.submittedAt", "checks.seq"), "<", eb.tuple(...after)),
          ),
        )
        .orderBy("checks.submittedAt", "desc")
        .orderBy("checks.seq", "desc")
        .limit(limit + 1)
        .execute();
      const { items, nextCursor } = toPage(rows, limit, (row) => [row.submittedAt, row.seq]);
      return { items: items.map((row) => presentCheck(viewer, row)), nextCursor };
    },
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
