import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyState, QueryState, Screen, Section } from "../../../components";
import { useNothingToReport, useReminders } from "../../reminders";
import { useNotice } from "../hooks/useNotice";
import { NoticeText } from "./NoticeText";

const NARROW = { paddingHorizontal: 8 };

/** Gives `children(start)` a draft to open: on a sensitive form, only once it carries consent. */
export function ConsentGate({ start, children, onLeave }) {
  if (!start.content.template.sensitive) return children(start);
  return <Gate {...{ start, onLeave }}>{children}</Gate>;
}

const hasConsent = ({ content, fieldErrors }, notice) =>
  content.consentVersion >= (notice?.version ?? 1) && !fieldErrors?.consentVersion;

function withConsent(start, consentVersion) {
  const others = Object.entries(start.fieldErrors ?? {}).filter(
    ([field]) => field !== "consentVersion",
  );
  const fieldErrors = others.length > 0 ? Object.fromEntries(others) : undefined;
  return { ...start, content: { ...start.content, consentVersion }, fieldErrors };
}

function Gate({ start, children, onLeave }) {
  const { t } = useTranslation("consent");
  const notice = useNotice();
  // Once the form is open, a newer notice does not interrupt it.
  const [agreed, setAgreed] = useState(hasConsent(start, notice.data) ? start : null);
  if (agreed) return children(agreed);

  const { template, consentVersion } = start.content;
  const version = notice.data?.version;
  const again = start.fieldErrors?.consentVersion ?? (consentVersion && t("gate.changed"));
  const footer = (
    <>
      <DeclineButton templateId={template.id} onDeclined={onLeave} />
      {version > 0 && (
        <Button
          grow
          style={NARROW}
          label={t("gate.agree")}
          onPress={() => setAgreed(withConsent(start, version))}
        />
      )}
    </>
  );
  return (
    <Screen title={template.title} offlineMessage={t("gate.offline")} footer={footer}>
      <QueryState query={notice}>
        {(loaded) =>
          loaded.version === 0 ? (
            <EmptyState
              icon="lock-closed"
              title={t("gate.closed")}
              message={t("gate.closedHint")}
            />
          ) : (
            <>
              {again && <Banner tone="amber" message={again} />}
              <Banner
                tone="purple"
                icon="shield-checkmark"
                title={t("gate.title")}
                message={t("gate.message")}
              />
              <Section title={t("notice.title")}>
                <NoticeText notice={loaded} />
              </Section>
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

/** Settles the form's reminder just as "Nothing to report" does, so nobody can tell who declined. */
function DeclineButton({ templateId, onDeclined }) {
  const { t } = useTranslation("consent");
  const reminder = useReminders().shown?.find((one) => one.templateId === templateId);
  const settling = useNothingToReport(templateId, t("gate.declined"));
  const decline = () =>
    reminder ? settling.mutate(reminder, { onSuccess: onDeclined }) : onDeclined();
  return (
    <Button
      grow
      variant="secondary"
      style={NARROW}
      label={t("gate.decline")}
      busy={settling.isPending}
      onPress={decline}
    />
  );
}
