import { Pressable } from "react-native";

/** The base of every control: it has a role and shows that it was pressed. */
export function Touchable({ role = "button", label, onPress, disabled, style, ...rest }) {
  // react-native-web answers the space bar on buttons only.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button" || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.5 }]}
      {...rest}
    />
  );
}
