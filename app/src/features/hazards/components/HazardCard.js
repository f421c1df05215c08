import { CONTROL_LEVELS } from "@osr/domain/model";
import { factorValuesOf } from "@osr/domain/risk";
import { useTranslation } from "react-i18next";
import { Card, Chip, Inline, Stack, StatusChip, Text } from "../../../components";
import { areaText, riskTitle, riskTone } from "../../reports";

/** What is known of a hazard, as `[label, text]` in the order of the matrix's columns. */
function factsOf(t, hazard) {
  const { hazardClass, risk, measures } = hazard;
  const values = factorValuesOf(risk);
  const titlesAt = (level) =>
    measures
      .filter(({ controlLevel }) => controlLevel === level)
      .map(({ title, status }) => (status === "open" ? t("hazards:toDo", { title }) : title))
      .join("; ");
  return [
    [t("hazards:task"), hazard.task],
    [t("hazards:class"), hazardClass && t(`domain:hazardClass.${hazardClass}`)],
    [t("hazards:controls"), hazard.controls],
    [
      t("hazards:factors"),
      values.deficiency ? t("hazards:product", values) : t("domain:deficiency.low"),
    ],
    [t("hazards:acceptability"), t(`domain:acceptability.${risk.level}`)],
    [t("hazards:peopleExposed"), hazard.peopleExposed],
    ...CONTROL_LEVELS.map((level) => [t(`domain:controlLevel.${level}`), titlesAt(level)]),
    [t("hazards:otherMeasures"), titlesAt(null)],
  ].filter(([, text]) => text);
}

/** One row of the matrix. */
export function HazardCard({ hazard, onPress }) {
  const { t } = useTranslation("triage");
  const { risk, remainingRisk: left } = hazard;
  return (
    <Card onPress={() => onPress(hazard)}>
      <Stack gap={2}>
        <Text variant="strong">{hazard.summary}</Text>
        <Text variant="caption" color="muted">
          {[`#${hazard.number}`, areaText(t, hazard), hazard.spot].filter(Boolean).join(" · ")}
        </Text>
      </Stack>
      <Inline wrap gap={6}>
        <Chip tone={riskTone[risk.level]} label={riskTitle(t, risk)} />
        <StatusChip status={hazard.status} />
        {left && (
          <Chip
            tone={riskTone[left.level]}
            label={t("hazards:left", { risk: riskTitle(t, left) })}
          />
        )}
      </Inline>
      <Stack gap={4}>
        {factsOf(t, hazard).map(([label, text]) => (
          <Text key={label} variant="caption" numberOfLines={3}>
            <Text variant="caption" color="muted">{`${label}: `}</Text>
            {text}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}
