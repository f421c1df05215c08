import { submission } from "@osr/domain/reports";
import { reportDetail } from "@osr/domain/triage";
import { keepNoReceipt } from "../http/receipts.js";
import { viewerOf } from "../reports/present.js";
import { createSubmit } from "./submit.js";

/** A sending pass opens nothing, so a report that it sends again comes without what was done since. */
const WITHOUT_HANDLING = {
  ...{ events: [], entries: [], comments: [], actions: [], photos: [], links: [], whys: [] },
  ...{ handler: null, incident: null, cause: null, risk: null, remainingRisk: null },
};

export default async function intakeRoutes(app) {
  const { ctx } = app;
  const submit = createSubmit(ctx);

  app.post(
    "/reports",
    {
      schema: {
        summary: "Submit a report; a repeated clientId gives the stored one",
        body: submission,
        response: { 200: reportDetail, 201: reportDetail },
      },
    },
    async (request, reply) => {
      const { created, detail } = await submit(viewerOf(ctx, request), request.body);
      if (detail.sensitive) keepNoReceipt(request);
      if (request.identity.sendsOnly && !created) Object.assign(detail, WITHOUT_HANDLING);
      return reply.code(created ? 201 : 200).send(detail);
    },
  );
}
