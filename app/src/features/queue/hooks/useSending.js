import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { getPendingResultAsync } from "expo-image-picker";
import { useEffect } from "react";
import { photoFiles } from "../../photos";
import { useOwnReports } from "../../reports";
import { afterReportSent, queuedPhotos } from "../lib/records";
import { sweepPhotos } from "../lib/sweepPhotos";
import { watchOtherTabs } from "../lib/watchOtherTabs";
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

/** A report can fail by losing five replies. Once one's own list shows it, it needs no Retry. */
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
  const { outbox, lanes } = useOutbox();
  const { records, unreadable } = useLocalReports();

  useEffect(() => watchOtherTabs(outbox.noticeKey), [outbox]);
  useQuery({
    ...IN_BACKGROUND,
    queryKey: ["outbox", "load"],
    queryFn: () => outbox.load().then(() => null),
    refetchInterval: unreadable && REREAD_EVERY_MS,
  });
  useLane(
    "reports",
    lanes.reports,
    records.some(({ syncState }) => syncState === "pending"),
  );
  useLane("photos", lanes.photos, records.flatMap(queuedPhotos).length > 0);
  useSettleArrived(outbox, records);
}

/** For as long as one user is signed in. What fails here is done at the next start. */
export function usePhotoCleanup() {
  useEffect(() => {
    sweepPhotos({ storage: AsyncStorage, files: photoFiles }).catch(() => {});
    // A photo that Android kept while it closed the app must not turn up in the next user's form.
    return () => void Promise.allSettled([getPendingResultAsync()]);
  }, []);
}
