import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchReminders, sendNothingToReport } from "../../api/reminders";
import { applyUnsent } from "../../helpers/reminders";
import { useSentLocally } from "../reporting/useSentLocally";

// Nothing announces the start of a lead time.
const REFRESH_EVERY_MS = 15 * 60 * 1000;

/** `shown` is for Home and `open` for the PushGateway; both are undefined until first loaded. */
export function useReminders() {
  const query = useQuery({
    queryKey: ["reminders"],
    queryFn: fetchReminders,
    refetchInterval: REFRESH_EVERY_MS,
  });
  const unsent = useSentLocally();
  const { data, dataUpdatedAt: loadedAt, errorUpdatedAt: lastFailedAt } = query;
  const lists = useMemo(
    () => data && applyUnsent(data, unsent, { loadedAt, now: lastFailedAt }),
    [data, unsent, loadedAt, lastFailedAt],
  );
  return { query, ...lists };
}

export function useNothingToReport() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: sendNothingToReport,
    onSettled: () => client.invalidateQueries({ queryKey: ["reminders"] }),
  });
}
