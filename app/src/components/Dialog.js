import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { makeStyles } from "../assets/theme";
import { Button } from "./Button";
import { FieldError } from "./Field";
import { IconTile } from "./Icon";
import { Inline } from "./Layout";
import { Overlay } from "./Overlay";
import { Text } from "./Text";
import { TextField } from "./TextField";

/** `note` takes a TextField's props. Without `onConfirm` the dialog only informs. */
export function Dialog({
  visible = true,
  icon = "help-circle",
  tone = "brand",
  title,
  message,
  note,
  error,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  busy,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.frame} keyboardShouldPersistTaps="handled">
        <View style={styles.panel}>
          <View style={styles.heading}>
            <IconTile name={icon} tone={tone} size={52} />
            <Text role="heading" aria-level={2} variant="title" center>
              {title}
            </Text>
            {message ? (
              <Text color="muted" center>
                {message}
              </Text>
            ) : null}
          </View>
          {note && <TextField multiline autoFocus {...note} />}
          {children}
          <FieldError message={error} />
          <Inline wrap align="stretch">
            <Button
              grow
              variant="secondary"
              label={cancelLabel ?? (onConfirm ? t("cancel") : t("close"))}
              onPress={onClose}
            />
            {onConfirm && (
              <Button
                grow
                variant={tone === "red" ? "danger" : "primary"}
                label={confirmLabel}
                busy={busy}
                onPress={onConfirm}
              />
            )}
          </Inline>
        </View>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: 16 },
  panel: {
    width: "100%",
    maxWidth: 340,
    padding: 20,
    gap: 14,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  heading: { alignItems: "center", gap: 8 },
}));
