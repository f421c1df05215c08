import { StyleSheet } from "react-native";
import { Inline, Stack } from "./Layout";
import { Text } from "./Text";

/** `quiet` is the small label over a group of settings rows. */
export function Section({ title, action, quiet, children, style }) {
  return (
    <Stack gap={quiet ? 8 : 10} style={[styles.section, style]}>
      <Inline>
        <Text
          role="heading"
          aria-level={2}
          variant={quiet ? "label" : "heading"}
          color={quiet ? "muted" : "text"}
          style={quiet ? styles.quiet : styles.title}
        >
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 6 },
  title: { flex: 1 },
  quiet: { flex: 1, marginLeft: 4 },
});
