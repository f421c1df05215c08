import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog } from "../../../components";
import { UnsentWarning, useSignOut } from "../../account";
import { useUnsent } from "../../queue";

/** A guest cannot sign in again, so leaving also clears what the device keeps for them. */
export function LeaveButton() {
  const { t } = useTranslation("guests");
  const [asking, setAsking] = useState(false);
  const signOut = useSignOut();
  const { erase } = useUnsent();
  const leave = () => Promise.allSettled([erase()]).then(() => signOut.mutate());
  return (
    <>
      <Button
        variant="plain"
        icon="log-out"
        label={t("leave.label")}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="log-out"
        tone="red"
        title={t("leave.title")}
        message={t("leave.message")}
        confirmLabel={t("leave.confirm")}
        busy={signOut.isPending}
        onConfirm={leave}
        onClose={() => setAsking(false)}
      >
        <UnsentWarning message={t("leave.unsent")} />
      </Dialog>
    </>
  );
}
