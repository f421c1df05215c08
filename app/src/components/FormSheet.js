import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { FieldError } from "./Field";
import { DiscardDialog } from "./LeaveGuard";
import { Sheet } from "./Sheet";

/** A sheet around a `useForm`: one button, the form's failure, and a question before typing is lost. */
export function FormSheet({ title, form, submitLabel, onClose, children }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      title={title}
      onClose={() => (form.dirty ? setAsking(true) : onClose())}
      held={form.dirty}
      footer={
        <Button grow label={submitLabel ?? t("save")} busy={form.busy} onPress={form.submit} />
      }
    >
      {children}
      <FieldError message={form.failure} />
      {asking && <DiscardDialog onStay={() => setAsking(false)} onDiscard={onClose} />}
    </Sheet>
  );
}
