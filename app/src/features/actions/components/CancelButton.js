import { withReason } from "@osr/domain/actions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Dialog, toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";

/**
 * Cancels an action or a course, with a reason that is kept if the dialog is closed. `resolves`
 * warns that a report would be resolved, which the server allows only once it has been shown.
 */
export function CancelButton({ kind, change, resolves, onReplace }) {
  const { t } = useTranslation("actions");
  const [asking, setAsking] = useState(false);
  const form = useForm({
    schema: withReason,
    initial: { reason: "" },
    async onSubmit({ reason }) {
      await change({ status: "cancelled", reason, mayResolve: resolves });
      setAsking(false);
      toast.success(t(`cancel.${kind}.done`));
    },
  });
  function replace() {
    setAsking(false);
    onReplace();
  }
  return (
    <>
      <Button
        variant="plainDanger"
        label={t(`cancel.${kind}.label`)}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="close-circle"
        tone="red"
        title={t(`cancel.${kind}.title`)}
        message={t(`cancel.${kind}.message`)}
        note={{ label: t("cancel.reason"), required: true, ...form.field("reason") }}
        error={form.failure}
        cancelLabel={t("cancel.keep")}
        confirmLabel={t(resolves ? "cancel.andResolve" : "cancel.confirm")}
        busy={form.busy}
        onConfirm={form.submit}
        onClose={() => setAsking(false)}
      >
        {resolves && (
          <Banner
            tone="amber"
            icon="alert-circle"
            title={t(`cancel.${kind}.resolves`)}
            message={t(`cancel.${kind}.resolvesHint`)}
            action={onReplace && { label: t("cancel.replace"), onPress: replace }}
          />
        )}
      </Dialog>
    </>
  );
}
