import { meaningsOf, valuesOf } from "@osr/domain/answers";
import { kindOf } from "@osr/domain/question-kinds";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import { Icon, Inline, Stack, Text } from "../../../components";
import { categoryLook } from "../../../constants/appearance";

const SHORT_FACT = 40;
const ON_THE_SPOT = { spot: "location", done_on_spot: "hand-left", suggested_fix: "bulb" };

/** The meanings that a handler of each kind reads first, with their icons. */
const FACTS = {
  unsafe_condition: ON_THE_SPOT,
  incident: ON_THE_SPOT,
  hazard: {
    hazard_class: "pricetag",
    consequence: "medkit",
    exposure: "repeat",
    people_exposed: "people",
    task: "hammer",
    controls: "shield-half",
  },
  training_need: { urgency: "time", audience: "people", task: "hammer", why_now: "help-circle" },
  general: { spot: "location", suggested_fix: "bulb" },
};

/** The report's summary, uncut. */
function leadText({ template, topicLabel, summary }, values, meanings) {
  const firstText = template.questions.find((one) => kindOf(one).isTyped && one.id in values);
  return meanings.summary?.value ?? topicLabel ?? values[firstText?.id] ?? summary;
}

export function KindSummary({ report }) {
  const { t } = useTranslation("forms");
  const styles = useStyles();
  const { category, questions } = report.template;
  const values = valuesOf(report.answers);
  const meanings = meaningsOf(questions, values);
  const facts = Object.entries(FACTS[category]).filter(([meaning]) => meaning in meanings);
  return (
    <Stack gap={10}>
      <Text selectable>{leadText(report, values, meanings)}</Text>
      {facts.length > 0 && (
        <View role="list" aria-label={t("answers.facts")} style={styles.facts}>
          {facts.map(([meaning, icon]) => (
            <Inline
              key={meaning}
              role="listitem"
              align="flex-start"
              style={[styles.fact, meanings[meaning].value.length > SHORT_FACT && styles.long]}
            >
              <Icon name={icon} size={16} tone={categoryLook[category].tone} />
              <Stack grow gap={1}>
                <Text variant="small" color="muted">
                  {t(`meaning.${meaning}`)}
                </Text>
                <Text variant="label">{meanings[meaning].value}</Text>
              </Stack>
            </Inline>
          ))}
        </View>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 12,
    padding: 12,
    borderRadius: radius.field,
    backgroundColor: colors.page,
  },
  fact: { flexGrow: 1, flexBasis: "40%", minWidth: 130 },
  long: { flexBasis: "100%" },
}));
