import { problem } from "@osr/domain/fields";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";

/**
 * Edits an action or a course. Only what was touched is sent, so that a colleague's change to
 * another field stands, and a date that moves needs a reason.
 */
export function useEditForm({ schema, dateField, initial, change, onSaved }) {
  const { t } = useTranslation();
  const [start] = useState(initial);
  const form = useForm({
    schema: schema.refine((input) => !input[dateField] || Boolean(input.reason), {
      path: ["reason"],
      params: problem("required"),
    }),
    initial: { ...start, reason: "" },
    toInput(values) {
      const touched = Object.entries(values).filter(([name, value]) => value !== start[name]);
      const input = Object.fromEntries(touched);
      return { ...input, ownerId: input.ownerId?.id };
    },
    async onSubmit(body) {
      await change(body);
      toast.success(t("saved"));
      onSaved();
    },
  });
  return { form, moved: form.values[dateField] !== start[dateField] };
}
