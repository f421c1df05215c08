import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { isAnyBehind } from "../api/catchUp";

/** Whether something that the app shows could not be reloaded, although the device is connected. */
export function useBehind() {
  const client = useQueryClient();
  const subscribe = useCallback(
    (listener) => {
      const notify = notifyManager.batchCalls(listener);
      // The cache reports every step of every query, and one that has never failed cannot matter.
      return client
        .getQueryCache()
        .subscribe(({ query }) => query.state.errorUpdateCount && notify());
    },
    [client],
  );
  return useSyncExternalStore(subscribe, () => isAnyBehind(client));
}
