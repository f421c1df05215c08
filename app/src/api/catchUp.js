import { outdates, stampOf } from "@osr/domain/live";
import { focusManager } from "@tanstack/react-query";

/** Queries about the device, or about what never changes. All others follow the server's signals. */
const NOT_FOLLOWED = [
  "device",
  "health",
  "module",
  "outbox",
  "photos",
  "push",
  "signInOptions",
  "signOut",
  "starters",
];

/**
 * These queries are costly for the server, so the app pauses after reloading one. The longer the
 * reload took, the longer the pause is.
 */
const COSTLY = ["analytics", "similarCount"];
const LEAST_REST_MS = 5000;
const REST_FOR_EACH_MS = 10;

// A write's reply and its signal come together. With this wait they cause one reload, not two.
const GATHER_MS = 50;

const FAILURES_WHILE_ONLINE = ["server", "timeout", "malformed", "rateLimited"];

const isFollowed = ({ queryKey }) => !NOT_FOLLOWED.includes(queryKey[0]);
const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

async function reloadOnce(client, resource) {
  const filters = { queryKey: [resource] };
  const costly = COSTLY.includes(resource);
  // While the app is in the background, the query is only marked as stale. It reloads when the app
  // comes to the front.
  const unseen = costly && !focusManager.isFocused();
  const began = performance.now();
  await client.invalidateQueries(
    { ...filters, refetchType: unseen ? "none" : "active" },
    { cancelRefetch: false },
  );
  if (costly) await pause(Math.max(LEAST_REST_MS, REST_FOR_EACH_MS * (performance.now() - began)));
}

const reloadsOf = new WeakMap();

/**
 * Reloads a resource. A request to reload that comes meanwhile does not cancel the load, which on a
 * slow connection might then never finish. It causes one more load afterwards.
 */
async function reload(client, resource) {
  if (!reloadsOf.has(client)) reloadsOf.set(client, new Map());
  const askedAgain = reloadsOf.get(client);
  const running = askedAgain.has(resource);
  askedAgain.set(resource, true);
  if (running) return;
  await pause(GATHER_MS);
  while (askedAgain.get(resource)) {
    // A load under way may have been answered before the change, so it is only waited for.
    const underWay = { queryKey: [resource], fetchStatus: "fetching" };
    await client.refetchQueries(underWay, { cancelRefetch: false });
    askedAgain.set(resource, false);
    await reloadOnce(client, resource);
  }
  askedAgain.delete(resource);
}

function reloadWhere(client, test) {
  const queries = client.getQueryCache().findAll({ predicate: isFollowed }).filter(test);
  for (const resource of new Set(queries.map(({ queryKey }) => queryKey[0]))) {
    reload(client, resource);
  }
}

/** Reloads whatever these signals make out of date. */
export const catchUp = (client, signals) =>
  reloadWhere(client, ({ queryKey }) => signals.some((signal) => outdates(signal, queryKey[0])));

/** Reloads everything. Use it when signals may have been missed. */
export const catchUpOnAll = (client) => reloadWhere(client, () => true);

/**
 * Whether a query is on screen with data that could not be reloaded, although the device is online.
 */
const isBehind = (query) =>
  FAILURES_WHILE_ONLINE.includes(query.state.error?.kind) &&
  query.state.data !== undefined &&
  isFollowed(query) &&
  query.isActive();

export const isAnyBehind = (client) => client.getQueryCache().getAll().some(isBehind);

export const catchUpOnFailed = (client) => reloadWhere(client, isBehind);

/**
 * When the stamp in `me` changes (see `stampOf`), this forgets every reply that is neither on
 * screen nor named in `kept`, and reloads the rest. It returns a function that says whether a
 * query's data is still from before the change.
 */
export function followStamp(client, kept) {
  const cache = client.getQueryCache();
  const updatesAtChange = new WeakMap();
  let known;
  cache.subscribe(({ query: { queryKey, state } }) => {
    if (queryKey[0] !== "me" || !state.data?.user) return;
    const before = known;
    known = stampOf(state.data);
    if (!before || before === known) return;
    for (const query of cache.findAll({ predicate: isFollowed })) {
      if (kept.includes(query.queryKey[0])) continue;
      if (query.getObserversCount() === 0) cache.remove(query);
      else updatesAtChange.set(query, query.state.dataUpdateCount);
    }
    reloadWhere(client, (query) => query.queryKey[0] !== "me");
  });
  return (query) => updatesAtChange.get(query) === query.state.dataUpdateCount;
}
