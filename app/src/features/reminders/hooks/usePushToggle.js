import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useChangeProfile } from "../../account";
import { usePushPermission } from "./usePushPermission";

/** Props for the SwitchRow in Settings. */
export function usePushToggle() {
  const { t } = useTranslation("reminders");
  const { user } = useMe();
  const { token, denied, canAsk, allow, remedy } = usePushPermission();
  const save = useChangeProfile();
  const value = (save.isPending ? save.variables : user).pushEnabled;

  function onChange(enabled) {
    save.mutateAsync({ pushEnabled: enabled }).catch(toast.error);
    if (enabled && !token && canAsk) allow();
  }

  const whileOn = denied ? t(`denied.${remedy}`) : t("toggle.on");
  return { value, onChange, hint: value ? whileOn : t("toggle.off") };
}
