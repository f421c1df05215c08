import { useMutation, useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { todayIn } from "../../../helpers/dates";
import { saveFile } from "../../../helpers/saveFile";
import { useMe } from "../../../hooks/useMe";
import { useWrite } from "../../../hooks/useWrite";
import { useLocalReports, useOutbox } from "../../queue";
import { fetchHeldReports, fetchMyData, publishNotice, withdrawConsent } from "../api/privacy";

export const usePublishNotice = () => useWrite(publishNotice, { changes: ["privacyNotice"] });

/**
 * The person's sensitive reports. `onServer` is the query for those that the server has, and
 * `local` lists drafts, unsent reports and unsent photos. `withdrawal` erases both.
 */
export function useConsents() {
  const onServer = useQuery({ queryKey: ["consents"], queryFn: fetchHeldReports });
  const { outbox } = useOutbox();
  const isHeld = (id) => onServer.data?.items.some(({ reportId }) => reportId === id);
  const local = useLocalReports().records.filter(
    ({ content, reportId }) => content?.template.sensitive || isHeld(reportId),
  );
  const request = useWrite(withdrawConsent, { changes: ["reports"] });
  const withdrawal = useMutation({
    async mutationFn() {
      // First, so that the queue cannot send one of them just after the server has erased the rest.
      for (const { clientId } of local) await outbox.change(clientId, () => null);
      await request.mutateAsync();
    },
  });
  return { onServer, local, withdrawal };
}

export function useDownloadMyData() {
  const { t } = useTranslation("privacy");
  const { org } = useMe();
  return useMutation({
    async mutationFn() {
      const name = `${t("download.fileName")}-${todayIn(org.timezone)}.json`;
      await saveFile({ name, mimeType: "application/json", data: await fetchMyData() });
    },
    onError: (error) => toast.error(error),
  });
}
