import { jwtVerify, SignJWT } from "jose";
import { notSignedIn } from "../refusal.js";
import { MINUTE } from "../time.js";
import { keysOf, sameSecret } from "./keys.js";

const ACCESS_LIFE = 15 * MINUTE;

const refreshTokenOf = (keys, id, generation) =>
  `${id}.${generation}.${keys.digest("refresh", id, generation)}`;

export async function issueTokens(ctx, { id, subject, generation }) {
  const keys = await keysOf(ctx);
  const claims = ctx.config.standIn
    ? { sub: subject }
    : { sid: id, gen: generation, exp: Math.floor((ctx.now() + ACCESS_LIFE) / 1000) };
  const jwt = new SignJWT(claims).setProtectedHeader({ alg: "HS256" });
  return {
    accessToken: await jwt.sign(keys.accessKey),
    refreshToken: refreshTokenOf(keys, id, generation),
  };
}

/** The claims of a live access token: `sid` names its session, or `sub` a stand-in's identity. */
export async function readAccessToken(ctx, token) {
  const { verifiedTokens, accessKey } = await keysOf(ctx);
  let claims = verifiedTokens.get(token);
  if (!claims) {
    const options = { algorithms: ["HS256"], currentDate: new Date(ctx.now()) };
    const verified = await jwtVerify(token, accessKey, options).catch(() => null);
    if (!verified) throw notSignedIn();
    claims = verified.payload;
    verifiedTokens.set(token, claims);
  }
  if (claims.exp * 1000 <= ctx.now()) throw notSignedIn();
  return claims;
}

/** The session and generation that a refresh token names, or null if it is not ours. */
export async function readRefreshToken(ctx, token) {
  const [id, generation] = token.split(".");
  const genuine = sameSecret(token, refreshTokenOf(await keysOf(ctx), id, generation));
  return genuine ? { id, generation: Number(generation) } : null;
}
