import {
  invitation,
  invitationResults,
  invitations,
  invitee,
  member,
  memberQuery,
  user,
  userChange,
  userQuery,
} from "@osr/domain/accounts";
import { pageOf } from "@osr/domain/fields";
import { idParams } from "../http/schemas.js";
import { languageOf, translatorFor } from "../texts.js";
import { inviteMany, inviteOne, resendInvitation, withdrawInvitation } from "./invitations.js";
import { presentUser } from "../accounts/present.js";
import { changeUser, listUsers } from "../accounts/users.js";

const languageIn = (headers) => languageOf(headers["accept-language"]);

export default async function userRoutes(app) {
  const { ctx } = app;
  const forAdmins = (schema) => ({ config: { access: "manageOrganisation" }, schema });

  app.get(
    "/members",
    {
      config: { access: "triage" },
      schema: {
        summary: "Active members by name, without their addresses",
        querystring: memberQuery,
        response: { 200: pageOf(member) },
      },
    },
    ({ org, query }) => listUsers(ctx.db, org.id, { ...query, active: true }, ["nameKey"]),
  );

  app.get(
    "/users",
    forAdmins({
      summary: "Users by name, invited and deactivated ones too",
      querystring: userQuery,
      response: { 200: pageOf(user) },
    }),
    async ({ org, query }) => {
      const page = await listUsers(ctx.db, org.id, query, ["nameKey", "email", "workerId"]);
      return { ...page, items: page.items.map(presentUser) };
    },
  );

  app.post(
    "/users",
    forAdmins({
      summary: "Invite one person by email, or enrol them by worker id",
      body: invitation,
      response: { 201: invitee },
    }),
    async ({ user: admin, org, body, headers }, reply) => {
      const invited = await ctx.write(org.id, (tx) =>
        inviteOne(tx, admin, body, languageIn(headers)),
      );
      return reply.code(201).send(presentUser(invited));
    },
  );

  app.post(
    "/users/invitations",
    forAdmins({
      summary: "Invite many addresses with one role and set of areas",
      body: invitations,
      response: { 200: invitationResults },
    }),
    async ({ org, body, headers }) => {
      const language = languageIn(headers);
      const { invited, skipped } = await ctx.write(org.id, (tx) => inviteMany(tx, body, language));
      const t = translatorFor(language);
      return {
        invited: invited.map(presentUser),
        skipped: skipped.map(({ email, key }) => ({ email, reason: t(key) })),
      };
    },
  );

  app.patch(
    "/users/:id",
    forAdmins({
      summary: "Change a user's name, role, areas or committee seat; deactivate or reactivate them",
      params: idParams,
      body: userChange,
      response: { 200: user },
    }),
    async ({ org, params, body }) =>
      presentUser(await ctx.write(org.id, (tx) => changeUser(tx, params.id, body))),
  );

  app.post(
    "/users/:id/invitation",
    forAdmins({ summary: "Send an invitation again", params: idParams }),
    async ({ org, params, headers }, reply) => {
      await ctx.write(org.id, (tx) => resendInvitation(tx, params.id, languageIn(headers)));
      return reply.code(204).send();
    },
  );

  app.delete(
    "/users/:id/invitation",
    forAdmins({ summary: "Withdraw an invitation and forget its address", params: idParams }),
    async ({ org, params }, reply) => {
      await ctx.write(org.id, (tx) => withdrawInvitation(tx, params.id));
      return reply.code(204).send();
    },
  );
}
