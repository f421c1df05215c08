import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components";

export function DeleteDraftDialog(props) {
  const { t } = useTranslation("reporting");
  return (
    <Dialog
      icon="trash"
      tone="red"
      title={t("draft.deleteTitle")}
      message={t("draft.deleteMessage")}
      confirmLabel={t("common:delete")}
      {...props}
    />
  );
}
