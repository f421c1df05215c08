import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, toast } from "../../../components";
import { useOutbox } from "../hooks/useOutbox";
import { isRefused } from "../lib/records";
import { RetryButton } from "./RetryButton";

/** What the author can do about a failed report. One that was refused can be edited or discarded. */
export function FailureButtons({ record, onEditing, onDiscarded }) {
  const { t } = useTranslation("queue");
  const { reopen, deleteDraft } = useOutbox();
  const [discarding, setDiscarding] = useState(false);
  const { clientId } = record;
  if (!isRefused(record)) return <RetryButton grow clientId={clientId} />;

  const edit = () => reopen(clientId).then(onEditing, toast.error);
  async function discard() {
    setDiscarding(false);
    await deleteDraft(clientId);
    toast.success(t("discard.done"));
    onDiscarded?.();
  }
  return (
    <>
      <Button
        grow
        variant="plainDanger"
        label={t("discard.label")}
        onPress={() => setDiscarding(true)}
      />
      <RetryButton grow variant="secondary" clientId={clientId} />
      <Button grow icon="create" label={t("common:edit")} onPress={edit} />
      <Dialog
        visible={discarding}
        icon="trash"
        tone="red"
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("discard.label")}
        onConfirm={() => discard().catch(toast.error)}
        onClose={() => setDiscarding(false)}
      />
    </>
  );
}
