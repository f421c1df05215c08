import { sql } from "kysely";
import { z } from "zod";

export default async function healthRoutes(app) {
  app.get(
    "/health",
    {
      config: { access: "public" },
      schema: {
        summary: "Whether the server and its database answer",
        response: {
          200: z.object({ ok: z.literal(true), standIn: z.boolean(), sendsMail: z.boolean() }),
        },
      },
    },
    async () => {
      await sql`select 1`.execute(app.ctx.db);
      const { standIn, smtpUrl } = app.ctx.config;
      return { ok: true, standIn, sendsMail: Boolean(smtpUrl) };
    },
  );
}
