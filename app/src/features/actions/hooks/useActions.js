import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { fetchActionCounts, fetchActions } from "../api/actions";

/** Pages of actions for any filter of GET /actions. */
export const useActions = (filter, options) =>
  useInfiniteQuery({
    queryKey: ["actions", "list", filter],
    ...pagedBy((page, signal) => fetchActions({ ...filter, ...page }, signal)),
    ...options,
  });

/** `data.all` is null unless `handled` asks for it. */
export const useActionCounts = ({ handled = false, siteId } = {}) =>
  useQuery({
    queryKey: ["actions", "counts", handled, siteId],
    queryFn: () => fetchActionCounts({ handled, siteId }),
  });
