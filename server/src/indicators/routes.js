import { readingReach } from "@osr/domain/access";
import {
  accidentPage,
  accidentQuery,
  headcountInput,
  headcounts,
  indicatorQuery,
  indicators,
  monthParams,
  targets,
  targetsChange,
} from "@osr/domain/indicators";
import { z } from "zod";
import { viewOf } from "../analytics/view.js";
import { readCursor, toPage } from "../http/paging.js";
import { saveSetting, targetsOf } from "../incidents/settings.js";
import { signalMembers } from "../live/signals.js";
import { viewerOf } from "../reports/present.js";
import { saveHeadcount, typedHeadcounts } from "../sites/headcounts.js";
import { countingView, listAccidents } from "./accidents.js";

const FIGURES = new URL("figures.js", import.meta.url).href;
const reading = (schema) => ({ config: { access: "viewAnalytics" }, schema });
const setting = (schema) => ({ config: { access: "setTargets" }, schema });

/** A few areas' accidents over a whole site's workers would look better than the truth. */
function readsOnlyPart(user, { siteAreaIds }) {
  const { areaIds } = readingReach(user);
  return areaIds !== null && !siteAreaIds?.every((id) => areaIds.includes(id));
}

export default async function indicatorRoutes(app) {
  const { ctx } = app;
  const viewFor = async (viewer, query) =>
    countingView(viewer.user, await viewOf(ctx.db, viewer, query));
  const yearOf = (request) => request.query.year ?? +viewerOf(ctx, request).today.slice(0, 4);

  app.get(
    "/analytics/indicators",
    reading({
      summary: "A year's indicators by month, with their targets and the year before",
      querystring: indicatorQuery,
      response: { 200: indicators },
    }),
    async (request) => {
      const viewer = viewerOf(ctx, request);
      const partial = readsOnlyPart(request.user, request.query);
      async function figuresOf(year) {
        const range = { from: `${year}-01-01`, to: `${year}-12-31` };
        const view = await viewFor(viewer, { ...request.query, ...range });
        return { year, ...(await ctx.offload(FIGURES, "computeIndicators", { view, partial })) };
      }
      const year = yearOf(request);
      const [current, previous] = await Promise.all([year, year - 1].map(figuresOf));
      return { ...current, previous, today: viewer.today, partial };
    },
  );

  app.get(
    "/accidents",
    reading({
      summary: "The accidents behind an indicator, newest first, without health details",
      querystring: accidentQuery,
      response: { 200: accidentPage },
    }),
    async (request) => {
      const { figure, cursor, limit } = request.query;
      const view = await viewFor(viewerOf(ctx, request), request.query);
      const all = await listAccidents(ctx.db, view, figure);
      // A cursor holds a place in the list, since a hidden report's number must not travel in it.
      const [skipped] = readCursor(cursor, z.tuple([z.int().min(0)])) ?? [0];
      return { ...toPage(all.slice(skipped), limit, () => [skipped + limit]), total: all.length };
    },
  );

  app.get(
    "/headcounts",
    setting({
      summary: "The headcounts typed for a year, for one site or the whole organisation",
      querystring: indicatorQuery,
      response: { 200: headcounts },
    }),
    async (request) => {
      const typed = typedHeadcounts(ctx.db, request.org.id, request.query.siteId);
      const items = await typed.where("month", "like", `${yearOf(request)}-%`).execute();
      return { items, nextCursor: null };
    },
  );

  app.put(
    "/headcounts/:month",
    setting({ summary: "Set a month's headcount", params: monthParams, body: headcountInput }),
    async ({ org, params, body }, reply) => {
      await ctx.write(org.id, (tx) => saveHeadcount(tx, params.month, body));
      return reply.code(204).send();
    },
  );

  app.get(
    "/targets",
    reading({ summary: "The indicators' targets", response: { 200: targets } }),
    ({ org }) => targetsOf(ctx.db, org.id),
  );

  app.put(
    "/targets",
    setting({ summary: "Set or remove targets", body: targetsChange, response: { 200: targets } }),
    ({ org, body }) =>
      ctx.write(org.id, async (tx) => {
        const merged = { ...(await targetsOf(tx.db, org.id)), ...body };
        await saveSetting(tx, "targets", merged);
        signalMembers(tx, "targets");
        return merged;
      }),
  );
}
