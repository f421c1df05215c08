import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, CategoryTile, Chip, IconButton, Inline, Text, Touchable } from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { useOnline } from "../../../hooks/useOnline";
import {
  factsOfContent,
  failureText,
  FailureButtons,
  isDraft,
  isUntoldDanger,
  syncLook,
} from "../../queue";

/** A draft or a queued report in a list. The handlers get the record. */
export const LocalReportCard = memo(function LocalReportCard({ record, onOpen, onDelete }) {
  const { t } = useTranslation("reporting");
  const { state, ...chip } = syncLook(record, useOnline());
  const { template } = record.content;
  const { summary } = factsOfContent(record.content);
  const danger = isUntoldDanger(record);
  const details = [
    summary !== template.title && template.title,
    record.photos.length > 0 && t("photos:count", { count: record.photos.length }),
    formatInstant(record.submittedAt ?? record.savedAt),
  ];
  return (
    <Card tone={danger || chip.tone === "red" ? "red" : undefined} style={styles.card}>
      <Inline gap={0}>
        <Touchable onPress={() => onOpen(record)} style={styles.main}>
          <Inline gap={10}>
            <CategoryTile category={template.category} />
            <View style={styles.grow}>
              <Text variant="strong" numberOfLines={2}>
                {summary}
              </Text>
              <Text variant="caption" color="muted">
                {details.filter(Boolean).join(" · ")}
              </Text>
            </View>
          </Inline>
          <Inline>
            <Chip {...chip} />
          </Inline>
          {danger && (
            <Text variant="strong" color="danger">
              {t("queue:nobodyToldHint")}
            </Text>
          )}
        </Touchable>
        {isDraft(record) && (
          <IconButton
            icon="trash-outline"
            color="muted"
            label={t("draft.deleteNamed", { summary })}
            onPress={() => onDelete(record)}
            style={styles.delete}
          />
        )}
      </Inline>
      {state === "failed" && (
        <View style={styles.failure}>
          <Text variant="caption" color="danger">
            {failureText(record.failure)}
          </Text>
          <Inline wrap align="stretch">
            <FailureButtons record={record} onEditing={onOpen} />
          </Inline>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  main: { flex: 1, gap: 10, padding: 14 },
  grow: { flex: 1 },
  delete: { marginRight: 6 },
  failure: { gap: 10, padding: 14, paddingTop: 0 },
});
