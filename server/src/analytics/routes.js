import { overview, overviewQuery, recordPages, recordQueries } from "@osr/domain/analytics";
import { day, id } from "@osr/domain/fields";
import { z } from "zod";
import { presentAction, selectActions } from "../actions/present.js";
import { readCursor, toPage } from "../http/paging.js";
import { presentSummary, viewerOf, withSummary } from "../reports/present.js";
import { toIso } from "../time.js";
import { viewOf } from "./view.js";

const OVERVIEW = new URL("overview.js", import.meta.url).href;
const RECORDS = new URL("records.js", import.meta.url).href;
const config = { access: "viewAnalytics" };

export default async function analyticsRoutes(app) {
  const { ctx } = app;

  app.get(
    "/analytics",
    {
      config,
      schema: {
        summary: "Every figure and pattern of the overview, for the areas that one handles",
        querystring: overviewQuery,
        response: { 200: overview },
      },
    },
    async (request) => {
      const viewer = viewerOf(ctx, request);
      const view = await viewOf(ctx.db, viewer, request.query);
      const input = { view, noArea: viewer.t("domain:noArea") };
      const [{ stalled, ...figures }, { until, rising, recurring, silent }] = await Promise.all([
        ctx.offload(OVERVIEW, "computeFigures", input),
        ctx.offload(OVERVIEW, "computePatterns", input),
      ]);
      const patterns = [...rising, ...stalled, ...recurring, ...silent];
      return { ...figures, patternsUntil: until, patterns };
    },
  );

  /** `load(search)` gives the `total` and up to `search.limit` rows after `search.after`. */
  function addRecordsRoute(kind, { cursor, sortValues, load, present }) {
    const schema = {
      summary: `The ${kind} that one figure of the overview counts, in order of date`,
      querystring: recordQueries[kind],
      response: { 200: recordPages[kind] },
    };
    app.get(`/analytics/${kind}`, { config, schema }, async (request) => {
      const viewer = viewerOf(ctx, request);
      const { figure, key, limit } = request.query;
      const view = await viewOf(ctx.db, viewer, request.query);
      const after = readCursor(request.query.cursor, cursor);
      const { total, rows } = await load({ view, figure, key, after, limit: limit + 1 });
      const { items, nextCursor } = toPage(rows, limit, sortValues);
      return { total, nextCursor, items: items.map((row) => present(viewer, row)) };
    });
  }

  addRecordsRoute("reports", {
    cursor: z.tuple([z.int(), z.int32()]),
    sortValues: (report) => [report.submittedAt, report.number],
    present: presentSummary,
    async load(search) {
      const { total, numbers } = await ctx.offload(RECORDS, "findReports", search);
      if (numbers.length === 0) return { total, rows: [] };
      // Asked for this order, SQLite would go through all the organisation's reports by date.
      const found = await withSummary(ctx.db.selectFrom("reports"))
        .where("reports.orgId", "=", search.view.orgId)
        .where("reports.number", "in", numbers)
        .execute();
      const rows = found.sort((a, b) => b.submittedAt - a.submittedAt || b.number - a.number);
      return { total, rows };
    },
  });

  addRecordsRoute("actions", {
    cursor: z.tuple([day, id]),
    sortValues: (action) => [action.day, action.id],
    present: presentAction,
    async load(search) {
      const { total, places } = await ctx.offload(RECORDS, "findActions", search);
      if (places.length === 0) return { total, rows: [] };
      const ids = places.map((place) => place.id);
      const found = await selectActions(ctx.db).where("actions.id", "in", ids).execute();
      const byId = new Map(found.map((row) => [row.id, row]));
      return { total, rows: places.map((place) => ({ ...byId.get(place.id), ...place })) };
    },
  });

  addRecordsRoute("reminders", {
    cursor: z.tuple([z.int(), id]),
    sortValues: (reminder) => [reminder.dueAt, reminder.scheduleId],
    present: (viewer, reminder) => ({ ...reminder, dueAt: toIso(reminder.dueAt) }),
    load: (search) => ctx.offload(RECORDS, "findReminders", search),
  });
}
