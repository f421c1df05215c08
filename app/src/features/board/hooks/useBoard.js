import { useQuery, useQueryClient } from "@tanstack/react-query";
import { toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";
import {
  answerAboutPhotos,
  fetchEntries,
  fetchPlans,
  fetchReportOnBoard,
  saveMeToo,
} from "../api/board";

const PLANS = ["board", "plans"];
const FIXES_ON_HOME = 2;

export const entryKey = (id) => ["board", "entry", id];
export const reportOnBoardKey = (id) => ["reports", "board", id];

/** The board is an extra on the screens that use this, so until it loads it reads as empty. */
function useEntries(queryKey, queryFn) {
  const enabled = !useMe().user.guest;
  return useQuery({ queryKey, queryFn, enabled, staleTime: 30_000 }).data ?? [];
}

export const useLatestFixes = () =>
  useEntries(["board", "latest"], async () => {
    const page = await fetchEntries({ state: "fixed", limit: FIXES_ON_HOME });
    return page.items;
  });

/** Those of every area at once, so that a form can show any area's offline. */
export const usePlans = () => useEntries(PLANS, fetchPlans);

/** Takes true to follow the entry, and false to stop. */
export function useMeToo(id) {
  const client = useQueryClient();
  return useWrite((meToo) => saveMeToo(id, meToo), {
    changes: ["board"],
    onSuccess(saved) {
      client.setQueryData(entryKey(id), saved);
      client.setQueryData(PLANS, (plans) => plans?.map((plan) => (plan.id === id ? saved : plan)));
    },
    onError: toast.error,
  });
}

export const useReportOnBoard = (id) =>
  useQuery({ queryKey: reportOnBoardKey(id), queryFn: () => fetchReportOnBoard(id) });

export function usePhotoAnswer(reportId) {
  const client = useQueryClient();
  return useWrite((answer) => answerAboutPhotos(reportId, answer), {
    changes: ["board", "reports"],
    onSuccess: (saved) => client.setQueryData(reportOnBoardKey(reportId), saved),
    onError: toast.error,
  });
}
