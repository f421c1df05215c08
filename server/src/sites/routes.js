import { areaQuery } from "@osr/domain/areas";
import { pageOf } from "@osr/domain/fields";
import { newSite, site, siteChange } from "@osr/domain/sites";
import { pageByName } from "../areas/by-name.js";
import { sitesOf } from "../areas/sites.js";
import { idParams } from "../http/schemas.js";
import { addSite, changeSite, deleteSite, presentSites } from "./sites.js";

export default async function siteRoutes(app) {
  const { ctx } = app;
  const forAdmins = (schema) => ({ config: { access: "manageOrganisation" }, schema });

  app.get(
    "/sites",
    {
      schema: { summary: "Sites by name", querystring: areaQuery, response: { 200: pageOf(site) } },
    },
    async ({ org, query }) => {
      const page = await pageByName(sitesOf(ctx.db, org.id), query);
      return { ...page, items: await presentSites(ctx.db, org.id, page.items) };
    },
  );

  app.post(
    "/sites",
    forAdmins({ summary: "Add a site", body: newSite, response: { 201: site } }),
    async ({ org, body }, reply) =>
      reply.code(201).send(await ctx.write(org.id, (tx) => addSite(tx, body))),
  );

  app.patch(
    "/sites/:id",
    forAdmins({
      summary: "Change a site's name, areas or emergency details",
      params: idParams,
      body: siteChange,
      response: { 200: site },
    }),
    ({ org, params, body }) => ctx.write(org.id, (tx) => changeSite(tx, params.id, body)),
  );

  app.delete(
    "/sites/:id",
    forAdmins({ summary: "Delete a site; its areas and their reports stay", params: idParams }),
    async ({ org, params }, reply) => {
      await ctx.write(org.id, (tx) => deleteSite(tx, params.id));
      return reply.code(204).send();
    },
  );
}
