import { noFixCheck } from "@osr/domain/actions";
import { useTranslation } from "react-i18next";
import { Dialog, toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { keptField, useKeptText } from "../../../hooks/useKeptText";
import { useAddNoFix } from "../hooks/useAction";

/** Resolves a report whose check found nothing to put right. The note outlasts Cancel. */
export function NoFixDialog({ report, onClose }) {
  const { t } = useTranslation("actions");
  const add = useAddNoFix(report.id);
  const kept = useKeptText(`${report.id}:no_fix`);
  const [note, keepNote] = kept;
  const form = useForm({
    schema: noFixCheck,
    initial: { note: "" },
    toInput: () => ({ note }),
    async onSubmit(body) {
      await add(body);
      keepNote("");
      toast.success(t("noFix.saved"));
      onClose();
    },
  });
  return (
    <Dialog
      icon="checkmark-done"
      title={t("noFix.title")}
      message={t("noFix.message")}
      note={{ ...keptField(form, "note", kept), label: t("noFix.note"), required: true }}
      error={form.failure}
      confirmLabel={t("noFix.confirm")}
      busy={form.busy}
      onConfirm={form.submit}
      onClose={onClose}
    />
  );
}
