import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Dialog, Row, RowGroup, Section, toast } from "../../../components";
import { useTakeDown } from "../hooks/useEntries";

export function HandlerTools({ entry }) {
  const { t } = useTranslation("publishing");
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const takingDown = useTakeDown(entry);
  const { reportId, voices } = entry;
  function onSuccess() {
    setAsking(false);
    toast.success(t("takeDown.done"));
    navigation.goBack();
  }
  return (
    <Section quiet title={t("tools.title")}>
      <RowGroup>
        {(voices > 0 || entry.state === "planned") && (
          <Row
            icon="hand-right"
            tone="purple"
            label={t("board:voices", { count: voices })}
            hint={t("tools.noNames")}
          />
        )}
        <Row
          icon="create"
          label={t("tools.edit")}
          onPress={() => navigation.navigate("BoardEditor", { reportId })}
        />
        <Row
          icon="document-text"
          tone="blue"
          label={t("tools.report")}
          onPress={() => navigation.navigate("ReportDetail", { id: reportId }, { pop: true })}
        />
        <Row danger icon="trash" label={t("takeDown.action")} onPress={() => setAsking(true)} />
      </RowGroup>
      <Dialog
        visible={asking}
        tone="red"
        icon="trash"
        title={t("takeDown.title")}
        message={t(voices > 0 ? "takeDown.followed" : "takeDown.message")}
        error={takingDown.error && errorText(takingDown.error)}
        confirmLabel={t("takeDown.action")}
        busy={takingDown.isPending}
        onConfirm={() => takingDown.mutate(undefined, { onSuccess })}
        onClose={() => setAsking(false)}
      />
    </Section>
  );
}
