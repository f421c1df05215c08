import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { newId } from "../../../helpers/newId";
import { addAction, addSpotFix, changeAction, fetchAction } from "../api/actions";
import { useFollowUpStep } from "./useFollowUpStep";

/** Query options that start an action from a list or report that held it, so it opens offline. */
function useKnownAction(id) {
  const client = useQueryClient();
  const dataOf = (queryKey) =>
    client.getQueriesData({ queryKey }).flatMap(([, data]) => data ?? []);
  function initialData() {
    const listed = dataOf(["actions", "list"]).flatMap((list) => list.pages);
    const found = [
      ...listed.flatMap((page) => page.items),
      ...dataOf(["reports", "detail"]).flatMap((report) => report.actions),
    ].find((action) => action.id === id);
    return found && { ...found, photos: [] };
  }
  return { initialData, initialDataUpdatedAt: 0 };
}

const actionKey = (id) => ["actions", "detail", id];

export function useAction(id) {
  const known = useKnownAction(id);
  return useQuery({ queryKey: actionKey(id), queryFn: () => fetchAction(id), ...known });
}

/** Every try from one screen carries the same `clientId`, so a lost reply makes no second action. */
function useAdding(send, reportId) {
  const [clientId] = useState(newId);
  return useFollowUpStep((body) => send(reportId, { ...body, clientId }), actionKey);
}

export const useAddAction = (reportId) => useAdding(addAction, reportId);

export const useAddSpotFix = (reportId) => useAdding(addSpotFix, reportId);

export const useChangeAction = (id) => useFollowUpStep((body) => changeAction(id, body), actionKey);
