import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { fetchOverview, fetchRecords } from "../api/analytics";

/** A tab that is not in sight stays mounted. It asks for nothing then, and reloads on coming back. */
export const useOverview = (filter) =>
  useQuery({
    queryKey: ["analytics", "overview", filter],
    queryFn: ({ signal }) => fetchOverview(filter, signal),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

export const useRecords = (kind, query) =>
  useInfiniteQuery({
    queryKey: ["analytics", kind, query],
    meta: { persist: false },
    ...pagedBy((page, signal) => fetchRecords(kind, { ...query, ...page }, signal)),
  });
