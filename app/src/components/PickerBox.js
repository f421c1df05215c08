import { useTranslation } from "react-i18next";
import { Field, useFieldStyles } from "./Field";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A field that shows a chosen value and opens a picker. */
export function PickerBox({ text, placeholder, icon, onPress, disabled, ref, ...field }) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const shown = text || (placeholder ?? t("choose"));
  return (
    <Field {...field}>
      <Touchable
        label={`${field.label}: ${shown}`}
        style={[styles.box, field.error && styles.invalid]}
        {...{ ref, onPress, disabled }}
      >
        <Text color={text ? "text" : "muted"} style={styles.value}>
          {shown}
        </Text>
        <Icon name={icon} size={18} color="muted" />
      </Touchable>
    </Field>
  );
}
