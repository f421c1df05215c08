import { useMutation } from "@tanstack/react-query";
import { getLocales } from "expo-localization";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { todayIn } from "../../../helpers/dates";
import { saveFile } from "../../../helpers/saveFile";
import { useMe } from "../../../hooks/useMe";
import { fetchExport } from "../api/transfer";

// Where decimals take a comma, as in Colombia, spreadsheets split columns at semicolons.
const separator = () => (getLocales()[0].decimalSeparator === "," ? ";" : ",");

/** `save("reports" or "actions", filter)` hands the user a CSV file; `busy` is the kind under way. */
export function useExport() {
  const { t } = useTranslation("transfer");
  const { org } = useMe();
  const { mutate, isPending, variables } = useMutation({
    async mutationFn({ kind, filter }) {
      const data = await fetchExport(kind, { ...filter, separator: separator() });
      const name = `${t(`fileName.${kind}`)}-${todayIn(org.timezone)}.csv`;
      await saveFile({ name, mimeType: "text/csv", data });
    },
    onError: (error) => toast.error(error),
  });
  return {
    save: (kind, filter) => mutate({ kind, filter }),
    busy: isPending ? variables.kind : null,
  };
}
