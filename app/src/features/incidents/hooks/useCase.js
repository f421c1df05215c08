import { useNavigation } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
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

/** `save(body)` stores one part of a case and gives the report; `onSubmit` is for a form, and also leaves. */
export function useSavePart(id, part) {
  const { t } = useTranslation();
  const client = useQueryClient();
  const navigation = useNavigation();
  const { mutateAsync: save } = useWrite((body) => savePart(id, part, body), {
    changes: ["reports"],
    amend: ({ input }) => savePart(id, part, input),
    onSuccess: (report) => client.setQueryData(caseKey(id), report),
  });
  async function onSubmit(changes, whole) {
    await save(whole);
    toast.success(t("saved"));
    navigation.goBack();
  }
  return { save, onSubmit };
}
