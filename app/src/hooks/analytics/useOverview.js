import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { fetchOverview, fetchRecords } from "../../api/analytics";
import { cursorPaging } from "../../api/paging";

export const useOverview = (filter) =>
  useQuery({
    queryKey: ["analytics", "overview", filter],
    queryFn: ({ signal }) => fetchOverview(filter, signal),
    placeholderData: keepPreviousData,
  });

export const useRecords = (kind, query) =>
  useInfiniteQuery({
    queryKey: ["analytics", kind, query],
    queryFn: ({ pageParam, signal }) => fetchRecords(kind, { ...query, cursor: pageParam }, signal),
    meta: { persist: false },
    ...cursorPaging,
  });
