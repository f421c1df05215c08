import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Banner, Dialog, FieldError } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useUnsent } from "../../queue";
import { useDeleteAccount, useSignOut } from "../hooks/useAccount";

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
    >
      <UnsentWarning message={t("signOut.unsent")} />
    </Dialog>
  );
}

export function DeletionDialog({ onClose }) {
  const { t } = useTranslation("account");
  const { onlyMember } = useMe();
  const deletion = useDeleteAccount(useUnsent().erase);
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
    >
      {onlyMember && <Banner tone="red" icon="warning" message={t("deletion.onlyMember")} />}
      <UnsentWarning message={t("deletion.unsent")} />
    </Dialog>
  );
}

export function UnsentWarning({ message }) {
  const { t } = useTranslation("account");
  const { count, sending, sendNow } = useUnsent();
  const [tried, setTried] = useState(false);
  if (count === 0) return null;
  const send = () => Promise.allSettled([sendNow()]).then(() => setTried(true));
  return (
    <Banner
      tone="amber"
      icon="cloud-upload"
      title={t("unsent.count", { count })}
      message={message}
      action={{ label: t("unsent.send"), busy: sending, onPress: send }}
    >
      {tried && !sending && <FieldError message={t("unsent.failed")} />}
    </Banner>
  );
}
