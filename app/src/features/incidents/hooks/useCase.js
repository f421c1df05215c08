import { useNavigation } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { useWrite } from "../../../hooks/useWrite";
import { fetchCase, savePart } from "../api/incidents";

const caseKey = (id) => ["reports", "case", id];

/** A report with its event's health details, which are never saved on the device. */
export const useCase = (id) =>
  useQuery({
    queryKey: caseKey(id),
    queryFn: () => fetchCase(id),
    gcTime: 0,
    meta: { persist: false },
  });

/**
 * A form on one part of a case, whose values are `valuesOf(report)`. `save()` stores it and gives
 * the report, and `saveAndLeave()` is what submitting does. Both can take values to store as well.
 */
export function useCaseForm(report, part, { schema, valuesOf, toInput = (values) => values }) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const navigation = useNavigation();
  const { id } = report;
  const write = useWrite((body) => savePart(id, part, body), {
    changes: ["reports"],
    amend: ({ input }) => savePart(id, part, input),
    onSuccess: (saved) => client.setQueryData(caseKey(id), saved),
  });
  const record = valuesOf(report);
  const form = useForm({ schema, record, toInput, onSubmit: () => saveAndLeave() });

  // The server replaces a part whole, and a colleague's change may not have reached this screen.
  async function save(more) {
    const latest = valuesOf(await fetchCase(id));
    return write.mutateAsync(toInput({ ...latest, ...form.entered, ...more }));
  }
  async function saveAndLeave(more) {
    await save(more);
    toast.success(t("saved"));
    navigation.goBack();
  }
  return { form, save, saveAndLeave };
}
