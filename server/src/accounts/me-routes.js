import { me, passwordChange, profileChange } from "@osr/domain/accounts";
import { presentOrganisation, presentUser } from "./present.js";
import { changeUser, findUser } from "./users.js";
import { invalid } from "../refusal.js";
import { clearAttempts } from "./attempts.js";
import { eraseUser } from "./deletion.js";
import { checkPassword, setPassword, storedPassword } from "./passwords.js";

export default async function meRoutes(app) {
  const { ctx } = app;

  const presentMe = async ({ identity, user, org }) => ({
    user: user && presentUser(user),
    org: org && presentOrganisation(org),
    email: identity.email,
    hasPassword: Boolean(await storedPassword(ctx.db, identity.subject)),
    sendsMail: Boolean(ctx.config.smtpUrl),
  });

  app.get(
    "/me",
    {
      config: { access: "identity" },
      schema: { summary: "The signed-in user and their organisation", response: { 200: me } },
    },
    presentMe,
  );

  app.patch(
    "/me",
    { schema: { summary: "Change one's own profile", body: profileChange, response: { 200: me } } },
    async ({ identity, user, org, body }) => {
      const changed = await ctx.write(org.id, (tx) => changeUser(tx, user.id, body));
      return presentMe({ identity, user: changed, org });
    },
  );

  app.put(
    "/me/password",
    { schema: { summary: "Set a password and end one's other sessions", body: passwordChange } },
    async ({ identity, user, body }, reply) => {
      if (await storedPassword(ctx.db, identity.subject)) {
        if (!(await checkPassword(ctx, identity.subject, body.currentPassword ?? ""))) {
          throw invalid({ currentPassword: { key: "accounts:problem.current_password" } });
        }
        await clearAttempts(ctx.db, identity.subject);
      }
      await setPassword(ctx, user, body.password, identity.sessionId);
      return reply.code(204).send();
    },
  );

  app.post(
    "/me/deletion",
    { schema: { summary: "Delete one's own account, at once" } },
    async ({ user, org }, reply) => {
      await ctx.write(org.id, async (tx) => eraseUser(tx, await findUser(tx, user.id)));
      return reply.code(204).send();
    },
  );
}
