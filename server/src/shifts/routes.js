import { areaQuery } from "@osr/domain/areas";
import { pageOf } from "@osr/domain/fields";
import { newShift, shift, shiftChange } from "@osr/domain/shifts";
import { pageByName } from "../areas/by-name.js";
import { idParams } from "../http/schemas.js";
import { addShift, deleteShift, renameShift, shiftsOf } from "./shifts.js";

export default async function shiftRoutes(app) {
  const { ctx } = app;
  const forAdmins = (schema) => ({ config: { access: "manageOrganisation" }, schema });

  app.get(
    "/shifts",
    {
      schema: {
        summary: "Shifts by name",
        querystring: areaQuery,
        response: { 200: pageOf(shift) },
      },
    },
    ({ org, query }) => pageByName(shiftsOf(ctx.db, org.id), query),
  );

  app.post(
    "/shifts",
    forAdmins({ summary: "Add a shift", body: newShift, response: { 201: shift } }),
    async ({ org, body }, reply) =>
      reply.code(201).send(await ctx.write(org.id, (tx) => addShift(tx, body))),
  );

  app.patch(
    "/shifts/:id",
    forAdmins({
      summary: "Rename a shift",
      params: idParams,
      body: shiftChange,
      response: { 200: shift },
    }),
    ({ org, params, body }) => ctx.write(org.id, (tx) => renameShift(tx, params.id, body)),
  );

  app.delete(
    "/shifts/:id",
    forAdmins({ summary: "Delete a shift; 409 while a schedule goes to it", params: idParams }),
    async ({ org, params }, reply) => {
      await ctx.write(org.id, (tx) => deleteShift(tx, params.id));
      return reply.code(204).send();
    },
  );
}
