import { canBeHeld } from "@osr/domain/duty";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Card, Inline, Text, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useTextScale } from "../../../hooks/useWide";
import { useReportStep } from "../../reports";
import { HandlerSheet } from "./HandlerSheet";

/** Who has a report, for those who could take it or hand it on. */
export function HandlerRow({ report }) {
  const { t } = useTranslation("duty");
  const { user } = useMe();
  const [choosing, setChoosing] = useState(false);
  const flexBasis = 120 * useTextScale();
  const step = useReportStep(report.id, "change_handler");
  if (!report.handled || !canBeHeld(report)) return null;
  const from = report.handler?.id ?? null;
  const give = (handlerId) =>
    step.mutate({ handlerId, from }, { onError: (error) => toast.error(error) });
  const who = from === user.id ? "you" : from ? "other" : "none";
  const button = { variant: "plain", busy: step.isPending, style: styles.button };
  return (
    <Card style={styles.card}>
      <Inline wrap gap={0}>
        <Text variant="label" aria-live="polite" style={[styles.words, { flexBasis }]}>
          {t(`handler.${who}`, { name: report.handler?.displayName })}
        </Text>
        {who !== "you" && (
          <Button {...button} label={t("handler.take")} onPress={() => give(user.id)} />
        )}
        <Button {...button} label={t("handler.handOn")} onPress={() => setChoosing(true)} />
      </Inline>
      {choosing && (
        <HandlerSheet
          reports={[report]}
          value={from}
          onChange={give}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingRight: 4 },
  words: { flexGrow: 1, flexShrink: 1, paddingVertical: 8 },
  button: { paddingHorizontal: 10 },
});
