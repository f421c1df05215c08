import { PASS_COOKIE } from "@osr/domain/accounts";
import { DAY } from "../time.js";
import { keysOf, sameSecret } from "../accounts/keys.js";
import { readRefreshToken, signToken } from "../accounts/tokens.js";
import { presentSelf } from "../accounts/present.js";
import { endSession } from "../accounts/sessions.js";

/*
 * A browser holds its session in two cookies, and needs both to renew it. Scripts cannot read the
 * first, so they cannot carry a session off. They can destroy the second, the pass, so a sign-out
 * with no connection leaves the next person nothing to use. The first alone can end its session.
 */
const SESSION_COOKIE = "osr_refresh";
const COMMON = { sameSite: "strict", secure: "auto", maxAge: (400 * DAY) / 1000 };
const OPTIONS = {
  [SESSION_COOKIE]: { ...COMMON, path: "/auth", httpOnly: true },
  [PASS_COOKIE]: { ...COMMON, path: "/" },
};

const passOf = async (ctx, sessionId) => (await keysOf(ctx)).digest("pass", sessionId);

/** Gives `tokens` without the refresh token, for which the reply's cookies now stand. */
export async function intoCookies(ctx, reply, tokens) {
  const { id, generation } = await readRefreshToken(ctx, tokens.refreshToken);
  const cookies = {
    [SESSION_COOKIE]: await signToken(ctx, "cookie", id, generation),
    [PASS_COOKIE]: await passOf(ctx, id),
  };
  for (const name in OPTIONS) reply.setCookie(name, cookies[name], OPTIONS[name]);
  return { ...tokens, refreshToken: null };
}

/** The reply to a sign-in, whose refresh token goes into cookies if the request asks for that. */
export async function replySignedIn(ctx, request, reply, { user, ...tokens }) {
  const answer = { ...tokens, user: user ? presentSelf(user) : null };
  if (!request.body.cookie) return answer;
  // Once its cookies are replaced, nothing could end the browser's last session.
  await endSession(ctx, await readCookies(ctx, request));
  return intoCookies(ctx, reply, answer);
}

export function clearCookies(reply) {
  for (const name in OPTIONS) reply.clearCookie(name, OPTIONS[name]);
  return reply;
}

/** The session that a request's cookies name, as `readRefreshToken` gives it, or null. */
export async function readCookies(ctx, { cookies }) {
  const claim = await readRefreshToken(ctx, cookies[SESSION_COOKIE] ?? "", "cookie");
  if (!claim) return null;
  const signedOut = !sameSecret(cookies[PASS_COOKIE] ?? "", await passOf(ctx, claim.id));
  return { ...claim, signedOut };
}
