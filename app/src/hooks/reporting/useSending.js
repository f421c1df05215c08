import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { watchOtherTabs } from "../../offline/watchOtherTabs";
import { useLocalReports, useOutbox } from "./useOutbox";

const REREAD_EVERY_MS = 10_000;
const IN_BACKGROUND = { refetchIntervalInBackground: true, meta: { persist: false } };

/**
 * A lane is a query whose data is how long to wait, so react-query runs it when there is work, on
 * reconnecting, on coming back to the app, and on a timer. Unlike a mutation it holds nothing that
 * would die with the app.
 */
const useLane = (name, lane, enabled) =>
  useQuery({
    ...IN_BACKGROUND,
    queryKey: ["outbox", name],
    queryFn: lane.run,
    enabled,
    refetchInterval: ({ state }) => state.data,
  });

/** Reads the outbox and keeps emptying it. */
export function useSending() {
  const { outbox, lanes } = useOutbox();
  const { records, unreadable } = useLocalReports();
  const has = (state) => records.some(({ syncState }) => syncState === state);

  useEffect(() => watchOtherTabs(outbox.noticeKey), [outbox]);
  useQuery({
    ...IN_BACKGROUND,
    queryKey: ["outbox", "load"],
    queryFn: () => outbox.load().then(() => null),
    refetchInterval: unreadable && REREAD_EVERY_MS,
  });
  useLane("reports", lanes.reports, has("pending"));
  useLane("photos", lanes.photos, has("synced"));
}
