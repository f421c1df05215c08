import { pageOf, pageQuery } from "@osr/domain/fields";
import { newPoster, poster, posterKey } from "@osr/domain/guests";
import { z } from "zod";
import { readCursor, toPage } from "../http/paging.js";
import { toIso } from "../time.js";
import { addPoster, withdrawPoster } from "./keys.js";

const config = { access: "manageOrganisation" };

const present = (row) => ({ ...row, createdAt: toIso(row.createdAt) });

export default async function posterRoutes(app) {
  const { ctx } = app;

  app.get(
    "/posters",
    {
      config,
      schema: {
        summary: "The posters' keys that have not been withdrawn",
        querystring: pageQuery,
        response: { 200: pageOf(poster) },
      },
    },
    async ({ org, query: { limit, cursor } }) => {
      const [after] = readCursor(cursor, z.tuple([z.string().regex(/^\w+$/)])) ?? [""];
      const rows = await ctx.db
        .selectFrom("posters")
        .selectAll()
        .where("orgId", "=", org.id)
        .where("key", ">", after)
        .orderBy("key")
        .limit(limit + 1)
        .execute();
      return toPage(rows.map(present), limit, (row) => [row.key]);
    },
  );

  app.post(
    "/posters",
    {
      config,
      schema: {
        summary: "Make a key for an area's poster; it works while guest reports are on",
        body: newPoster,
        response: { 201: poster },
      },
    },
    async ({ org, body }, reply) =>
      reply.code(201).send(present(await ctx.write(org.id, (tx) => addPoster(tx, body.areaId)))),
  );

  app.delete(
    "/posters/:key",
    {
      config,
      schema: {
        summary: "Withdraw a key; its guests can still read their reports",
        params: posterKey,
      },
    },
    async ({ org, params }, reply) => {
      await ctx.write(org.id, (tx) => withdrawPoster(tx, params.key));
      return reply.code(204).send();
    },
  );
}
