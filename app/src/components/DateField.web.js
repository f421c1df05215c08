import { View } from "react-native";
import { typography, useTheme } from "../assets/theme";
import { scaledText } from "../helpers/textScale";
import { Field, useFieldStyles, useNotes } from "./Field";

/** `value`, `min` and `max` are calendar days, as YYYY-MM-DD. */
export function DateField({ value, onChange, min, max = "9999-12-31", disabled, ref, ...field }) {
  const styles = useFieldStyles();
  const { colors, scheme } = useTheme();
  const notes = useNotes(field);
  const input = {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    border: 0,
    background: "none",
    color: colors.text,
    colorScheme: scheme,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
  };
  return (
    <Field {...field} notesId={notes.id}>
      <View style={[styles.box, field.error && styles.invalid]}>
        <input
          type="date"
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value ?? ""}
          onChange={(event) => onChange(event.target.value)}
          style={scaledText(input)}
          {...notes.control}
          {...{ ref, min, max, disabled }}
        />
      </View>
    </Field>
  );
}
