import { Inline, Stack } from "./Layout";
import { Text } from "./Text";

/** `quiet` is the small label over a group of settings rows. */
export function Section({ title, action, quiet, children, style }) {
  return (
    <Stack gap={quiet ? 8 : 10} style={[{ marginTop: 6 }, style]}>
      <Inline>
        <Text
          role="heading"
          aria-level={2}
          variant={quiet ? "label" : "heading"}
          color={quiet ? "muted" : "text"}
          style={{ flex: 1, marginLeft: quiet ? 4 : 0 }}
        >
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Stack>
  );
}
