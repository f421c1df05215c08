import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog";

/** Asks before a screen with unsaved changes is left, by any way back. */
export function LeaveGuard({ when }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <Dialog
      visible={Boolean(leaving)}
      icon="trash"
      tone="red"
      title={t("leave.title")}
      message={t("leave.message")}
      cancelLabel={t("leave.stay")}
      confirmLabel={t("leave.discard")}
      onClose={() => setLeaving(null)}
      onConfirm={() => navigation.dispatch(leaving)}
    />
  );
}
