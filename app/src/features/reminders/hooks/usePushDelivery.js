import { reminder, REMINDER_EVENT } from "@osr/domain/reminders";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { openScreen } from "../../../helpers/openScreen";
import { useBeforeSignOut } from "../../../hooks/useBeforeSignOut";
import { useLiveEvent } from "../../../hooks/useLiveEvent";
import { useMe } from "../../../hooks/useMe";
import { i18n } from "../../../locales/i18n";
import { currentSession } from "../../../redux/store";
import { forgetDevice, registerDevice } from "../api/reminders";
import { useNews } from "./useNews";
import { usePushPermission } from "./usePushPermission";
import { useReminders } from "./useReminders";
import { silence } from "../lib/closedApp";
import { pushGateway } from "../lib/gateway";
import { reminderNotice } from "../lib/notices";

const REGISTER_EVERY_MS = 60 * 60 * 1000;

const sayFailed = () => toast.error(i18n.t("reminders:alarmsFailed"));

/** Keeps this device ringing for the signed-in user's reminders and news, and for nobody else's. */
export function usePushDelivery() {
  const { user } = useMe();
  const { token, settled } = usePushPermission();
  const ringing = Boolean(token) && user.pushEnabled;
  useAlarms(settled, ringing);
  useNews(user.id, ringing);
  useTaps(user.id);

  useQuery({
    queryKey: ["device", token],
    queryFn: () => registerDevice(token).then(() => token),
    enabled: Boolean(token),
    staleTime: REGISTER_EVERY_MS,
    meta: { persist: false },
  });
  useBeforeSignOut(({ deleting }) => token && !deleting && forgetDevice(token));

  useLiveEvent(REMINDER_EVENT, (payload) => {
    const { data } = reminder.safeParse(payload);
    if (ringing && data?.userId === user.id)
      pushGateway.ring(reminderNotice(data)).catch(sayFailed);
  });

  // A change of role remounts this too, and must not silence anything.
  useEffect(
    () => () => {
      if (currentSession().userId !== user.id) silence().catch(sayFailed);
    },
    [user.id],
  );
}

function useAlarms(settled, ringing) {
  const { open } = useReminders();
  const { language } = useTranslation().i18n;
  useEffect(() => {
    if (!settled || (ringing && !open)) return;
    (ringing ? pushGateway.plan(open.map(reminderNotice)) : silence()).catch(sayFailed);
  }, [settled, ringing, open, language]);
}

function useTaps(ownId) {
  const client = useQueryClient();
  useEffect(
    () => pushGateway.onReceive(() => client.invalidateQueries({ queryKey: ["reminders"] })),
    [client],
  );
  useEffect(
    () =>
      pushGateway.onOpen(({ userId, templateId, news }) => {
        const { screen, params } = news ?? { screen: "FillForm", params: { templateId } };
        if (userId === ownId) openScreen(screen, params);
      }),
    [ownId],
  );
}
