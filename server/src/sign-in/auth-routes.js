import {
  codeRequest,
  sessionRequest,
  signedIn,
  signInOptions,
  signInRequest,
  tokenPair,
} from "@osr/domain/accounts";
import { workerPass } from "@osr/domain/guests";
import { languageOf } from "../texts.js";
import { DAY, HOUR } from "../time.js";
import { clearCookies, intoCookies, readCookies, replySignedIn } from "./cookies.js";
import { limitFlooding } from "./flooding.js";
import { awaitsOperator } from "../accounts/joining.js";
import { endSession, lendSendingPass, renewSession } from "../accounts/sessions.js";
import { sendSignInCode, signIn } from "./sign-in.js";
import { readRefreshToken } from "../accounts/tokens.js";

const claimOf = (ctx, request) =>
  request.body.refreshToken
    ? readRefreshToken(ctx, request.body.refreshToken)
    : readCookies(ctx, request);

// Sessions are kept long enough that a clock which is briefly months ahead signs nobody out.
const KEPT_AFTER_LAPSING = { sessions: 70 * DAY, signInCodes: DAY, attempts: DAY };

async function removeLapsed({ config, db, now }) {
  if (config.standIn) return;
  for (const [table, kept] of Object.entries(KEPT_AFTER_LAPSING)) {
    await db
      .deleteFrom(table)
      .where("expiresAt", "<", now() - kept)
      .execute();
  }
}

export default async function authRoutes(app) {
  const { ctx } = app;
  const open = (schema) => ({ config: { access: "public" }, schema });
  const preHandler = ctx.config.rateLimit ? [limitFlooding(app)] : [];
  const byAccount = (schema) => ({ ...open(schema), preHandler });
  ctx.jobs.add("lapsed sign-ins", HOUR, () => removeLapsed(ctx));

  app.get(
    "/auth/options",
    open({ summary: "What a sign-in screen needs to know", response: { 200: signInOptions } }),
    async () => ({ awaitsOperator: await awaitsOperator(ctx.db, ctx.config) }),
  );

  app.post(
    "/auth/code",
    byAccount({
      summary: "Send a sign-in code; the reply is the same for any address",
      body: codeRequest,
    }),
    async (request, reply) => {
      await sendSignInCode(ctx, request.body.email, languageOf(request.headers["accept-language"]));
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/verify",
    byAccount({
      summary: "Sign in with a code, a password or an activation code",
      body: signInRequest,
      response: { 200: signedIn },
    }),
    async (request, reply) => replySignedIn(ctx, request, reply, await signIn(ctx, request.body)),
  );

  app.post(
    "/auth/refresh",
    open({
      summary: "Exchange a refresh token for a new pair",
      body: sessionRequest,
      response: { 200: tokenPair },
    }),
    async (request, reply) => {
      const tokens = await renewSession(ctx, await claimOf(ctx, request));
      return request.body.refreshToken ? tokens : intoCookies(ctx, reply, tokens);
    },
  );

  app.post(
    "/auth/sending-pass",
    open({
      summary: "A token that only sends reports, for the session in a browser's cookies",
      response: { 200: workerPass },
    }),
    async (request) => lendSendingPass(ctx, await readCookies(ctx, request)),
  );

  app.post(
    "/auth/sign-out",
    open({ summary: "End the session of a refresh token", body: sessionRequest }),
    async (request, reply) => {
      await endSession(ctx, await claimOf(ctx, request));
      return clearCookies(reply).code(204).send();
    },
  );
}
