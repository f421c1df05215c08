import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import { Field, Icon, Inline, Text, Touchable } from "../../../components";
import { Picture } from "../../board";

const TILE = { width: 76, height: 76 };

/** One of these photos, or none. */
export function PhotoChoice({ label, photos, value, onChange, error }) {
  const { t } = useTranslation("publishing");
  const styles = useStyles();
  const option = (id, name, content) => (
    <Touchable
      key={id}
      role="radio"
      label={name}
      aria-checked={value === id}
      onPress={() => onChange(id)}
      style={[styles.option, value === id && styles.chosen]}
    >
      {content}
      {value === id && (
        <View style={styles.tick}>
          <Icon name="checkmark" size={16} color="onPrimary" />
        </View>
      )}
    </Touchable>
  );
  return (
    <Field label={label} error={error}>
      <Inline wrap align="stretch" role="radiogroup" aria-label={label}>
        {option(
          null,
          t("editor.noPhoto"),
          <Text variant="label" color="muted" center style={styles.none}>
            {t("editor.noPhoto")}
          </Text>,
        )}
        {photos.map(({ id }, index) =>
          option(
            id,
            t("photos:position", { number: index + 1, total: photos.length }),
            <Picture id={id} style={TILE} />,
          ),
        )}
      </Inline>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    justifyContent: "center",
    minHeight: TILE.height,
    padding: 2,
    borderWidth: 2,
    borderRadius: radius.field + 4,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.primary },
  none: { minWidth: TILE.width, paddingHorizontal: 6 },
  tick: {
    position: "absolute",
    top: 4,
    right: 4,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
