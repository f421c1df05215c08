import { useEffect } from "react";
import { useMarkRead } from "./useNotifications";

/** Marks the notifications about a report or an action as read, on opening it. */
export function useMarkSeen({ reportId, actionId }) {
  const { mutate } = useMarkRead();
  useEffect(() => mutate({ reportId, actionId }), [mutate, reportId, actionId]);
}
