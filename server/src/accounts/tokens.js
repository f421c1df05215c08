import { notSignedIn } from "../refusal.js";
import { MINUTE } from "../time.js";
import { keysOf, sameSecret } from "./keys.js";
import { latestEnd } from "./lifetime.js";

const ACCESS_LIFE = 15 * MINUTE;

/*
 * A token is two values and their digest, with dots between them. Checking one takes a few
 * microseconds and does not use Node's thread pool, where it could wait behind photos or passwords.
 */
export async function signToken(ctx, purpose, first, second) {
  const { digest } = await keysOf(ctx);
  return [first, second, digest(purpose, first, second)].join(".");
}

/** The two values of a token that this installation signed for `purpose`, or else null. */
async function readToken(ctx, purpose, token) {
  const [first, second] = token.split(".");
  return sameSecret(token, await signToken(ctx, purpose, first, second)) ? [first, second] : null;
}

export async function issueTokens(ctx, { id, accountId, generation }) {
  const access = ctx.config.standIn ? ["stand-in", accountId] : [ctx.now() + ACCESS_LIFE, id];
  return {
    accessToken: await signToken(ctx, "access", ...access),
    refreshToken: await signToken(ctx, "refresh", id, generation),
  };
}

/** The id of the session that a live access token names. On the stand-in it is an account's id. */
export async function readAccessToken(ctx, token) {
  const [expiresAt, id] = (await readToken(ctx, "access", token)) ?? [];
  const now = ctx.now();
  const lasts = Number(expiresAt) > now && Number(expiresAt) <= latestEnd(now, ACCESS_LIFE);
  if (!id || !(lasts || ctx.config.standIn)) throw notSignedIn();
  return id;
}

const SENDING = "sending";

/** A pass lasts as long as its session. It names the session as an access token does. */
export const signSendingPass = (ctx, { id, accountId }) =>
  signToken(ctx, SENDING, SENDING, ctx.config.standIn ? accountId : id);

/** Like `readAccessToken` for a sending pass. It gives nothing for any other token. */
export const readSendingPass = async (ctx, token) =>
  token.startsWith(SENDING) ? (await readToken(ctx, SENDING, token))?.[1] : undefined;

/** The session and generation that a refresh token or a cookie names, or null if it is not ours. */
export async function readRefreshToken(ctx, token, purpose = "refresh") {
  const [id, generation] = (await readToken(ctx, purpose, token)) ?? [];
  return id ? { id, generation: Number(generation) } : null;
}
