import { ApiError } from "./errors";
import { clearToRead } from "./firstReads";
import { currentGrant, renewToken } from "./session";
import { BYTES, send } from "./transport";

function requireGrant(ownGrant = currentGrant()) {
  // A request begun by one user must never go on under the next one's token.
  if (!ownGrant || ownGrant !== currentGrant()) throw new ApiError("unauthorized");
  return ownGrant;
}

/** The access token, for what does not go through `api`. Pass a token that was refused to get a new one. */
export async function accessToken(refused) {
  const ownGrant = requireGrant();
  return renewToken(ownGrant, refused);
}

let retryKey;

/**
 * Calls `begin`, and adds `key` to every request that it starts synchronously. The server uses the
 * key to recognise a write that is sent again.
 */
export function withRetryKey(key, begin) {
  retryKey = key;
  try {
    return begin();
  } finally {
    retryKey = undefined;
  }
}

async function request(given) {
  const headers = { ...given.headers, ...(retryKey && { "Idempotency-Key": retryKey }) };
  const config = { ...given, headers };
  const ownGrant = requireGrant();
  const attempt = (token) => send({ ...config, server: requireGrant(ownGrant).server, token });
  const token = await renewToken(ownGrant, undefined);
  if (config.method === "get") await clearToRead(config.url);
  try {
    return await attempt(token);
  } catch (error) {
    // A deactivated user's refresh is refused too, which ends the session.
    if (error.kind !== "unauthorized" && error.code !== "deactivated") throw error;
    return attempt(await renewToken(requireGrant(ownGrant), token));
  }
}

const withoutBody = (method) => (url, schema, options) =>
  request({ method, url, schema, ...options });
const withBody = (method) => (url, data, schema, options) =>
  request({ method, url, data: data ?? {}, schema, ...options });

/** `schema` checks the reply; `null` ignores it. `options` are axios's: params, signal, timeout, headers. */
export const api = {
  get: withoutBody("get"),
  delete: withoutBody("delete"),
  post: withBody("post"),
  put: withBody("put"),
  patch: withBody("patch"),
  bytes: (url, options) => request({ method: "get", url, schema: BYTES, ...options }),
};

/** The `post` and `put` of `api` under a token of their own, whoever is signed in. */
export function apiWithToken(server, token) {
  const sending = (method) => (url, data, schema, options) =>
    send({ server, token, method, url, data, schema, ...options });
  return { post: sending("post"), put: sending("put") };
}
