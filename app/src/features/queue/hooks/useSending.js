import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { onServerBack } from "../../../api/connection";
import { durableStorage } from "../../../helpers/durableStorage";
import { useOwnReports } from "../../reports";
import { afterReportSent, isQueued, queuedPhotos } from "../lib/records";
import { useLocalReports, useOutbox } from "./useOutbox";

const REREAD_EVERY_MS = 10_000;
const IN_BACKGROUND = { refetchIntervalInBackground: true, meta: { persist: false } };

/**
 * Runs a lane (see lib/lane.js) as a query whose data is the time to wait before the next run.
 * React-query then runs it when there is work, on reconnecting, on coming back to the app, and on a
 * timer. Unlike a mutation, it keeps nothing in memory that would be lost if the app were closed.
 */
const useLane = (name, lane, enabled) =>
  useQuery({
    ...IN_BACKGROUND,
    queryKey: ["outbox", name],
    queryFn: lane.run,
    enabled,
    refetchInterval: ({ state }) => state.data,
  });

/**
 * A report is marked as failed after five lost replies, although the server may have stored it.
 * Once it appears in the user's own list, it is treated as sent.
 */
function useSettleArrived(outbox, records) {
  const pages = useOwnReports().data?.pages;
  useEffect(() => {
    const failed = (record) => record?.syncState === "failed";
    const listed = pages?.flatMap(({ items }) => items) ?? [];
    for (const { clientId } of records.filter(failed)) {
      const report = listed.find((each) => each.clientId === clientId);
      const settle = (stored) => (failed(stored) ? afterReportSent(stored, report) : stored);
      if (report) outbox.change(clientId, settle).catch(() => {});
    }
  }, [outbox, records, pages]);
}

/** Reads the outbox and keeps emptying it. */
export function useSending() {
  const { outbox, lanes, endRests } = useOutbox();
  const { records, unreadable } = useLocalReports();

  useEffect(() => durableStorage.watch(outbox.noticeKey), [outbox]);
  useEffect(
    () =>
      onServerBack(() => {
        endRests();
        for (const lane of Object.values(lanes)) lane.run();
      }),
    [lanes, endRests],
  );
  useQuery({
    ...IN_BACKGROUND,
    queryKey: ["outbox", "load"],
    queryFn: () => outbox.load().then(() => null),
    refetchInterval: unreadable && REREAD_EVERY_MS,
  });
  useLane("reports", lanes.reports, records.some(isQueued));
  useLane("photos", lanes.photos, records.flatMap(queuedPhotos).length > 0);
  useSettleArrived(outbox, records);
}
