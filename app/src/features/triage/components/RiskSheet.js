import { meaningsOf, valuesOf } from "@osr/domain/answers";
import { CONSEQUENCES, DEFICIENCIES, EXPOSURES } from "@osr/domain/model";
import { assessRisk, suggestedFactors } from "@osr/domain/risk";
import { riskFactors } from "@osr/domain/triage";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, ChoiceButtons, FormSheet, Text } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { optionsOf, riskTitle, riskTone } from "../../reports";

const FACTORS = { deficiency: DEFICIENCIES, exposure: EXPOSURES, consequence: CONSEQUENCES };

/** The last assessment or else the worker's answers. After a fix, the protection is judged anew. */
function startingFactors(report, remaining) {
  const saved = remaining ? report.remainingRisk : report.risk;
  const answered = meaningsOf(report.template.questions, valuesOf(report.answers));
  const { deficiency, exposure, consequence } = saved ?? report.risk ?? suggestedFactors(answered);
  const hint = remaining
    ? "afterFix"
    : !saved && (exposure ?? consequence ?? deficiency)
      ? "prefilled"
      : "method";
  return {
    hint,
    saved,
    initial: { deficiency: remaining && !saved ? null : deficiency, exposure, consequence },
  };
}

export function RiskSheet({ report, step, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const { initial, hint, saved } = startingFactors(report, step === "assess_remaining_risk");
  const form = useForm({
    schema: riskFactors,
    record: initial,
    // The first assessment also sends the factors that were suggested and left as they were.
    onSubmit: (changes, whole) => onSend(saved ? changes : whole),
  });
  const risk = riskFactors.safeParse(form.values).success && assessRisk(form.values);
  const result = (
    <View aria-live="polite">
      {risk ? (
        <Banner
          icon="speedometer"
          tone={riskTone[risk.level]}
          title={riskTitle(t, risk)}
          message={t(`domain:riskLevel.${risk.level}`)}
        />
      ) : (
        <Banner icon="speedometer" tone="grey" message={t("risk.incomplete")} />
      )}
    </View>
  );
  return (
    <FormSheet tall title={t(`step.${step}`)} above={result} {...{ form, onClose }}>
      <Text color="muted">{t(`risk.${hint}`)}</Text>
      {Object.entries(FACTORS).map(([name, codes]) => (
        <ChoiceButtons
          key={name}
          stacked
          label={t(`risk.${name}`)}
          options={optionsOf(t, name, codes)}
          {...form.field(name)}
        />
      ))}
    </FormSheet>
  );
}
