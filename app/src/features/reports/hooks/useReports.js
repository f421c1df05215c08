import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { fetchReportCounts, fetchReports } from "../api/reports";

/** Pages of reports for any filter of GET /reports. Searches are not kept on the device. */
export function useReports(filter, options) {
  return useInfiniteQuery({
    queryKey: ["reports", "list", filter],
    meta: { persist: !filter.q },
    ...pagedBy((page, signal) => fetchReports({ ...filter, ...page }, signal)),
    ...options,
  });
}

/** How many reports match a filter, by status. */
export function useReportCounts(filter) {
  return useQuery({
    queryKey: ["reports", "counts", filter],
    queryFn: () => fetchReportCounts(filter),
    placeholderData: keepPreviousData,
  });
}
