import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { makeStyles, radius } from "../assets/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { presentToastsWith, repeatToast } from "./toast";

const ICONS = { success: "checkmark-circle", error: "alert-circle", info: "notifications" };

// The library's own spring redraws the toast on every frame for about a second.
const SLIDE = { type: "timing", duration: 150 };

function Message({ type, text1, isVisible, hide, props: { onPress } }) {
  const styles = useStyles();
  if (!isVisible) return null;
  const open = () => {
    hide();
    onPress();
  };
  return (
    <View role="alert" style={[styles.toast, { pointerEvents: onPress ? "auto" : "none" }]}>
      <Icon name={ICONS[type]} color="onStrip" />
      <Text variant="label" color="onStrip" onPress={onPress && open} style={styles.text}>
        {text1}
      </Text>
    </View>
  );
}

const render = (props) => <Message {...props} />;
const config = { success: render, error: render, info: render };

/** The last one mounted shows the toasts, and on closing passes its toast to the one beneath. */
export function Toasts() {
  useEffect(() => {
    presentToastsWith(Toast.show);
    return repeatToast;
  }, []);
  const insets = useSafeAreaInsets();
  return <Toast config={config} animationConfig={SLIDE} topOffset={insets.top + 60} />;
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    borderRadius: radius.banner,
    backgroundColor: colors.strip,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  text: { flexShrink: 1, paddingVertical: 15 },
}));
