import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, CategoryTile, Chip, Inline, Text } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { KindSummary } from "../../forms";
import { PhotoStrip } from "../../photos";
import { UnsentPhotos } from "../../queue";
import {
  areaText,
  asSentText,
  formText,
  nameOnScreen,
  ReportFlags,
  ReportStatusChip,
} from "../../reports";
import { LateChip } from "./InboxChips";

export function ReportHead({ report }) {
  const { t } = useTranslation("triage");
  const asSent = asSentText(t, report);
  const form = formText(report);
  const category = t(`domain:category.${report.category}`);
  const source =
    nameOnScreen(t, report.author, report.confidential) ?? formatDay(report.submittedAt);
  return (
    <Card>
      <Inline gap={10}>
        <CategoryTile category={report.category} />
        <View style={styles.words}>
          <Text variant="strong">{form ?? category}</Text>
          <Text variant="caption" color="muted">
            {[form && category, areaText(t, report), source].filter(Boolean).join(" · ")}
          </Text>
        </View>
      </Inline>
      {!report.sensitive && <KindSummary report={report} />}
      <PhotoStrip photos={report.photos.filter(({ actionId }) => !actionId)} />
      <UnsentPhotos reportId={report.id} />
      <Inline wrap gap={6}>
        <ReportStatusChip report={report} />
        <ReportFlags report={report} />
        {report.handled && <LateChip report={report} />}
        {report.mine && report.confidential && <Chip icon="eye-off" label={t("detail.hidden")} />}
      </Inline>
      {asSent && (
        <Text variant="caption" color="muted">
          {asSent}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
