import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, EmptyState, LoadingState, Screen, Section, toast } from "../../components";
import { useAreas } from "../../features/areas";
import { AnswerList, DangerNotice } from "../../features/forms";
import { PhotoStrip } from "../../features/photos";
import {
  checkContent,
  factsOfContent,
  failureText,
  isDraft,
  isQueued,
  RetryButton,
  syncLook,
  useLocalReports,
} from "../../features/queue";
import { useSentReportId } from "../../features/reports";
import { useOnline } from "../../hooks/useOnline";

/** A report between Submit and the server's reply, when it gives way to Report detail. */
export default function QueuedReportScreen({ route: { params }, navigation }) {
  const { t } = useTranslation("reporting");
  const { clientId } = params;
  const { loaded, records } = useLocalReports();
  const record = records.find((each) => each.clientId === clientId);
  const receipt = useSentReportId(clientId, { enabled: loaded && !record });
  const id = record?.reportId ?? receipt.data;
  const returned = isDraft(record);
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    if (returned) navigation.replace("FillForm", { clientId });
    else if (id) {
      toast.success(t("queued.sent"));
      navigation.replace("ReportDetail", { id });
    }
  }, [focused, returned, id, clientId, navigation, t]);

  if (isQueued(record)) return <Queued record={record} onDone={navigation.goBack} />;
  const showMine = {
    label: t("mine.title"),
    onPress: () => navigation.navigate("MyReports", {}, { pop: true }),
  };
  return (
    <Screen title={t("queued.title")}>
      {id || returned || receipt.isPending ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="paper-plane"
          title={t("queued.gone")}
          message={t("queued.goneHint")}
          action={showMine}
        />
      )}
    </Screen>
  );
}

function Queued({ record, onDone }) {
  const { t } = useTranslation("reporting");
  const { clientId, content, photos, failure } = record;
  const { state, label, ...look } = syncLook(record, useOnline());
  const { dangerNow, areaId } = factsOfContent(content);
  const areaName =
    useAreas().data?.find((area) => area.id === areaId)?.name ?? t("form.areaChosen");
  const report = { template: content.template, answers: checkContent(content).answers, areaName };
  const message = failure ? `${failureText(failure)} ${t("queued.kept")}` : t(`queued.${state}`);
  return (
    <Screen
      title={content.template.title}
      offlineMessage={t("queued.offlineStrip")}
      footer={
        failure ? (
          <RetryButton grow clientId={clientId} />
        ) : (
          <Button grow label={t("common:done")} onPress={onDone} />
        )
      }
    >
      <Banner {...look} title={label} message={message} />
      {dangerNow && <DangerNotice held={state !== "sending"} />}
      {content.confidential && <Banner tone="grey" icon="eye-off" message={t("form.nameHidden")} />}
      <AnswerList report={report} />
      {photos.length > 0 && (
        <Section title={t("photos:label")}>
          <PhotoStrip photos={photos} />
        </Section>
      )}
    </Screen>
  );
}
