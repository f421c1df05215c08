import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog";

/** Asks before a screen with unsaved changes is left, by any way back. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <DiscardDialog onStay={() => setLeaving(null)} onDiscard={() => navigation.dispatch(leaving)} />
  );
}

export function DiscardDialog({ onStay, onDiscard }) {
  const { t } = useTranslation();
  return (
    <Dialog
      icon="trash"
      tone="red"
      title={t("leave.title")}
      message={t("leave.message")}
      cancelLabel={t("leave.stay")}
      confirmLabel={t("leave.discard")}
      onClose={onStay}
      onConfirm={onDiscard}
    />
  );
}
