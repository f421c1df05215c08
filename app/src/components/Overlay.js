import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from "react-native";
import { useTheme } from "../assets/theme";

/** What sheets and dialogs share: a backdrop, a focus trap, Escape and Android's back button. */
export function Overlay({ label, onClose, children }) {
  const { colors } = useTheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, backgroundColor: colors.backdrop }}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** Goes after the panel, so that the focus trap starts inside the panel. */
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
