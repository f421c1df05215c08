import { useId } from "react";
import { Platform } from "react-native";
import { makeStyles, radius, typography } from "../assets/theme";
import { useAnnounced } from "../hooks/useAnnounced";
import { Icon } from "./Icon";
import { Inline, Stack } from "./Layout";
import { Text } from "./Text";

/** Has a screen reader say a field's help and error with its control. `id` is the Field's `notesId`. */
export function useNotes({ help, error }) {
  const id = useId();
  if (!help && !error) return { id };
  const words = [error, help].filter((note) => note && typeof note === "string").join(" ");
  const control = Platform.OS === "web" ? { "aria-describedby": id } : { accessibilityHint: words };
  return { id, control };
}

/** A label above, and help or an error below, any control. */
export function Field({ label, required, help, error, notesId, children, style }) {
  return (
    <Stack style={style} gap={6}>
      {label ? <Text variant="label">{required ? `${label}\u00a0*` : label}</Text> : null}
      {children}
      {help || error ? (
        <Stack id={notesId} gap={6}>
          {help ? (
            <Text variant="caption" color="muted">
              {help}
            </Text>
          ) : null}
          <FieldError message={error} />
        </Stack>
      ) : null}
    </Stack>
  );
}

export function FieldError({ message }) {
  useAnnounced(message);
  if (!message) return null;
  return (
    <Inline gap={5} align="flex-start" role="alert" aria-live="polite" style={{ width: "100%" }}>
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger" style={{ flex: 1 }}>
        {message}
      </Text>
    </Inline>
  );
}

export const useFieldStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pill: { borderRadius: radius.banner, paddingHorizontal: 18 },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger },
  // The box around the input shows the focus. 16 points stops Safari from zooming in.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  value: { flex: 1, paddingVertical: 12 },
  trailing: { marginRight: -12 },
}));
