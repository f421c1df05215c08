import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { useOnline } from "../../../hooks/useOnline";
import { useChecklists } from "../../forms";
import { useSentLocally } from "../../queue";
import { fetchReminders, keepNothingToReport } from "../api/reminders";
import { applyUnsent, withoutAnswered } from "../lib/reminders";

// Nothing announces the start of a lead time.
const REFRESH_EVERY_MS = 15 * 60 * 1000;
const queryKey = ["reminders"];

/** `shown` is for Home and `open` for the PushGateway; both are undefined until first loaded. */
export function useReminders() {
  const query = useQuery({
    queryKey,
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

/**
 * Answers a reminder without its form, also offline. For a checklist that is not "Nothing to
 * report" but that the user is `off` today. It thanks them, or else says `message`.
 */
export function useNothingToReport(templateId, message) {
  const off = useChecklists().some(({ id }) => id === templateId);
  const { t } = useTranslation("reminders");
  const online = useOnline();
  const client = useQueryClient();
  const thanks = off ? t("checking:off.noted") : t(online ? "thanks" : "thanksOffline");
  const answering = useMutation({
    async mutationFn(reminder) {
      await keepNothingToReport(reminder.id, { off });
      await client.cancelQueries({ queryKey });
      const { data, dataUpdatedAt } = client.getQueryState(queryKey);
      client.setQueryData(queryKey, withoutAnswered(data, reminder), { updatedAt: dataUpdatedAt });
      client.invalidateQueries({ queryKey });
    },
    onSuccess: () => toast.success(message ?? thanks),
    onError: (error) => toast.error(error),
  });
  return { ...answering, off };
}
