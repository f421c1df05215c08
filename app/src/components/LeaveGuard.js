import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Dialog } from "./Dialog";

/** Asks before a screen with unsaved changes is left, by any way back or by closing the page. */
export function LeaveGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (!when || Platform.OS !== "web") return;
    const ask = (event) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [when]);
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
