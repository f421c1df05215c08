import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { FieldError } from "./Field";
import { Stack } from "./Layout";
import { DiscardDialog, LeaveGuard } from "./LeaveGuard";
import { Sheet } from "./Sheet";

/**
 * A sheet around a `useForm`: one button with `above` and the form's failure over it, and a question
 * before closing while `dirty`. Other props go to the Sheet.
 */
export function FormSheet({
  form,
  submitLabel,
  dirty = form.dirty,
  above,
  onClose,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const footer = (
    <Stack grow gap={8}>
      {above}
      <FieldError message={form.failure} />
      <Button label={submitLabel ?? t("save")} busy={form.busy} onPress={form.submit} />
    </Stack>
  );
  return (
    <>
      <Sheet
        {...sheet}
        footer={footer}
        preventSwipe={dirty}
        onClose={dirty ? () => setAsking(true) : onClose}
      >
        {children}
        {asking && <DiscardDialog onStay={() => setAsking(false)} onDiscard={onClose} />}
      </Sheet>
      <LeaveGuard when={dirty && !form.busy} />
    </>
  );
}
