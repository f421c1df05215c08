import { LOGO_LIMITS } from "@osr/domain/letterhead";
import { MEGABYTE } from "@osr/domain/transfer";
import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ApiError } from "../../../api/errors";
import { fetchLetterhead } from "../../../api/letterhead";
import { toast } from "../../../components";
import { useWrite } from "../../../hooks/useWrite";
import { pickFile } from "../../transfer";
import { changeMark, removeLogo, saveLogo } from "../api/changes";

const changes = ["letterhead"];

export const useLetterhead = () =>
  useQuery({
    queryKey: ["letterhead"],
    queryFn: ({ signal }) => fetchLetterhead({ signal }),
    meta: { persist: false },
  });

export function useLogo() {
  const { t } = useTranslation("letterhead");
  const saving = useWrite(saveLogo, { changes });
  const removing = useWrite(removeLogo, { changes, onError: (error) => toast.error(error) });
  async function choose() {
    const file = await pickFile(["image/png", "image/jpeg", "image/webp"]);
    if (file?.bytes.byteLength > LOGO_LIMITS.megabytes * MEGABYTE) {
      throw new ApiError("refused", { reason: t("logo.tooLarge", LOGO_LIMITS) });
    }
    if (file) await saving.mutateAsync(file.bytes);
  }
  return {
    choose: () => choose().catch(toast.error),
    remove: () => removing.mutate(),
    isSaving: saving.isPending,
    isRemoving: removing.isPending,
  };
}

export const useChangeMark = (document) =>
  useWrite((input) => changeMark(document, input), { changes });
