import { useIsFocused } from "@react-navigation/native";
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { toast } from "../../../components";
import { fetchAnswerFigures, fetchCheck, fetchCheckFigures, fetchChecks } from "../api/checks";
import { MOST_PRINTED, printChecks } from "../lib/printChecks";

export const useChecks = (filter) =>
  useInfiniteQuery({
    queryKey: ["checks", "list", filter],
    meta: { persist: false },
    ...pagedBy((page, signal) => fetchChecks({ ...filter, ...page }, signal)),
  });

export const useCheck = (id) =>
  useQuery({ queryKey: ["checks", "one", id], queryFn: () => fetchCheck(id) });

const useFigures = (name, fetchFigures, filter, enabled) =>
  useQuery({
    queryKey: ["analytics", name, filter],
    queryFn: ({ signal }) => fetchFigures(filter, signal),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
    enabled,
  });

export const useCheckFigures = (filter) => useFigures("checks", fetchCheckFigures, filter, true);

export const useAnswerFigures = (filter) =>
  useFigures("answers", fetchAnswerFigures, filter, Boolean(filter.templateId));

/** `mutate({ filter, scope })` prints the newest checks that the filter picks. */
export const usePrintChecks = () =>
  useMutation({
    async mutationFn({ filter, scope }) {
      const checks = [];
      let cursor;
      do {
        const page = await fetchChecks({ ...filter, limit: 100, cursor });
        checks.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor && checks.length < MOST_PRINTED);
      await printChecks({ checks, scope, isCut: Boolean(cursor) });
    },
    onError: (error) => toast.error(error),
  });
