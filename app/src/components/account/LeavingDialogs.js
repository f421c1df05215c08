import { useTranslation } from "react-i18next";
import { Dialog } from "..";
import { errorText } from "../../api/errors";
import { useDeleteAccount, useSignOut } from "../../hooks/account/useAccount";

export function SignOutDialog({ onClose }) {
  const { t } = useTranslation("account");
  const signOut = useSignOut();
  return (
    <Dialog
      icon="log-out"
      title={t("signOut.title")}
      message={t("signOut.message")}
      confirmLabel={t("signOut.label")}
      busy={signOut.isPending}
      onConfirm={signOut.mutate}
      onClose={onClose}
    ></Dialog>
  );
}

export function DeletionDialog({ onClose }) {
  const { t } = useTranslation("account");
  const deletion = useDeleteAccount();
  return (
    <Dialog
      icon="trash"
      tone="red"
      title={t("deletion.title")}
      message={t("deletion.message")}
      error={deletion.error && errorText(deletion.error)}
      confirmLabel={t("common:delete")}
      busy={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={onClose}
    ></Dialog>
  );
}
