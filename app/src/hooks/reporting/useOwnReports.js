import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { fetchReport, fetchReports } from "../../api/reports";
import { reportKey } from "../triage/useReport";
import { useReportCounts, useReports } from "../triage/useReports";

const MINE = { mine: true };
const KEPT_IN_FULL = 10;
const receiptKey = (clientId) => ["receipt", clientId];

export const useOwnReports = () => useReports(MINE);

/** Loads one's own list and its newest reports in full, so that they open offline. */
export function useOwnReportsAhead() {
  const client = useQueryClient();
  const newest = useOwnReports().data?.pages[0].items;
  useEffect(() => {
    for (const { id } of newest?.slice(0, KEPT_IN_FULL) ?? []) {
      const queryKey = reportKey(id);
      if (!client.getQueryData(queryKey))
        client.prefetchQuery({ queryKey, queryFn: () => fetchReport(id) });
    }
  }, [client, newest]);
}

export const useOwnCounts = () => useReportCounts(MINE);

/** The id that the server gave a report which has left the device; null if it has no such report. */
export const useSentReportId = (clientId, { enabled }) =>
  useQuery({
    queryKey: receiptKey(clientId),
    async queryFn() {
      const { items } = await fetchReports({ ...MINE, limit: 100 });
      return items.find((report) => report.clientId === clientId)?.id ?? null;
    },
    enabled,
    staleTime: Infinity,
    meta: { persist: false },
  });

/** Shows a report as sent at once, even if the connection drops before the lists are read again. */
export function cacheSentReport(client, report) {
  client.setQueryData(receiptKey(report.clientId), report.id);
  client.setQueryData(reportKey(report.id), report);
  client.setQueryData(["reports", "list", MINE], (list) => {
    if (!list) return undefined;
    const [first, ...later] = list.pages;
    const others = first.items.filter(({ id }) => id !== report.id);
    return { ...list, pages: [{ ...first, items: [report, ...others] }, ...later] };
  });
}
