import { z } from "zod";
import { idParams } from "../http/schemas.js";
import { MINUTE } from "../time.js";
import { sendDigests } from "./job.js";
import { ownerOfLink, switchDigest, switchPage } from "./switch.js";

const PATH = "/digest/:id/:signature";
const params = idParams.extend({ signature: z.string() });

export default async function digestRoutes(app) {
  const { ctx } = app;
  if (ctx.config.smtpUrl) ctx.jobs.add("digest", MINUTE, (stopping) => sendDigests(ctx, stopping));

  // A browser and a mail program each post a form, and nothing in it matters.
  app.addContentTypeParser("*", { parseAs: "buffer" }, (request, body, done) => done(null));

  const open = (schema) => ({ config: { access: "public" }, schema: { params, ...schema } });
  const sendPage = (reply, user, state) =>
    reply
      .type("text/html; charset=utf-8")
      .send(switchPage(user.language ?? reply.request.headers["accept-language"], state));

  app.get(PATH, open({ hide: true }), async (request, reply) =>
    sendPage(reply, await ownerOfLink(ctx, request.params), "asking"),
  );

  app.post(
    PATH,
    open({
      summary: "Turn one's morning digest off, or on again, by its link",
      querystring: z.object({ to: z.enum(["off", "on"]).default("off") }),
    }),
    async (request, reply) => {
      const user = await ownerOfLink(ctx, request.params);
      await ctx.write(user.orgId, (tx) => switchDigest(tx, user, request.query.to === "on"));
      return sendPage(reply, user, request.query.to);
    },
  );
}
