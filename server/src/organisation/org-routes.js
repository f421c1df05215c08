import {
  createdOrganisation,
  newOrganisation,
  organisation,
  organisationChange,
} from "@osr/domain/accounts";
import { area, areaChange, areaQuery, newArea } from "@osr/domain/areas";
import { pageOf } from "@osr/domain/fields";
import { idParams } from "../http/schemas.js";
import { signalMembers } from "../live/signals.js";
import { loadStaff } from "../notifications/staff.js";
import { addArea, areasOf, changeArea, presentArea } from "../areas/areas.js";
import { pageByName } from "../areas/by-name.js";
import { sitesOf } from "../areas/sites.js";
import { changeOrganisation, createOrganisation } from "./orgs.js";
import { presentOrganisation } from "../accounts/present.js";

export default async function organisationRoutes(app) {
  const { ctx } = app;
  const config = { access: "manageOrganisation" };
  const writeAreas = (org, work) =>
    ctx.write(org.id, async (tx) => {
      signalMembers(tx, "areas");
      return presentArea(await work(tx));
    });

  app.post(
    "/orgs",
    {
      config: { access: "identity" },
      schema: {
        summary: "Create an organisation and become its administrator",
        body: newOrganisation,
        response: { 201: createdOrganisation },
      },
    },
    async ({ identity, body }, reply) => {
      const created = await ctx.write(null, (tx) => createOrganisation(tx, identity, body));
      return reply.code(201).send({ ...created, org: presentOrganisation(created.org) });
    },
  );

  app.patch(
    "/org",
    {
      config,
      schema: {
        summary: "Change one's organisation",
        body: organisationChange,
        response: { 200: organisation },
      },
    },
    async ({ org, body }) =>
      presentOrganisation(await ctx.write(org.id, (tx) => changeOrganisation(tx, body))),
  );

  app.get(
    "/areas",
    {
      schema: {
        summary: "Work areas by name, retired ones too",
        querystring: areaQuery,
        response: { 200: pageOf(area) },
      },
    },
    async ({ org, query }) => {
      const page = await pageByName(areasOf(ctx.db, org.id), query);
      const { isAttended } = await loadStaff({ db: ctx.db, org, now: ctx.now() });
      const sites = await sitesOf(ctx.db, org.id).selectAll().execute();
      const items = page.items.map((row) => ({
        ...presentArea(row),
        supervised: isAttended(row.id),
        site: sites.find(({ id }) => id === row.siteId),
      }));
      return { ...page, items };
    },
  );

  app.post(
    "/areas",
    { config, schema: { summary: "Add a work area", body: newArea, response: { 201: area } } },
    async ({ org, body }, reply) =>
      reply.code(201).send(await writeAreas(org, (tx) => addArea(tx, body))),
  );

  app.patch(
    "/areas/:id",
    {
      config,
      schema: {
        summary: "Rename, move, retire or restore a work area",
        params: idParams,
        body: areaChange,
        response: { 200: area },
      },
    },
    ({ org, params, body }) => writeAreas(org, (tx) => changeArea(tx, params.id, body)),
  );
}
