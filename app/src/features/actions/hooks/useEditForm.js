import { problem } from "@osr/domain/fields";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";

/** Edits an action or a course. A date that moves needs a reason. */
export function useEditForm({ schema, dateField, record, change, onSaved }) {
  const { t } = useTranslation();
  const moves = (values) => values[dateField] !== record[dateField];
  const form = useForm({
    schema: schema.refine((input) => !moves(input) || Boolean(input.reason), {
      path: ["reason"],
      params: problem("required"),
    }),
    record: { ...record, reason: "" },
    toInput: (values) => ({ ...values, ownerId: values.ownerId.id ?? undefined }),
    async onSubmit(changes) {
      await change(changes);
      toast.success(t("saved"));
      onSaved();
    },
  });
  return { form, moved: moves(form.values) };
}
