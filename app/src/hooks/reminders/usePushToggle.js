import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { changeProfile } from "../../api/account";
import { toast } from "../../components";
import { useMe } from "../account/useMe";
import { usePushPermission } from "./usePushPermission";

/** Props for the SwitchRow in Settings. */
export function usePushToggle() {
  const { t } = useTranslation("reminders");
  const { user } = useMe();
  const client = useQueryClient();
  const { token, denied, canAsk, allow } = usePushPermission();
  const save = useMutation({
    mutationFn: (pushEnabled) => changeProfile({ pushEnabled }),
    onSuccess: (saved) => client.setQueryData(["me"], saved),
    onError: (error) => toast.error(error),
  });
  const value = save.isPending ? save.variables : user.pushEnabled;

  function onChange(enabled) {
    save.mutate(enabled);
    if (enabled && !token && canAsk) allow();
  }

  const state = denied ? "denied" : "on";
  return { value, onChange, hint: t(`toggle.${value ? state : "off"}`) };
}
