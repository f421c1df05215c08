import { tokenPair } from "@osr/domain/accounts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { durableStorage } from "../helpers/durableStorage";
import { clearLog, logError } from "../helpers/log";
import { fixedServer } from "../helpers/server";
import { cacheKey, eraseStorage, SESSION_KEY } from "../helpers/storage";
import { upgradeStorage } from "../helpers/upgradeStorage";
import { serverChosen, sessionBegan, sessionEnded } from "../redux/session";
import { currentSession, store } from "../redux/store";
import { ApiError } from "./errors";
import { tokenStore } from "./tokenStore";
import { send } from "./transport";

/**
 * The current sign-in, as `{ server, tokens, renewal }`. A request only ever uses the grant under
 * which it began. `tokens` is null until the keychain has been read, and `renewal` is the promise
 * of a refresh that is under way.
 */
let grant = null;

export const currentGrant = () => grant;

const remember = (record) => durableStorage.setItem(SESSION_KEY, JSON.stringify(record));

/** Picks up where the last user left off, with no request, so that the app starts offline. */
export async function restoreSession() {
  await upgradeStorage().catch((error) => logError("upgrading storage", error));
  const saved = JSON.parse(await durableStorage.getItem(SESSION_KEY).catch(() => null)) ?? {};
  const server = fixedServer() ?? saved.server ?? null;
  grant = saved.signedIn ? { server, tokens: null } : null;
  store.dispatch(serverChosen(server));
  store.dispatch(grant ? sessionBegan({ userId: saved.userId }) : sessionEnded());
}

/** Follows a sign-in or sign-out in another tab of the same browser. */
export const watchSession = () =>
  durableStorage.watch(async (key) => {
    if (key !== SESSION_KEY) return;
    const before = cacheKey(currentSession());
    await restoreSession();
    // This tab may have saved its cache again after the other one removed it.
    if (before !== cacheKey(currentSession())) await AsyncStorage.removeItem(before);
  });

export async function beginSession(server, { accessToken, refreshToken, user }) {
  const tokens = { accessToken, refreshToken };
  await tokenStore.save(tokens);
  grant = { server, tokens };
  await identify(user?.id ?? null);
}

export async function identify(userId) {
  const { server } = grant;
  await remember({ server, userId, signedIn: true });
  store.dispatch(sessionBegan({ server, userId }));
}

/** Drafts and queued reports stay, under their user's prefix. `reason` shows on the sign-in screen. */
export async function endSession(reason) {
  const session = currentSession();
  grant = null;
  const forgetting = Promise.allSettled([
    tokenStore.clear(),
    clearLog(),
    remember({ server: session.server }),
    AsyncStorage.removeItem(cacheKey(session)),
  ]);
  store.dispatch(sessionEnded(reason));
  await forgetting;
}

/** A keychain can fail for a while, as on a locked phone. That fails one request, not the session. */
export async function tokensOf(ownGrant) {
  if (ownGrant.tokens) return ownGrant.tokens;
  const stored = await tokenStore.load().catch((cause) => {
    logError("reading the keychain", cause);
    throw new ApiError("keychain", { cause });
  });
  return (ownGrant.tokens ??= stored);
}

/**
 * Returns the grant's access token, after refreshing it if it is the refused token `stale`.
 * Requests that are refused at the same time share one refresh.
 */
export async function renewToken(ownGrant, stale) {
  await tokensOf(ownGrant);
  if (ownGrant.tokens.accessToken !== stale) return ownGrant.tokens.accessToken;
  ownGrant.renewal ??= refresh(ownGrant).finally(() => {
    ownGrant.renewal = null;
  });
  return ownGrant.renewal;
}

/** The account may have been deleted from another device, or from this one with the reply lost. */
async function endRefusedSession({ status, code }) {
  if (code !== "account_deleted") return endSession(status === 403 ? "deactivated" : "expired");
  const session = currentSession();
  await endSession("deleted");
  await eraseStorage(session).catch((error) => logError("erasing a deleted account", error));
}

async function refresh(ownGrant) {
  const { refreshToken } = ownGrant.tokens;
  try {
    const { userId, ...tokens } = await send({
      server: ownGrant.server,
      method: "post",
      url: "/auth/refresh",
      data: { refreshToken },
      schema: tokenPair,
    });
    // The cookie can belong to someone who has since signed in from another tab.
    const expected = currentSession().userId ?? userId;
    if (ownGrant !== grant || userId !== expected) throw new ApiError("unauthorized");
    await tokenStore.save(tokens);
    ownGrant.tokens = tokens;
    return tokens.accessToken;
  } catch (error) {
    // Only the server's own refusal ends a session. After anything else the old token is tried again.
    if (!["unauthorized", "refused", "validation"].includes(error.kind)) throw error;
    if (ownGrant === grant) await endRefusedSession(error);
    throw new ApiError("unauthorized");
  }
}
