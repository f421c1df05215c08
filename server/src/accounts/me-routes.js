import { can } from "@osr/domain/access";
import {
  addressChange,
  addressCodeRequest,
  me,
  passwordChange,
  profileChange,
} from "@osr/domain/accounts";
import { presentOrganisation, presentSelf } from "./present.js";
import { changeUser, findUser, hasOtherMember } from "./users.js";
import { languageOf } from "../texts.js";
import { changeAddress, sendAddressCode } from "./address-change.js";
import { eraseGuest, eraseUser } from "./deletion.js";
import { requirePassword, setPassword, storedPassword } from "./passwords.js";
import { toIso } from "../time.js";
import { refuseWeakPassword } from "./weak-passwords.js";

const MOST_RESETS = 50;

async function resetsOf(db, user) {
  const rows = await db
    .selectFrom("accountResets")
    .leftJoin("users", "users.id", "byId")
    .select(["at", "byId", "displayName", "active"])
    .where("userId", "=", user.id)
    .orderBy("accountResets.id", "desc")
    .limit(MOST_RESETS)
    .execute();
  return rows.map(({ at, byId, displayName, active }) => ({
    at: toIso(at),
    way: byId ? "activationCode" : "email",
    issuedBy: active ? displayName : null,
  }));
}

export default async function meRoutes(app) {
  const { ctx } = app;

  const presentMe = async ({ identity, user, org }) => ({
    user: user && presentSelf(user),
    org: org && presentOrganisation(org),
    email: (user ?? identity).email,
    hasPassword: Boolean(await storedPassword(ctx.db, identity.accountId)),
    onlyMember:
      Boolean(user) && can(user, "manageOrganisation") && !(await hasOtherMember(ctx, user)),
    resets: user ? await resetsOf(ctx.db, user) : [],
    digestEnabled: Boolean(user?.digestEnabled),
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
      return presentMe({ identity, user: { ...user, ...changed }, org });
    },
  );

  app.put(
    "/me/password",
    { schema: { summary: "Set a password and end one's other sessions", body: passwordChange } },
    async ({ identity, user, body }, reply) => {
      // After a lost reply, the new password is the current one already.
      await requirePassword(ctx, user, body.currentPassword, body.password);
      if (user.workerId) await refuseWeakPassword("password", body.password, user.workerId);
      await setPassword(ctx, user, body.password, identity.sessionId);
      return reply.code(204).send();
    },
  );

  app.post(
    "/me/email/code",
    {
      schema: {
        summary: "Send a code to one's new address; the reply is the same if it is taken",
        body: addressCodeRequest,
      },
    },
    async ({ user, body, headers }, reply) => {
      await requirePassword(ctx, user, body.currentPassword);
      await sendAddressCode(ctx, user, body.email, languageOf(headers["accept-language"]));
      return reply.code(204).send();
    },
  );

  app.put(
    "/me/email",
    {
      schema: {
        summary: "Change one's address, with the code that was sent to the new one",
        body: addressChange,
        response: { 200: me },
      },
    },
    async ({ identity, user, org, body }) =>
      presentMe({ identity, user: { ...user, ...(await changeAddress(ctx, user, body)) }, org }),
  );

  app.post(
    "/me/deletion",
    { schema: { summary: "Delete one's own account, or a guest's name and session, at once" } },
    async ({ user, org }, reply) => {
      await ctx.write(org.id, async (tx) =>
        user.guestKey ? eraseGuest(tx, user) : eraseUser(tx, await findUser(tx, user.id)),
      );
      return reply.code(204).send();
    },
  );
}
