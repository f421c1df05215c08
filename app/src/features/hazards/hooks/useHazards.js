import { useInfiniteQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { fetchHazards } from "../api/hazards";

export const useHazards = (search) =>
  useInfiniteQuery({
    queryKey: ["analytics", "hazards", search],
    meta: { persist: false },
    ...pagedBy((page, signal) => fetchHazards({ ...search, ...page }, signal)),
  });
