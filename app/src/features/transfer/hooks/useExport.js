import { EXPORT_TYPES } from "@osr/domain/transfer";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { todayIn } from "../../../helpers/dates";
import { saveFile } from "../../../helpers/saveFile";
import { useMe } from "../../../hooks/useMe";
import { fetchExport } from "../api/transfer";
import { useFileChoice } from "./useFileChoice";

/** `save(kind, filter)` hands the user an export in the chosen format; `busy` is the kind under way. */
export function useExport() {
  const { t } = useTranslation("transfer");
  const { org } = useMe();
  const choice = useFileChoice();
  const { format, separator } = choice;
  const { mutate, isPending, variables } = useMutation({
    async mutationFn({ kind, filter }) {
      const data = await fetchExport(kind, format, { ...filter, separator });
      const name = `${t(`fileName.${kind}`)}-${todayIn(org.timezone)}.${format}`;
      await saveFile({ name, mimeType: EXPORT_TYPES[format], data });
    },
    onError: (error) => toast.error(error),
  });
  return {
    save: (kind, filter) => mutate({ kind, filter }),
    choice,
    busy: isPending ? variables.kind : null,
  };
}
