import { Readable } from "node:stream";
import { id, pageOf, pageQuery } from "@osr/domain/fields";
import { heldReport, noticeEdit, noticeQuery, privacyNotice } from "@osr/domain/privacy";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { createDownloadLine } from "../http/turns.js";
import { notFound } from "../refusal.js";
import { viewerOf } from "../reports/present.js";
import { heldReportsOf, withdrawConsent } from "../sensitive/consent.js";
import { findNotice, publishNotice } from "../sensitive/notice.js";
import { toIso } from "../time.js";
import { myDataChunks } from "./my-data.js";

const presentNotice = (notice) => ({ ...notice, publishedAt: toIso(notice.publishedAt) });

function startingNotice({ t, org }) {
  const parts = t("privacy:startingNotice", { organisation: org.name, returnObjects: true });
  return { text: parts.join("\n\n"), version: 0, publishedAt: null };
}

export default async function privacyRoutes(app) {
  const { ctx } = app;

  app.get(
    "/privacy-notice",
    {
      schema: {
        summary: "The privacy notice, or a starting text if none has been published",
        querystring: noticeQuery,
        response: { 200: privacyNotice },
      },
    },
    async (request) => {
      const { version } = request.query;
      const notice = await findNotice(ctx.db, request.org.id, version);
      if (!notice && version) throw notFound();
      return notice ? presentNotice(notice) : startingNotice(viewerOf(ctx, request));
    },
  );

  app.put(
    "/privacy-notice",
    {
      config: { access: "manageOrganisation" },
      schema: {
        summary: "Publish a new version of the privacy notice",
        body: noticeEdit,
        response: { 200: privacyNotice },
      },
    },
    ({ org, body }) => ctx.write(org.id, (tx) => publishNotice(tx, body)).then(presentNotice),
  );

  app.get(
    "/consents",
    {
      schema: {
        summary: "One's own sensitive reports whose answers are held, newest first",
        querystring: pageQuery,
        response: { 200: pageOf(heldReport) },
      },
    },
    async ({ user, query: { limit, cursor } }) => {
      const before = readCursor(cursor, z.tuple([id]));
      const rows = await heldReportsOf(ctx.db, user)
        .select(["reportId", "number", "submittedAt"])
        .select(["summary as formTitle", "noticeVersion as consentVersion"])
        .$if(Boolean(before), (query) => query.where("reportId", "<", before[0]))
        .orderBy("reportId", "desc")
        .limit(limit + 1)
        .execute();
      const items = rows.map((row) => ({ ...row, submittedAt: toIso(row.submittedAt) }));
      return toPage(items, limit, (item) => [item.reportId]);
    },
  );

  app.delete(
    "/consents",
    { schema: { summary: "Withdraw one's consent, which erases one's sensitive answers" } },
    async ({ org, user }, reply) => {
      await ctx.write(org.id, (tx) => withdrawConsent(tx, user));
      return reply.code(204).send();
    },
  );

  app.get(
    "/exports/my-data.json",
    {
      onRequest: createDownloadLine(),
      exposeHeadRoute: false,
      schema: { summary: "What is held about oneself", produces: ["application/json"] },
    },
    (request, reply) => {
      const viewer = viewerOf(ctx, request);
      return reply
        .type("application/json; charset=utf-8")
        .header("content-disposition", `attachment; filename="my-data-${viewer.today}.json"`)
        .send(Readable.from(myDataChunks(ctx, viewer), { highWaterMark: 2 }));
    },
  );
}
