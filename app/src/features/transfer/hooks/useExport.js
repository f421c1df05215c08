import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { todayIn } from "../../../helpers/dates";
import { saveFile } from "../../../helpers/saveFile";
import { useMe } from "../../../hooks/useMe";
import { fetchExport } from "../api/transfer";
import { useSeparator } from "./useSeparator";

/** `save("reports" or "actions", filter)` hands the user a CSV file; `busy` is the kind under way. */
export function useExport() {
  const { t } = useTranslation("transfer");
  const { org } = useMe();
  const [separator, chooseSeparator] = useSeparator();
  const { mutate, isPending, variables } = useMutation({
    async mutationFn({ kind, filter }) {
      const data = await fetchExport(kind, { ...filter, separator });
      const name = `${t(`fileName.${kind}`)}-${todayIn(org.timezone)}.csv`;
      await saveFile({ name, mimeType: "text/csv", data });
    },
    onError: (error) => toast.error(error),
  });
  return {
    save: (kind, filter) => mutate({ kind, filter }),
    separator,
    chooseSeparator,
    busy: isPending ? variables.kind : null,
  };
}
