import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useZoomed } from "../hooks/useWide";
import { Field, useFieldStyles, useNotes } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A field that shows a chosen value and opens a picker. */
export function PickerBox({ text, placeholder, icon, onPress, disabled, ref, ...field }) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const shown = text || (placeholder ?? t("choose"));
  const notes = useNotes(field);
  const zoomed = useZoomed();
  const open = () => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Field {...field} notesId={notes.id}>
      <Touchable
        label={`${field.label}: ${shown}`}
        style={[styles.box, field.error && styles.invalid]}
        onPress={open}
        {...{ ref, disabled }}
        {...notes.control}
      >
        <Text color={text ? "text" : "muted"} style={styles.value}>
          {shown}
        </Text>
        {!zoomed && <Icon name={icon} size={18} color="muted" />}
      </Touchable>
    </Field>
  );
}
