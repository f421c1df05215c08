import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { pagedBy } from "../../../api/paging";
import { toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";
import { entryKey, fetchEntries, reportOnBoardKey } from "../../board";
import { fetchEntry, saveEntry, takeDown } from "../api/entries";
import { printNotice } from "../lib/printNotice";

const changes = ["board", "reports"];

export const useEntryList = (filter) =>
  useInfiniteQuery({
    queryKey: ["board", "list", filter],
    ...pagedBy((page, signal) => fetchEntries({ ...filter, ...page }, signal)),
  });

/** An entry that a list on the device holds shows at once, and so opens offline. */
export function useEntry(id) {
  const client = useQueryClient();
  const listed = () =>
    client
      .getQueriesData({ queryKey: ["board"] })
      .flatMap(([, data]) => data?.pages?.flatMap(({ items }) => items) ?? data ?? [])
      .find((entry) => entry.id === id);
  return useQuery({
    queryKey: entryKey(id),
    queryFn: () => fetchEntry(id),
    initialData: listed,
    initialDataUpdatedAt: 0,
  });
}

export function useSaveEntry() {
  const client = useQueryClient();
  return useWrite(saveEntry, {
    changes,
    amend: (saved) => saveEntry({ ...saved.changes, id: saved.id }),
    onSuccess: (entry) => client.setQueryData(entryKey(entry.id), entry),
  });
}

export function useTakeDown({ id, reportId }) {
  const client = useQueryClient();
  const none = { entry: null, chosen: null, agreement: null };
  return useWrite(() => takeDown(id), {
    changes,
    onSuccess: () => client.setQueryData(reportOnBoardKey(reportId), none),
  });
}

/** Takes the area to print, or nothing for all of them. */
export function usePrintNotice() {
  const { org } = useMe();
  return useMutation({ mutationFn: (area) => printNotice(org, area), onError: toast.error });
}
