import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button, Dialog } from "../../../components";
import { useNothingToReport, useReminders } from "../../reminders";

/**
 * Answers the form's waiting reminder in place of a report. Only the person knows whether their
 * answers are good ones, so it is always their choice, and it asks before dropping any.
 */
export function NothingToReport({ templateId, begun, onAnswered }) {
  const { t } = useTranslation("reminders");
  const reminder = useReminders().shown?.find((one) => one.templateId === templateId);
  const answering = useNothingToReport(templateId);
  const [asking, setAsking] = useState(false);
  // Someone who has a checklist open is not off, and answers it by filling it in.
  if (!reminder || answering.off) return null;
  const answer = () => answering.mutateAsync(reminder).then(onAnswered, () => setAsking(false));
  return (
    <>
      <Button
        variant="plain"
        icon="checkmark"
        label={t("nothingToReport")}
        busy={answering.isPending}
        onPress={begun ? () => setAsking(true) : answer}
      />
      <Dialog
        visible={asking}
        title={t("allWell.title")}
        message={t("allWell.message")}
        confirmLabel={t("allWell.confirm")}
        busy={answering.isPending}
        onConfirm={answer}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
