import { View } from "react-native";
import { makeStyles, radius, TOUCH_TARGET } from "../assets/theme";
import { useCramped, useTextScale } from "../hooks/useWide";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const labelColor = {
  primary: "onPrimary",
  secondary: "link",
  plain: "link",
  danger: "onDanger",
  plainDanger: "danger",
};

export function Button({ label, onPress, variant = "primary", icon, busy, grow, style, ...rest }) {
  const styles = useStyles();
  const color = labelColor[variant];
  const share = { flexGrow: 1, flexShrink: 1, flexBasis: 120 * useTextScale() };
  const shownIcon = !useCramped() && icon;
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, styles[variant], grow && share, style]}
      {...rest}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        shownIcon && <Icon name={shownIcon} size={18} color={color} />
      )}
      <Text variant="strong" color={color} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ icon, label, color = "text", badge, busy, style, ...rest }) {
  const styles = useStyles();
  return (
    <Touchable label={label} aria-busy={busy} style={[styles.iconButton, style]} {...rest}>
      <View>
        {busy ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
        <CountBadge count={badge} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: radius.banner,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
}));
