import { View } from "react-native";
import { useAnnounced } from "../hooks/useAnnounced";
import { useCramped } from "../hooks/useWide";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Inline } from "./Layout";
import { Text } from "./Text";

/** `onPress` makes the whole banner a button; `action` ({label, onPress}) adds one below instead. */
export function Banner({
  tone = "brand",
  icon = "information-circle",
  title,
  message,
  action,
  onPress,
  children,
}) {
  const announced = tone === "red" && !onPress && { role: "alert", "aria-live": "polite" };
  useAnnounced(announced && [title, message].filter(Boolean).join(". "));
  const cramped = useCramped();
  return (
    <Card filled tone={tone} onPress={onPress} {...announced}>
      <Inline gap={10}>
        {!cramped && <Icon name={icon} tone={tone} size={22} />}
        <View style={{ flex: 1 }}>
          {title ? (
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="caption" tone={tone}>
              {message}
            </Text>
          ) : null}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
      </Inline>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}
