/* The scroll view brings the field being typed in above the keyboard, with `bottomOffset` to spare. */
export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from "react-native-keyboard-controller";
