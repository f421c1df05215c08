/* A browser makes room for its keyboard, and scrolls to the focused field, by itself. */
export { Fragment as KeyboardProvider } from "react";
export { KeyboardAvoidingView, ScrollView as KeyboardAwareScrollView } from "react-native";
