import { useInfiniteQuery } from "@tanstack/react-query";
import { fetchActions } from "../../api/actions";
import { cursorPaging } from "../../api/paging";

/** Pages of actions for any filter of GET /actions. */
export const useActions = (filter, options) =>
  useInfiniteQuery({
    queryKey: ["actions", "list", filter],
    queryFn: ({ pageParam, signal }) => fetchActions({ ...filter, cursor: pageParam }, signal),
    ...cursorPaging,
    ...options,
  });
