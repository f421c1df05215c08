import {
  codeRequest,
  sessionRequest,
  signedIn,
  signInRequest,
  tokenPair,
} from "@osr/domain/accounts";
import { presentUser } from "../organisation/present.js";
import { languageOf } from "../texts.js";
import { DAY, HOUR } from "../time.js";
import { sendCode } from "./codes.js";
import { endSession, renewSession } from "./sessions.js";
import { signIn } from "./sign-in.js";

const COOKIE = "osr_refresh";
const COOKIE_OPTIONS = { path: "/auth", httpOnly: true, sameSite: "strict", secure: "auto" };
const COOKIE_SECONDS = (400 * DAY) / 1000;

function intoCookie(reply, tokens) {
  reply.setCookie(COOKIE, tokens.refreshToken, { ...COOKIE_OPTIONS, maxAge: COOKIE_SECONDS });
  return { ...tokens, refreshToken: null };
}

const refreshTokenOf = ({ body, cookies }) => body.refreshToken ?? cookies[COOKIE] ?? "";

async function removeLapsed(ctx) {
  const tables = ctx.config.standIn ? [] : ["sessions", "signInCodes", "attempts"];
  for (const table of tables) {
    const lapsed = ctx.db.deleteFrom(table).where("expiresAt", "<", ctx.now() - DAY);
    await lapsed.execute();
  }
}

export default async function authRoutes(app) {
  const { ctx } = app;
  const open = (schema) => ({ config: { access: "public" }, schema });
  ctx.jobs.add("lapsed sign-ins", HOUR, () => removeLapsed(ctx));

  app.post(
    "/auth/code",
    open({
      summary: "Send a sign-in code; the reply is the same for any address",
      body: codeRequest,
    }),
    async (request, reply) => {
      await sendCode(ctx, request.body.email, languageOf(request.headers["accept-language"]));
      return reply.code(204).send();
    },
  );

  app.post(
    "/auth/verify",
    open({
      summary: "Sign in with a code or a password",
      body: signInRequest,
      response: { 200: signedIn },
    }),
    async (request, reply) => {
      const { user, ...tokens } = await signIn(ctx, request.body);
      return {
        ...(request.body.cookie ? intoCookie(reply, tokens) : tokens),
        user: user ? presentUser(user) : null,
      };
    },
  );

  app.post(
    "/auth/refresh",
    open({
      summary: "Exchange a refresh token for a new pair",
      body: sessionRequest,
      response: { 200: tokenPair },
    }),
    async (request, reply) => {
      const tokens = await renewSession(ctx, refreshTokenOf(request));
      return request.body.refreshToken ? tokens : intoCookie(reply, tokens);
    },
  );

  app.post(
    "/auth/sign-out",
    open({ summary: "End the session of a refresh token", body: sessionRequest }),
    async (request, reply) => {
      await endSession(ctx, refreshTokenOf(request));
      return reply.clearCookie(COOKIE, COOKIE_OPTIONS).code(204).send();
    },
  );
}
