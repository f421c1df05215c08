import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Dialog, FieldError, Sheet } from "..";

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
    <Sheet {...sheet} footer={footer} onClose={typed ? () => setAsking(true) : onClose}>
      {children}
      <Dialog
        visible={asking}
        icon="trash"
        tone="red"
        title={t("leave.title")}
        message={t("leave.message")}
        cancelLabel={t("leave.stay")}
        confirmLabel={t("leave.discard")}
        onClose={() => setAsking(false)}
        onConfirm={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { flex: 1, gap: 8 } });
