import {
  causeAnalysis,
  comment,
  correction,
  duplicateMark,
  newComment,
  repeatLink,
  reportDetail,
  riskFactors,
  statusChange,
} from "@osr/domain/triage";
import { idParams } from "../http/schemas.js";
import { viewerOf } from "../reports/present.js";
import { findVisibleReport } from "../reports/store.js";
import { saveCause, saveRemainingRisk, saveRisk } from "./assessment.js";
import { addComment } from "./comments.js";
import { correctReport } from "./corrections.js";
import { detailAfterStep, loadDetail } from "./detail.js";
import { linkRepeat, markDuplicate } from "./duplicates.js";
import { changeStatus, confirmFix } from "./status.js";
import { presentComment } from "./timeline.js";

const STEP_ROUTES = [
  ["POST", "/status", changeStatus, statusChange, "Start review, reject, dispute or close"],
  ["POST", "/confirmation", confirmFix, null, "Confirm, as the author, that the fix worked"],
  ["POST", "/duplicate", markDuplicate, duplicateMark, "Reject as a duplicate of another report"],
  ["POST", "/repeat", linkRepeat, repeatLink, "Link as a resolved problem coming back"],
  ["PATCH", "", correctReport, correction, "Correct the area, category or severity"],
  ["PUT", "/risk", saveRisk, riskFactors, "Assess the risk by GTC 45"],
  ["PUT", "/remaining-risk", saveRemainingRisk, riskFactors, "Assess the risk left after the fix"],
  ["PUT", "/cause", saveCause, causeAnalysis, "Record the cause"],
];

export default async function triageRoutes(app) {
  const { ctx } = app;
  const detailSchema = { params: idParams, response: { 200: reportDetail } };

  const writeReport = ({ org, user, params }, work) =>
    ctx.write(org.id, async (tx) => work(tx, await findVisibleReport(tx.db, user, params.id)));

  app.get(
    "/reports/:id",
    { schema: { summary: "One report in full", ...detailSchema } },
    (request) => loadDetail(ctx.db, viewerOf(ctx, request), request.params.id),
  );

  for (const [method, path, takeStep, body, summary] of STEP_ROUTES) {
    app.route({
      method,
      url: `/reports/:id${path}`,
      schema: { summary, ...detailSchema, ...(body && { body }) },
      handler: (request) =>
        writeReport(request, async (tx, report) => {
          await takeStep(tx, request.user, report, request.body);
          return detailAfterStep(tx.db, viewerOf(ctx, request), report.id);
        }),
    });
  }

  app.post(
    "/reports/:id/comments",
    {
      schema: {
        summary: "Comment on a report; a repeated clientId gives the first comment",
        params: idParams,
        body: newComment,
        response: { 200: comment, 201: comment },
      },
    },
    (request, reply) =>
      writeReport(request, async (tx, report) => {
        const { user, body } = request;
        const added = await addComment(tx, user, report, body);
        reply.code(added.created ? 201 : 200);
        const row = { ...added.comment, displayName: user.displayName, active: true };
        return presentComment(viewerOf(ctx, request), report, row);
      }),
  );
}
