import { StyleSheet } from "react-native";
import { Banner, Card, Inline, Row, Stack } from "../../../components";
import { useWide } from "../../../hooks/useWide";
import { say } from "../lib/words";
import { useShortList } from "./ChartCard";

const FEW_PATTERNS = 4;

export function Patterns({ patterns, onOpen }) {
  const [shown, showAll] = useShortList(patterns, useWide() ? FEW_PATTERNS : 1);
  if (patterns.length === 0) {
    return <Banner tone="grey" icon="pulse" message={say("noPatterns")} />;
  }
  return (
    <Stack role="group" aria-label={say("section.patterns")} gap={0}>
      <Inline wrap align="stretch">
        {shown.map(({ id, icon, tone, title, detail, drill }, index) => (
          <Card key={id} {...(index === 0 && { filled: true, tone })} style={styles.pattern}>
            <Row {...{ icon, tone }} label={title} hint={detail} onPress={() => onOpen(drill)} />
          </Card>
        ))}
      </Inline>
      {showAll}
    </Stack>
  );
}

const styles = StyleSheet.create({
  pattern: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 420,
    justifyContent: "center",
    padding: 0,
  },
});
