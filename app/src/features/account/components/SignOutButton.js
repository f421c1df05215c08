import { useTranslation } from "react-i18next";
import { Button } from "../../../components";
import { useSignOut } from "../hooks/useAccount";

/** The way out of a screen that comes before the tabs. */
export function SignOutButton() {
  const { t } = useTranslation("account");
  const signOut = useSignOut();
  return (
    <Button
      variant="plain"
      label={t("signOut.label")}
      busy={signOut.isPending}
      onPress={signOut.mutate}
    />
  );
}
