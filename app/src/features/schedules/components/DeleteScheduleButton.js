import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Button, Dialog } from "../../../components";
import { useDeleteSchedule } from "../hooks/useSchedules";

export function DeleteScheduleButton({ id, onDeleted }) {
  const { t } = useTranslation("reminders");
  const [asking, setAsking] = useState(false);
  const removal = useDeleteSchedule();
  return (
    <>
      <Button variant="plainDanger" label={t("removal.label")} onPress={() => setAsking(true)} />
      <Dialog
        visible={asking}
        icon="trash"
        tone="red"
        title={t("removal.title")}
        message={t("removal.message")}
        error={removal.error && errorText(removal.error)}
        confirmLabel={t("common:delete")}
        busy={removal.isPending}
        onConfirm={() => removal.mutate(id, { onSuccess: onDeleted })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
