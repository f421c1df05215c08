import { useState } from "react";
import { useTranslation } from "react-i18next";
import { errorText } from "../../../api/errors";
import { Dialog, QueryState, Row, RowGroup, Section, Text, toast } from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { useConsents } from "../hooks/usePrivacy";

/** The person's health answers that are held, and the way to have them erased. */
export function Consents({ inUse, onOpen }) {
  const { t } = useTranslation("privacy");
  const { onServer, local, withdrawal } = useConsents();
  const [asking, setAsking] = useState(false);
  if (!inUse && !onServer.data?.items.length) return null;

  function close() {
    setAsking(false);
    withdrawal.reset();
  }
  function onSuccess() {
    toast.success(t("withdraw.done"));
    close();
  }
  const list = ({ items }) =>
    items.length + local.length === 0 ? (
      <Text color="muted">{t("held.none")}</Text>
    ) : (
      <RowGroup>
        <Row
          danger
          icon="trash"
          label={t("withdraw.label")}
          hint={t("withdraw.hint")}
          onPress={() => setAsking(true)}
        />
        {items.map(({ reportId, number, formTitle, submittedAt }) => (
          <Row
            key={reportId}
            icon="medkit"
            tone="purple"
            label={formTitle}
            hint={`#${number} · ${formatInstant(submittedAt)}`}
            onPress={() => onOpen(reportId)}
          />
        ))}
      </RowGroup>
    );
  return (
    <Section quiet title={t("held.title")}>
      <QueryState query={onServer}>{list}</QueryState>
      <Dialog
        visible={asking}
        icon="trash"
        tone="red"
        title={t("withdraw.title")}
        message={t("withdraw.message")}
        confirmLabel={t("withdraw.confirm")}
        busy={withdrawal.isPending}
        error={withdrawal.error && errorText(withdrawal.error)}
        onConfirm={() => withdrawal.mutate(undefined, { onSuccess })}
        onClose={close}
      />
    </Section>
  );
}
