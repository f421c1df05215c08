import { can } from "@osr/domain/access";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMe } from "../../../hooks/useMe";
import { useUnreadCount } from "../../notifications";
import { noteAsked, wasAsked } from "../lib/device";
import { pushGateway } from "../lib/gateway";
import { useReminders } from "./useReminders";

async function checkPermission(needed) {
  const askedBefore = await wasAsked();
  const ask = needed && !askedBefore;
  if (ask) await noteAsked();
  const token = await pushGateway.register({ ask });
  const canAsk = await pushGateway.canAsk();
  return { token, canAsk, denied: !token && (ask || askedBefore || !canAsk) };
}

/**
 * Whether this device may ring. The system's prompt comes up by itself once, when there is first
 * something to ring for; after that only through `allow`, which is null where nothing can be done.
 * `remedy` names the text that says what to do about a refusal.
 */
export function usePushPermission() {
  const { user } = useMe();
  const { open } = useReminders();
  const hasNews = useUnreadCount() > 0;
  const needed = user.pushEnabled && (open?.length > 0 || hasNews || can(user, "triage"));
  const { data, refetch } = useQuery({
    queryKey: ["push", needed],
    queryFn: () => checkPermission(needed),
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });

  async function ask() {
    await Promise.all([pushGateway.register(), noteAsked()]);
    await refetch();
  }

  const allow = data?.canAsk ? ask : pushGateway.openSettings;
  const byHand = pushGateway.available ? "browser" : "unavailable";
  return { ...data, settled: Boolean(data), allow, remedy: allow ? "allow" : byHand };
}
