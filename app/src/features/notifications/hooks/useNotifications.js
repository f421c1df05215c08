import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { pagedBy } from "../../../api/paging";
import { fetchNotifications, fetchUnread, markRead } from "../api/notifications";

export const useNotifications = () =>
  useInfiniteQuery({ queryKey: ["notifications", "list"], ...pagedBy(fetchNotifications) });

export function useUnreadCount() {
  const query = useQuery({
    queryKey: ["notifications", "unread"],
    queryFn: fetchUnread,
    staleTime: 30_000,
  });
  return query.data?.count ?? 0;
}

/** Takes `{ id }`, `{ reportId }`, `{ reportId, actionId }`, or `{}` for all. */
export function useMarkRead() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: markRead,
    onSuccess(unread) {
      client.setQueryData(["notifications", "unread"], unread);
      client.invalidateQueries({ queryKey: ["notifications", "list"] });
    },
  });
}

/** Marks the notifications about a report or an action as read, on opening it. */
export function useMarkSeen({ reportId, actionId }) {
  const { mutate } = useMarkRead();
  useEffect(() => mutate({ reportId, actionId }), [mutate, reportId, actionId]);
}
