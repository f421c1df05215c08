import { eventInput, insurerNotice, investigationInput } from "@osr/domain/incidents";
import { detailQuery } from "@osr/domain/privacy";
import {
  causeAnalysis,
  comment,
  correction,
  duplicateMark,
  moveReason,
  newComment,
  repeatLink,
  reportDetail,
  riskFactors,
  statusChange,
} from "@osr/domain/triage";
import { changingRecord, findAllowed } from "../http/guard.js";
import { idParams } from "../http/schemas.js";
import { recordEvent, recordInvestigation, recordNotice } from "../incidents/record.js";
import { viewerOf } from "../reports/present.js";
import { onReport } from "../reports/verbs.js";
import { saveCause, saveRemainingRisk, saveRisk } from "./assessment.js";
import { addComment } from "./comments.js";
import { correctReport } from "./corrections.js";
import { detailAfterStep, detailOf, onNamedReport } from "./detail.js";
import { disclose } from "./disclosure.js";
import { linkRepeat, markDuplicate } from "./duplicates.js";
import { askToPassOn, keepWithManagement, passOn } from "./pass-on.js";
import { askSecondLook } from "./second-look.js";
import { changeStatus, confirmFix } from "./status.js";
import { presentComment } from "./timeline.js";

/** Each names the verb that it needs on the report. The step itself checks the status. */
const STEP_ROUTES = [
  [
    "POST /status",
    "takePart",
    changeStatus,
    statusChange,
    "Start review, reject, dispute or close",
  ],
  [
    "POST /confirmation",
    "actAsAuthor",
    confirmFix,
    null,
    "Confirm, as the author, that the fix worked",
  ],
  [
    "POST /duplicate",
    "handle",
    markDuplicate,
    duplicateMark,
    "Reject as a duplicate of another report",
  ],
  ["POST /repeat", "handle", linkRepeat, repeatLink, "Link as a resolved problem coming back"],
  ["PATCH", "handle", correctReport, correction, "Correct the area, category or severity"],
  ["PUT /incident", "handle", recordEvent, eventInput, "Record a near miss or an accident"],
  ["PUT /insurer-notice", "handle", recordNotice, insurerNotice, "Record that insurers were told"],
  [
    "PUT /investigation",
    "handle",
    recordInvestigation,
    investigationInput,
    "Save the investigation",
  ],
  ["PUT /risk", "handle", saveRisk, riskFactors.partial(), "Assess the risk by GTC 45"],
  [
    "PUT /remaining-risk",
    "handle",
    saveRemainingRisk,
    riskFactors.partial(),
    "Assess the risk left after the fix",
  ],
  ["PUT /cause", "handle", saveCause, causeAnalysis.partial(), "Record the cause"],
  [
    "POST /pass-on/request",
    "handle",
    askToPassOn,
    null,
    "Ask the author to let the supervisor have a management-only report",
  ],
  [
    "POST /pass-on/agreement",
    "actAsAuthor",
    passOn,
    null,
    "Agree, as the author, and so pass the report to the supervisor",
  ],
  [
    "POST /pass-on/refusal",
    "actAsAuthor",
    keepWithManagement,
    null,
    "Keep the report for management only",
  ],
];

export default async function triageRoutes(app) {
  const { ctx } = app;
  const detailSchema = { params: idParams, response: { 200: reportDetail } };

  app.get(
    "/reports/:id",
    {
      config: { needs: onNamedReport("read") },
      schema: { summary: "One report in full", querystring: detailQuery, ...detailSchema },
    },
    (request) => {
      const viewer = viewerOf(ctx, request);
      const { org, user, record, query } = request;
      if (!record.sensitive || !query.sensitive) return detailOf(ctx.db, viewer, record);
      return ctx.write(org.id, async (tx) => {
        const report = await findAllowed(tx.db, user, onNamedReport("read"), record.id);
        return disclose(tx, viewer, report, await detailOf(tx.db, viewer, report));
      });
    },
  );

  for (const [route, verb, takeStep, body, summary] of STEP_ROUTES) {
    const [method, path = ""] = route.split(" ");
    const schema = { summary, ...detailSchema, ...(body && { body }) };
    app[method.toLowerCase()](
      `/reports/:id${path}`,
      changingRecord(onReport(verb), schema, async (tx, report, request) => {
        await takeStep(tx, request.user, report, request.body);
        return detailAfterStep(tx.db, viewerOf(ctx, request), report.id);
      }),
    );
  }

  app.post(
    "/reports/:id/appeal",
    changingRecord(
      onReport("actAsAuthor"),
      {
        summary: "Ask for a second look at a rejected report; gives the new report that it opens",
        params: idParams,
        body: moveReason,
        response: { 201: reportDetail },
      },
      async (tx, report, request, reply) => {
        const { id } = await askSecondLook(tx, request.user, report, request.body);
        reply.code(201);
        return detailAfterStep(tx.db, viewerOf(ctx, request), id);
      },
    ),
  );

  app.post(
    "/reports/:id/comments",
    changingRecord(
      onReport("takePart"),
      {
        summary: "Comment on a report; a repeated clientId gives the first comment",
        params: idParams,
        body: newComment,
        response: { 200: comment, 201: comment },
      },
      async (tx, report, request, reply) => {
        const { user, body } = request;
        const added = await addComment(tx, user, report, body);
        reply.code(added.created ? 201 : 200);
        const row = { ...added.comment, displayName: user.displayName, active: true };
        return presentComment(viewerOf(ctx, request), report, row);
      },
    ),
  );
}
