import { z } from "zod";
import { Refusal } from "../refusal.js";

export default async function healthRoutes(app) {
  app.get(
    "/health",
    {
      config: { access: "public" },
      schema: {
        summary: "Whether the server answers and its database can store a report",
        response: {
          200: z.object({ ok: z.literal(true), standIn: z.boolean(), sendsMail: z.boolean() }),
        },
      },
    },
    async () => {
      if (!(await app.ctx.health.isSound())) throw new Refusal(503, "core:database_unwell");
      const { standIn, smtpUrl } = app.ctx.config;
      return { ok: true, standIn, sendsMail: Boolean(smtpUrl) };
    },
  );
}
