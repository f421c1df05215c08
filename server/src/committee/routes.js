import { anyCommitteeMember } from "@osr/domain/access";
import { pack, packQuery } from "@osr/domain/pack";
import { daysOfPeriod, namedPeriods } from "@osr/domain/periods";
import { viewOf } from "../analytics/view.js";
import { countingView } from "../indicators/accidents.js";
import { viewerOf } from "../reports/present.js";

const PACK = new URL("pack.js", import.meta.url).href;

export default async function committeeRoutes(app) {
  const { ctx } = app;

  app.get(
    "/pack",
    {
      config: { access: "seeAllAreas" },
      schema: {
        summary: "The committee's pack for a month or a year, the same whoever asks",
        querystring: packQuery,
        response: { 200: pack },
      },
    },
    async (request) => {
      // The pack gets handed round, so it is read with the committee's sight and not the caller's.
      const viewer = { ...viewerOf(ctx, request), user: anyCommitteeMember(request.org.id) };
      const { period = namedPeriods(viewer.today).lastMonth, ...place } = request.query;
      const inPeriod = await viewOf(ctx.db, viewer, { ...place, ...daysOfPeriod(period) });
      const view = countingView(viewer.user, inPeriod);
      return ctx.offload(PACK, "computePack", { view, period, noArea: viewer.t("domain:noArea") });
    },
  );
}
