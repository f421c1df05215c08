import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useForChosen } from "../../../hooks/useChoice";
import { addAction, addNoFix, addSpotFix, changeAction, fetchAction } from "../api/actions";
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

export const useAddAction = (reportId) =>
  useFollowUpStep(
    (body, clientId) => addAction(reportId, { ...body, clientId }),
    actionKey,
    ({ id, changes }) => changeAction(id, changes),
  );

/** What is recorded as done can no longer be changed, so there is nothing to amend. */
export const useAddSpotFix = (reportId) =>
  useFollowUpStep((body, clientId) => addSpotFix(reportId, { ...body, clientId }), actionKey);

export const useAddNoFix = (reportId) =>
  useFollowUpStep((body, clientId) => addNoFix(reportId, { ...body, clientId }), actionKey);

export const useChangeAction = (id) => useFollowUpStep((body) => changeAction(id, body), actionKey);

export const useGiveChosen = (choice) =>
  useForChosen(choice, ({ id }, ownerId) => changeAction(id, { ownerId }), ["actions", "reports"]);
