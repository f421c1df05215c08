import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { saveFile } from "../../../helpers/saveFile";
import { useMe } from "../../../hooks/useMe";
import { useChangeProfile } from "../../account";
import { fetchCalendar } from "../api/reminders";
import { useReminders } from "./useReminders";

/** Props for the Row in Settings, or null with notifications off or nothing to remind of. */
export function useCalendarRow() {
  const { t } = useTranslation("reminders");
  const { user } = useMe();
  const { open } = useReminders();
  const name = t("calendar.fileName");
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      saveFile({ name, mimeType: "text/calendar", data: await fetchCalendar() }),
    onSuccess: () => toast.info(t("calendar.saved")),
    onError: (error) => toast.error(error),
  });
  if (!user.pushEnabled || !open?.length) return null;
  const onPress = () => isPending || mutate();
  return { label: t("calendar.label"), hint: t("calendar.hint"), onPress };
}

/** Props for the SwitchRow in Settings, or null for someone who would get no digest anyway. */
export function useDigestRow() {
  const { t } = useTranslation("reminders");
  const me = useMe();
  const save = useChangeProfile();
  if (!me.sendsMail || !me.user.emailConfirmed || !me.user.pushEnabled) return null;
  return {
    label: t("digest.label"),
    hint: t("digest.hint"),
    value: (save.isPending ? save.variables : me).digestEnabled,
    onChange: (digestEnabled) => save.mutateAsync({ digestEnabled }).catch(toast.error),
  };
}
