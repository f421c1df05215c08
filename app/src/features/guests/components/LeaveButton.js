import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Button, Dialog, SwitchRow } from "../../../components";
import { UnsentWarning, useDeleteAccount, useSignOut } from "../../account";
import { useUnsent } from "../../queue";

/** A guest cannot sign in again, so leaving also clears what the device keeps for them. */
function LeaveDialog({ onClose }) {
  const { t } = useTranslation("guests");
  const [erasesName, setErasesName] = useState(false);
  const { erase } = useUnsent();
  const signOut = useSignOut();
  const deletion = useDeleteAccount(erase, "nameErased");
  const leave = () => Promise.allSettled([erase()]).then(() => signOut.mutate());
  return (
    <Dialog
      icon="log-out"
      tone="red"
      title={t("leave.title")}
      message={t("leave.message")}
      error={erasesName && deletion.error ? errorText(deletion.error) : null}
      confirmLabel={t("leave.confirm")}
      busy={signOut.isPending || deletion.isPending}
      onConfirm={erasesName ? deletion.mutate : leave}
      onClose={onClose}
    >
      <SwitchRow
        flush
        label={t("leave.eraseName")}
        hint={t("leave.eraseNameHint")}
        value={erasesName}
        onChange={setErasesName}
      />
      <UnsentWarning message={t("leave.unsent")} />
    </Dialog>
  );
}

export function LeaveButton() {
  const { t } = useTranslation("guests");
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="log-out"
        label={t("leave.label")}
        onPress={() => setAsking(true)}
      />
      {asking && <LeaveDialog onClose={() => setAsking(false)} />}
    </>
  );
}
