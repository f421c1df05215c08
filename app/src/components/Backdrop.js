import { KeyboardAvoidingView, Pressable, StyleSheet } from "react-native";
import { useTheme } from "../assets/theme";

/** `onClose` answers VoiceOver's gesture for going back. */
export function Backdrop({ onClose, ...rest }) {
  const { colors } = useTheme();
  const style = [StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={style}
      onAccessibilityEscape={onClose}
      {...rest}
    />
  );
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
