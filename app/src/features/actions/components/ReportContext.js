import { meaningsOf, valuesOf } from "@osr/domain/answers";
import { useTranslation } from "react-i18next";
import { Button, Card, CategoryTile, Inline, Stack, Text } from "../../../components";
import { placeText } from "../lib/wording";

/** The report that an action is for, and what its author wrote with the given `meaning`, to reuse. */
export function ReportContext({ report, meaning, onUse }) {
  const { t } = useTranslation("actions");
  const said = meaningsOf(report.template.questions, valuesOf(report.answers))[meaning]?.value;
  return (
    <Card>
      <Inline gap={10}>
        <CategoryTile category={report.category} />
        <Stack grow gap={0}>
          <Text variant="strong" numberOfLines={2}>
            {report.summary}
          </Text>
          <Text variant="caption" color="muted">
            {placeText(t, { reportNumber: report.number, areaName: report.areaName })}
          </Text>
        </Stack>
      </Inline>
      {report.managementOnly && (
        <Text variant="caption" tone="purple">
          {t("said.managementOnly")}
        </Text>
      )}
      {said ? (
        <Inline wrap>
          <Stack gap={0} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 180 }}>
            <Text variant="label" color="muted">
              {t(`said.${meaning}`)}
            </Text>
            <Text numberOfLines={4}>{said}</Text>
          </Stack>
          <Button variant="plain" label={t("said.use")} onPress={() => onUse(said)} />
        </Inline>
      ) : null}
    </Card>
  );
}
