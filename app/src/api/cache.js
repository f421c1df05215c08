import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { cacheKey } from "../helpers/storage";
import { currentSession } from "../redux/store";
import { followStamp } from "./catchUp";

const DAY_MS = 24 * 60 * 60 * 1000;
// Android reads about 2 MB a value and keeps 6 MB in all, most of which is for unsent reports.
const MOST_CHARACTERS = 500_000;
const MOST_PAGES = 2;
const SAVE_AFTER_MS = 250;
// Reporting offline depends on these queries, so they are the last to be dropped.
const ESSENTIAL = ["me", "templates", "areas", "privacyNotice"];
// Change it when a cached reply changes shape.
const CACHE_VERSION = "1";

const isWorthSaving = ({ state, meta }) =>
  state.data !== undefined && state.error?.kind !== "refused" && meta?.persist !== false;

/** A query client and its saved copy, for one user. */
export function createUserCache(session) {
  const client = new QueryClient({
    defaultOptions: {
      // "always": with no connection a request fails and says so, instead of pausing behind a spinner.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        gcTime: DAY_MS,
        retry: (failures, error) => failures < 1 && error.kind === "server",
      },
      mutations: { networkMode: "always" },
      hydrate: { queries: { gcTime: DAY_MS } },
    },
  });
  const persister = createPersister(session);
  const predatesStamp = followStamp(client, ESSENTIAL);
  const dehydrateOptions = {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) => isWorthSaving(query) && !predatesStamp(query),
  };
  return {
    client,
    persistOptions: { persister, dehydrateOptions, maxAge: Infinity, buster: CACHE_VERSION },
  };
}

// react-query's own persister throttles by the date, so it stops saving when the clock is set back.
function createPersister(session) {
  const key = cacheKey(session);
  const serialize = createSerializer();
  let latest;
  let saving = null;

  async function saveSoon() {
    await new Promise((resolve) => setTimeout(resolve, SAVE_AFTER_MS));
    saving = null;
    // The user may have signed out meanwhile.
    if (!session.userId || key !== cacheKey(currentSession())) return;
    // If the disk is full, only the offline copy is lost, so the error is ignored.
    await AsyncStorage.setItem(key, serialize(latest)).catch(() => {});
  }

  return {
    persistClient(saved) {
      latest = saved;
      return (saving ??= saveSoon());
    },
    restoreClient: async () => JSON.parse(await AsyncStorage.getItem(key)),
    removeClient: () => AsyncStorage.removeItem(key),
  };
}

const rank = ({ queryKey }) =>
  ESSENTIAL.includes(queryKey[0]) ? ESSENTIAL.indexOf(queryKey[0]) : ESSENTIAL.length;

/** Turns the cache into text that fits the device. Only what changed since last time is redone. */
function createSerializer() {
  let known = new Map();

  function entryFor(query) {
    const { data, dataUpdatedAt } = query.state;
    const old = known.get(query.queryHash);
    if (old?.data === data && old.dataUpdatedAt === dataUpdatedAt) return old;
    return { data, dataUpdatedAt, text: JSON.stringify(forSaving(query)) };
  }

  return ({ buster, timestamp, clientState }) => {
    const byWorth = [...clientState.queries].sort(
      (a, b) => rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    );
    known = new Map(byWorth.map((query) => [query.queryHash, entryFor(query)]));
    let room = MOST_CHARACTERS;
    const fitting = [...known.values()].filter(({ text }) => {
      if (text.length > room) return false;
      room -= text.length;
      return true;
    });
    const state = `{"mutations":[],"queries":[${fitting.map(({ text }) => text).join()}]}`;
    return `{"buster":${JSON.stringify(buster)},"timestamp":${timestamp},"clientState":${state}}`;
  };
}

/**
 * Keeps the first pages of a list. A page that was not reloaded may hold rows that have since been
 * removed, so the saved list ends before it.
 */
function firstPages({ pages, pageParams }) {
  const end = pages.findIndex((page, index) => index === MOST_PAGES || page.outdated);
  return end < 0
    ? { pages, pageParams }
    : { pages: pages.slice(0, end), pageParams: pageParams.slice(0, end) };
}

/** Prepares a query for saving. It keeps the last good data, even if the latest request failed. */
function forSaving({ state, ...query }) {
  const data = state.data?.pageParams ? firstPages(state.data) : state.data;
  const settled = { status: "success", fetchStatus: "idle", error: null, fetchFailureReason: null };
  return { ...query, state: { ...state, ...settled, data, isInvalidated: true } };
}
