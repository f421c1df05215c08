import { withReason } from "@osr/domain/actions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog, toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";

/** Cancels an action or a course, with a reason that is kept if the dialog is closed. */
export function CancelButton({ kind, change }) {
  const { t } = useTranslation("actions");
  const [asking, setAsking] = useState(false);
  const form = useForm({
    schema: withReason,
    initial: { reason: "" },
    async onSubmit({ reason }) {
      await change({ status: "cancelled", reason });
      setAsking(false);
      toast.success(t(`cancel.${kind}.done`));
    },
  });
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
        confirmLabel={t("cancel.confirm")}
        busy={form.busy}
        onConfirm={form.submit}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
