import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Icon, Inline, Section, Text } from "../../../components";
import { useCramped } from "../../../hooks/useWide";
import { wordingOf } from "../lib/outcome";

const ICONS = {
  assess_risk: "speedometer-outline",
  assess_remaining_risk: "speedometer-outline",
  find_cause: "git-branch-outline",
  correct: "create-outline",
  ask_to_pass_on: "lock-open-outline",
  duplicate: "copy-outline",
  reject: "close-circle-outline",
  close: "lock-closed-outline",
};
const FINDINGS = {
  assess_risk: "risk",
  assess_remaining_risk: "remainingRisk",
  find_cause: "cause",
};
const PRIMARY = ["confirm", "close", "add_action"];

/** The step that moves the report on, after the one most likely to come before it. */
export function mainStepsOf(report) {
  const { steps, category, risk, remainingRisk, cause } = report;
  const first = (names) => names.find((name) => steps.includes(name));
  const primary = first(PRIMARY);
  const secondary = first([
    "dispute",
    "report_again",
    "review",
    !risk && category !== "training_need" && "assess_risk",
    risk && !remainingRisk && primary && "assess_remaining_risk",
    !cause && primary && "find_cause",
  ]);
  return [secondary, primary].filter(Boolean);
}

export function MainSteps({ report, steps }) {
  const { t } = useTranslation("triage");
  return mainStepsOf(report).map((name) => (
    <Button
      key={name}
      grow
      variant={PRIMARY.includes(name) ? "primary" : "secondary"}
      label={t(`step.${name}`, wordingOf(report))}
      busy={steps.isBusy(name)}
      onPress={() => steps.take(name)}
    />
  ));
}

export function OtherSteps({ report, steps }) {
  const { t } = useTranslation("triage");
  const width = { flexBasis: useCramped() ? "100%" : "48%" };
  const main = mainStepsOf(report);
  const others = Object.keys(ICONS).filter(
    (name) => report.steps.includes(name) && !main.includes(name),
  );
  if (others.length === 0) return null;
  return (
    <Section title={t("detail.triage")}>
      <Inline wrap align="stretch">
        {others.map((name) => (
          <Card key={name} onPress={() => steps.take(name)} style={[styles.step, width]}>
            <Icon name={ICONS[name]} color={name === "reject" ? "danger" : "link"} />
            <Text variant="label" style={styles.label}>
              {t(report[FINDINGS[name]] ? `again.${name}` : `step.${name}`)}
            </Text>
          </Card>
        ))}
      </Inline>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 12,
  },
  label: { flexShrink: 1 },
});
