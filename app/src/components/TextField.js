import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { useTheme } from "../assets/theme";
import { MAX_TEXT_SCALE, scaledText } from "../helpers/textScale";
import { useCramped } from "../hooks/useWide";
import { IconButton } from "./Button";
import { Field, useFieldStyles, useNotes } from "./Field";
import { Icon } from "./Icon";

/**
 * Props that it does not know go to the TextInput. `hideLabel` keeps the label for screen readers,
 * and `wraps` shows a long single line in full.
 */
export function TextField({
  label,
  hideLabel,
  required,
  help,
  error,
  value,
  onChange,
  placeholder,
  icon,
  right,
  pill,
  wraps,
  style,
  onFocus,
  onBlur,
  ...input
}) {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const notes = useNotes({ help, error });
  // Under a label it is only an example, which is better gone than cut off.
  const example = useCramped() && !hideLabel ? undefined : placeholder;
  const [focused, setFocused] = useState(false);
  const track = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };
  const wrapping = wraps && {
    multiline: true,
    submitBehavior: "blurAndSubmit",
    onChangeText: (text) => onChange(text.replace(/[\r\n]+/g, " ")),
  };
  return (
    <Field
      label={hideLabel ? null : label}
      notesId={notes.id}
      {...{ required, help, error, style }}
    >
      <View
        style={[
          styles.box,
          pill && styles.pill,
          focused && styles.focused,
          error && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} size={18} color="muted" />}
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={Boolean(error)}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={track(true, onFocus)}
          onBlur={track(false, onBlur)}
          placeholder={example}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          style={scaledText([styles.input, input.multiline && !pill && styles.multiline])}
          {...wrapping}
          {...notes.control}
          {...input}
        />
        {right ? <View style={styles.trailing}>{right}</View> : null}
      </View>
    </Field>
  );
}

export function SearchField({ label, value, onChange, ...rest }) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const clear = (
    <IconButton icon="close-circle" color="muted" label={t("clear")} onPress={() => onChange("")} />
  );
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={cramped ? t("search") : label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      right={value ? clear : null}
      {...{ label, value, onChange, ...rest }}
    />
  );
}
