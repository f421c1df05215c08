import { useTranslation } from "react-i18next";
import { Card, Chip, Inline, Text } from "../../../components";
import { formatInstant } from "../../../helpers/dates";

export function CheckCard({ check, onPress }) {
  const { t } = useTranslation("checking");
  const { formTitle, summary, passed, author, areaName, submittedAt } = check;
  const facts = [formatInstant(submittedAt), author.displayName, areaName ?? t("domain:noArea")];
  return (
    <Card onPress={onPress} style={{ gap: 4 }}>
      <Inline wrap style={{ justifyContent: "space-between" }}>
        <Text variant="strong" style={{ flexShrink: 1 }}>
          {formTitle}
        </Text>
        <Chip tone={passed ? "green" : "red"} label={t(passed ? "passed" : "failed")} />
      </Inline>
      {summary ? <Text>{summary}</Text> : null}
      <Text variant="caption" color="muted">
        {facts.join(" · ")}
      </Text>
    </Card>
  );
}
