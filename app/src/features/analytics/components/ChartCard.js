import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Card, Text } from "../../../components";
import { say } from "../lib/words";

/** A titled card that shares a wrapping row with its neighbours; `size` is "half" or "broad" for more of it. */
export function ChartCard({ title, definition, size, onWidth, children }) {
  return (
    <Card role="group" aria-label={title} style={[styles.card, styles[size]]}>
      <View
        style={styles.words}
        onLayout={onWidth && ((event) => onWidth(event.nativeEvent.layout.width))}
      >
        <Text role="heading" aria-level={3} variant="heading">
          {title}
        </Text>
        <Text variant="small" color="muted">
          {definition}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** The first `few` items, and the button that shows the rest. One item is never hidden alone. */
export function useShortList(items, few) {
  const [all, setAll] = useState(false);
  if (items.length <= few + 1) return [items, null];
  const label = all ? say("showFewer") : say("showAll", { count: items.length });
  return [
    all ? items : items.slice(0, few),
    <Button
      key="all"
      variant="plain"
      label={label}
      aria-expanded={all}
      onPress={() => setAll(!all)}
    />,
  ];
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: 6 },
  half: { flexBasis: 420 },
  broad: { flexGrow: 2, flexBasis: 692 },
  words: { gap: 2 },
});
