import { useInfiniteQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { fetchActions } from "../api/actions";

/** Pages of actions for any filter of GET /actions. */
export const useActions = (filter, options) =>
  useInfiniteQuery({
    queryKey: ["actions", "list", filter],
    ...pagedBy((page, signal) => fetchActions({ ...filter, ...page }, signal)),
    ...options,
  });
