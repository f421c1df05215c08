import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { useTheme } from "../assets/theme";

export function Backdrop(props) {
  const { colors } = useTheme();
  const style = [StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }];
  return <KeyboardAvoidingView behavior="padding" style={style} {...props} />;
}

/** Goes after the panel, so that a browser's focus trap starts inside the panel. */
export function DismissArea({ onPress }) {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { zIndex: -1 }]}
    />
  );
}
