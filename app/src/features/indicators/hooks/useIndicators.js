import { useIsFocused } from "@react-navigation/native";
import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { useWrite } from "../../../hooks/useWrite";
import {
  fetchAccidents,
  fetchDeadlines,
  fetchHeadcounts,
  fetchIndicators,
  fetchTargets,
  saveDeadlines,
  saveHeadcount,
  saveTargets,
} from "../api/indicators";

export const useIndicators = (filter) =>
  useQuery({
    queryKey: ["analytics", "indicators", filter],
    queryFn: ({ signal }) => fetchIndicators(filter, signal),
    subscribed: useIsFocused(),
  });

export const useAccidents = (search) =>
  useInfiniteQuery({
    queryKey: ["accidents", search],
    meta: { persist: false },
    ...pagedBy((page, signal) => fetchAccidents({ ...search, ...page }, signal)),
  });

export const useHeadcounts = (filter) =>
  useQuery({ queryKey: ["headcounts", filter], queryFn: () => fetchHeadcounts(filter) });

export const useTargets = () => useQuery({ queryKey: ["targets"], queryFn: fetchTargets });

export const useDeadlines = () =>
  useQuery({ queryKey: ["incidentDeadlines"], queryFn: fetchDeadlines });

/** Each of these writes sets a value outright, so one that was changed after a lost reply is sent again. */
const useSetting = (save, resource) =>
  useWrite(save, { changes: [resource], amend: ({ input }) => save(input) });

export const useSaveHeadcount = () => useSetting(saveHeadcount, "headcounts");
export const useSaveTargets = () => useSetting(saveTargets, "targets");
export const useSaveDeadlines = () => useSetting(saveDeadlines, "incidentDeadlines");
