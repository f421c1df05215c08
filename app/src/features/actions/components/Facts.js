import { Card, Icon, Inline, Stack, Text } from "../../../components";
import { StateChip, StateTile } from "./ActionState";

/** The head of an action or a course. `facts` are `{ icon, label, value, danger }`, if they have a value. */
export function Facts({ of, training, facts, children }) {
  return (
    <Card tone={of.overdue ? "red" : undefined} style={{ gap: 12 }}>
      <Inline gap={10} align="flex-start">
        <StateTile of={of} training={training} />
        <Stack grow gap={6} style={{ alignItems: "flex-start" }}>
          <Text role="heading" aria-level={2} variant="title">
            {of.title}
          </Text>
          <StateChip of={of} />
        </Stack>
      </Inline>
      {children}
      {facts
        .filter((fact) => fact.value)
        .map(({ icon, label, value, danger }) => (
          <Inline key={label} gap={10}>
            <Stack style={{ width: 40, alignItems: "center" }}>
              <Icon name={icon} color={danger ? "danger" : "muted"} />
            </Stack>
            <Stack grow gap={0}>
              <Text variant="caption" color="muted">
                {label}
              </Text>
              <Text color={danger ? "danger" : "text"}>{value}</Text>
            </Stack>
          </Inline>
        ))}
    </Card>
  );
}
