import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { printDocument } from "../../../helpers/print";
import { useMe } from "../../../hooks/useMe";
import { photoDataUri } from "../../photos";
import { caseFile } from "../lib/caseFile";

/** Prints a report's case file. A photo that cannot be fetched is marked as missing in it. */
export function useCaseFile() {
  const { t } = useTranslation("triage");
  const { org } = useMe();
  return useMutation({
    async mutationFn(report) {
      const photos = await Promise.all(
        report.photos.map(async (photo) => ({
          ...photo,
          uri: await photoDataUri(photo.id).catch(() => null),
        })),
      );
      await printDocument(caseFile(t, org, { ...report, photos }));
    },
    onError: (error) => toast.error(error),
  });
}
