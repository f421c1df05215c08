import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, makeVariants, radius, TOUCH_TARGET, useTheme } from "../assets/theme";
import { categoryLook, severityTone, statusLook } from "../constants/appearance";
import { Icon, IconTile } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const fillOf = makeVariants((backgroundColor) => ({ backgroundColor }));

export const Chip = memo(function Chip({ label, tone = "grey", icon }) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.chip, fillOf(tones[tone].fill)]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

export function StatusChip({ status }) {
  const { t } = useTranslation("domain");
  return <Chip label={t(`status.${status}`)} tone={statusLook[status].tone} />;
}

export function SeverityChip({ severity }) {
  const { t } = useTranslation("domain");
  if (!severity) return null;
  return <Chip label={`${severity} ${t(`severity.${severity}`)}`} tone={severityTone[severity]} />;
}

export function CategoryTile({ category, size }) {
  const { icon, tone } = categoryLook[category];
  return <IconTile name={icon} tone={tone} size={size} />;
}

/** Chips to choose from. With `multiple`, `value` is a list. */
export function ChoiceChips({ label, options, value, onChange, multiple }) {
  const styles = useStyles();
  const isChosen = (option) => (multiple ? value.includes(option.value) : value === option.value);
  return (
    <Inline wrap role={multiple ? "group" : "radiogroup"} aria-label={label} style={styles.choices}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role={multiple ? "checkbox" : "radio"}
          label={option.label}
          aria-checked={isChosen(option)}
          onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
          style={styles.target}
        >
          <View style={[styles.choice, isChosen(option) && styles.chosen]}>
            <Text variant="label" color={isChosen(option) ? "onPrimary" : "text"}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </Inline>
  );
}

export function toggled(list, item) {
  return list.includes(item) ? list.filter((other) => other !== item) : [...list, item];
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  choices: { rowGap: 0 },
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingVertical: 4,
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  choice: {
    alignItems: "center",
    paddingHorizontal: 13,
    paddingVertical: 10,
    borderRadius: radius.banner,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
