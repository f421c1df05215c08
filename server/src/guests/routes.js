import { signedIn } from "@osr/domain/accounts";
import { guestRequest, posterKey, posterPlace, sendingPass } from "@osr/domain/guests";
import { startSendingPass, startSession } from "../accounts/sessions.js";
import { requireOpenPoster } from "../posters/keys.js";
import { notAllowed } from "../refusal.js";
import { replySignedIn } from "../sign-in/cookies.js";
import { DAY } from "../time.js";
import { addGuest, moveGuest, removeIdleGuests } from "./guests.js";
import { requireRoomForGuest } from "../posters/limits.js";

const config = { access: "public" };

export default async function guestRoutes(app) {
  const { ctx } = app;
  ctx.jobs.add("idle guests", DAY, () => removeIdleGuests(ctx));

  app.get(
    "/auth/guest",
    {
      config,
      schema: {
        summary: "Where a poster hangs, if its key lets guests in",
        querystring: posterKey,
        response: { 200: posterPlace },
      },
    },
    ({ query }) => requireOpenPoster(ctx.db, query.key),
  );

  app.post(
    "/auth/guest",
    {
      config,
      schema: {
        summary: "Start a guest's session with a poster's key",
        body: guestRequest,
        response: { 200: signedIn },
      },
    },
    async (request, reply) => {
      const poster = await requireOpenPoster(ctx.db, request.body.key);
      const user = await ctx.write(poster.orgId, (tx) => addGuest(tx, poster));
      return replySignedIn(ctx, request, reply, { ...(await startSession(ctx, user)), user });
    },
  );

  app.put(
    "/me/poster",
    { schema: { summary: "As a guest, go on under another poster's key", body: posterKey } },
    async ({ user, body }, reply) => {
      if (!user.guestKey) throw notAllowed();
      await ctx.write(user.orgId, (tx) => moveGuest(tx, user, body.key));
      return reply.code(204).send();
    },
  );

  app.post(
    "/me/sending-pass",
    {
      schema: {
        summary: "A token with which a shared device sends one's reports after one has signed out",
        response: { 201: sendingPass },
      },
    },
    async ({ user }, reply) => {
      // A pass is a session, so a guest's counts toward the poster's limit.
      if (user.guestKey)
        await ctx.write(user.orgId, (tx) => requireRoomForGuest(tx, user, "sessions"));
      return reply.code(201).send({ token: await startSendingPass(ctx, user) });
    },
  );
}
