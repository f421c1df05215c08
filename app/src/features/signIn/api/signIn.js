import { signedIn, signInOptions } from "@osr/domain/accounts";
import { posterPlace } from "@osr/domain/guests";
import { z } from "zod";
import { beginSession, currentGrant, endSession, tokensOf } from "../../../api/session";
import { tokenStore } from "../../../api/tokenStore";
import { send } from "../../../api/transport";

const health = z.object({ standIn: z.boolean(), sendsMail: z.boolean().default(true) });
const SIGN_OUT_WAIT_MS = 4000;

export const fetchHealth = (server) => send({ server, url: "/health", schema: health });

export const fetchSignInOptions = (server) =>
  send({ server, url: "/auth/options", schema: signInOptions });

export const fetchPosterPlace = ({ server, key }) =>
  send({ server, url: "/auth/guest", params: { key }, schema: posterPlace });

export const requestCode = ({ server, email }) =>
  send({ server, method: "post", url: "/auth/code", data: { email }, schema: null });

let revoking = null;

function revoke(server, refreshToken) {
  const request = { server, method: "post", url: "/auth/sign-out", data: { refreshToken } };
  revoking ??= send({ ...request, schema: null, timeout: SIGN_OUT_WAIT_MS }).finally(() => {
    revoking = null;
  });
  return revoking;
}

async function signInAt(url, { server, ...credentials }) {
  // In a browser, a late reply to the last sign-out would clear the new cookies.
  await revoking?.catch(() => {});
  const data = { ...credentials, ...tokenStore.delivery };
  const reply = await send({ server, method: "post", url, data, schema: signedIn });
  await beginSession(server, reply);
}

export const signIn = (credentials) => signInAt("/auth/verify", credentials);
export const signInAsGuest = (poster) => signInAt("/auth/guest", poster);

/** The device forgets the session at once, whether or not the server hears of it. */
export async function signOut() {
  const grant = currentGrant();
  if (!grant) return;
  const { refreshToken } = await tokensOf(grant).catch(() => ({}));
  revoke(grant.server, refreshToken).catch(() => {});
  await endSession();
}

/** Tells the server of a sign-out in this browser that it did not hear of. */
export const finishSignOut = async (server) => (tokenStore.hasRemains() ? revoke(server) : null);
