import { deactivations, rollOut, slip, slipRequest } from "@osr/domain/enrolment";
import { problem } from "@osr/domain/fields";
import { z } from "zod";
import { issueActivationCode } from "../accounts/activation-codes.js";
import { changeUser, findUser, keepAnAdmin } from "../accounts/users.js";
import { handOver } from "../duty/handover.js";
import { idParams } from "../http/schemas.js";
import { invalid } from "../refusal.js";
import { countRollOut, makeSlips, presentSlip } from "./slips.js";

export default async function enrolmentRoutes(app) {
  const { ctx } = app;
  const forAdmins = (schema) => ({ config: { access: "manageOrganisation" }, schema });

  app.get(
    "/users/roll-out",
    forAdmins({ summary: "How many people have not signed in yet", response: { 200: rollOut } }),
    ({ org }) => countRollOut(ctx.db, org.id),
  );

  app.post(
    "/users/:id/activation",
    forAdmins({
      summary: "Make a new activation code, which replaces the person's last one",
      params: idParams,
      response: { 200: slip },
    }),
    ({ user: admin, params }) =>
      ctx.write(admin.orgId, async (tx) => {
        const user = await findUser(tx, params.id);
        return presentSlip(user, await issueActivationCode(tx, admin, user));
      }),
  );

  app.post(
    "/users/slips",
    forAdmins({
      summary:
        "Activation codes for all who have not signed in yet; those that still work are kept",
      body: slipRequest,
      response: { 200: z.object({ slips: z.array(slip) }) },
    }),
    async ({ user, body }) => ({ slips: await makeSlips(ctx, user, body.areaId) }),
  );

  app.post(
    "/users/deactivations",
    forAdmins({ summary: "Deactivate several people: all of them or none", body: deactivations }),
    async ({ org, user, body: { userIds, toId } }, reply) => {
      if (userIds.includes(toId)) throw invalid({ toId: problem("someone_else") });
      if (toId) {
        // Deactivating leaves a person's reports with nobody, so the handover comes first. It
        // cannot be taken back, so whatever would refuse the deactivations is asked before it.
        const reader = { db: ctx.db, org };
        for (const id of userIds) await keepAnAdmin(reader, await findUser(reader, id), userIds);
        for (const id of userIds) await handOver(ctx, user, id, toId);
      }
      await ctx.write(org.id, async (tx) => {
        for (const id of userIds) await changeUser(tx, id, { active: false });
      });
      return reply.code(204).send();
    },
  );
}
