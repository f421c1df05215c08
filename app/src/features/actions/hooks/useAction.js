import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { newId } from "../../../helpers/newId";
import { addAction, addSpotFix, changeAction, fetchAction } from "../api/actions";
import { useFollowUpStep } from "./useFollowUpStep";
import { useKnownAction } from "./useKnownAction";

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
