import { useQuery } from "@tanstack/react-query";
import { fetchReports } from "../api/reports";
import { reportKey, useReportsAhead } from "./useReport";
import { useReportCounts, useReports } from "./useReports";

const MINE = { mine: true };
const receiptKey = (clientId) => ["receipt", clientId];

export const useOwnReports = () => useReports(MINE);

/** Loads one's own list and its newest reports in full, so that they open offline. */
export const useOwnReportsAhead = () => useReportsAhead(useOwnReports().data?.pages[0].items);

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
