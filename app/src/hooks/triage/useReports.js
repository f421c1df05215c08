import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { cursorPaging } from "../../api/paging";
import { fetchReportCounts, fetchReports } from "../../api/reports";

// A live update reloads every page in view, so a long list should be made of few.
const LATER_PAGE = 100;

/** Pages of reports for any filter of GET /reports. Searches are not kept on the device. */
export function useReports(filter, options) {
  return useInfiniteQuery({
    queryKey: ["reports", "list", filter],
    queryFn: ({ pageParam, signal }) =>
      fetchReports(
        { ...filter, ...(pageParam && { cursor: pageParam, limit: LATER_PAGE }) },
        signal,
      ),
    meta: { persist: !filter.q },
    ...cursorPaging,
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
