import { makeStyles, radius } from "../assets/theme";
import { useCramped } from "../hooks/useWide";
import { Field, useNotes } from "./Field";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A few choices, all in view. An option's `name` is what a screen reader says, if not its label. */
export function ChoiceButtons({ options, value, onChange, stacked, disabled, ref, ...field }) {
  const styles = useStyles();
  const notes = useNotes(field);
  const halves = !useCramped() && options.length === 2;
  return (
    <Field {...field} notesId={notes.id}>
      <Inline
        wrap
        align="stretch"
        role="radiogroup"
        aria-label={field.label}
        aria-required={field.required}
        {...notes.control}
      >
        {options.map((option, index) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              ref={index === 0 ? ref : undefined}
              role="radio"
              label={option.name}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.choice,
                stacked ? styles.stacked : halves && styles.half,
                field.error && styles.invalid,
                chosen && styles.chosen,
              ]}
            >
              <Text variant="strong" center={!stacked} color={chosen ? "onPrimary" : "text"}>
                {option.label}
              </Text>
              {option.hint ? (
                <Text variant="caption" center={!stacked} color={chosen ? "onPrimary" : "muted"}>
                  {option.hint}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </Inline>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  choice: {
    flexGrow: 1,
    minWidth: 48,
    maxWidth: "100%",
    minHeight: 50,
    justifyContent: "center",
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  half: { flexBasis: "40%" },
  stacked: { flexBasis: "100%" },
  invalid: { borderColor: colors.danger },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
