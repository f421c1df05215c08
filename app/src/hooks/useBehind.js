import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { isAnyBehind } from "../api/catchUp";

/** Whether something that the app shows could not be reloaded, although the device is connected. */
export function useBehind() {
  const client = useQueryClient();
  const subscribe = useCallback(
    (listener) => client.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [client],
  );
  return useSyncExternalStore(subscribe, () => isAnyBehind(client));
}
