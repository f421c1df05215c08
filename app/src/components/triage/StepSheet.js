import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, FieldError, Sheet } from "..";
import { DiscardDialog } from "../LeaveGuard";

/** A sheet around a `useForm` form. With `typed` it asks before closing; `above` sits over the button. */
export function StepSheet({ form, submitLabel, typed, above, onClose, children, ...sheet }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const footer = (
    <View style={styles.footer}>
      {above}
      <FieldError message={form.failure} />
      <Button label={submitLabel ?? t("save")} busy={form.busy} onPress={form.submit} />
    </View>
  );
  return (
    <Sheet
      {...sheet}
      footer={footer}
      held={typed}
      onClose={typed ? () => setAsking(true) : onClose}
    >
      {children}
      {asking && <DiscardDialog onStay={() => setAsking(false)} onDiscard={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: 8 } });
