import { useTranslation } from "react-i18next";
import { Card, Chip, Inline, Section, Stack, Text } from "../../../components";
import { answerRows } from "../lib/answerRows";

export function AnswerList({ report }) {
  const { t } = useTranslation("forms");
  const rows = answerRows(report);
  const answered = rows.filter(({ text }) => text !== null);
  // Nobody was asked these of an imported report, so nobody left them blank.
  const blank = report.imported ? [] : rows.filter(({ text }) => text === null);
  return (
    <Section title={t("answers.title")}>
      <Card>
        {answered.map(({ id, label, text, followedUp, failed }) => (
          <Stack key={id} gap={2}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Inline wrap>
              <Text
                selectable
                variant={followedUp || failed ? "strong" : "body"}
                style={{ flexShrink: 1 }}
              >
                {text}
              </Text>
              {failed && <Chip tone="red" label={t("checking:failed")} />}
            </Inline>
          </Stack>
        ))}
        {blank.length > 0 && (
          <Text variant="caption" color="muted">
            {t("answers.blank", { questions: blank.map(({ label }) => label).join(" · ") })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
