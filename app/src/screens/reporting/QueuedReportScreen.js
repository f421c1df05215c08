import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  EmptyState,
  LoadingState,
  Screen,
  Section,
  Text,
  toast,
} from "../../components";
import { useAreas } from "../../features/areas";
import { AnswerList, DangerNotice } from "../../features/forms";
import { PhotoStrip } from "../../features/photos";
import {
  checkContent,
  factsOfContent,
  FailureButtons,
  failureText,
  isDraft,
  isForManagement,
  isQueued,
  isRefused,
  OtherAddressBanner,
  syncLook,
  useLocalReports,
  useSentCheck,
} from "../../features/queue";
import { useSentReportId } from "../../features/reports";
import { useMe } from "../../hooks/useMe";
import { useOnline } from "../../hooks/useOnline";

const WARNING = { flex: 1, paddingVertical: 14 };

/** A report between Submit and the server's reply, when it gives way to Report detail. */
export default function QueuedReportScreen({ route: { params }, navigation }) {
  const { t } = useTranslation("reporting");
  const { clientId } = params;
  const { guest } = useMe().user;
  const { loaded, records } = useLocalReports();
  const record = records.find((each) => each.clientId === clientId);
  const receipt = useSentReportId(clientId, { enabled: loaded && !record });
  const mayBeCheck = Boolean(record?.checkId) || (!record && receipt.data === null);
  const sentCheck = useSentCheck(clientId, { enabled: mayBeCheck && !guest });
  const check = sentCheck.data;
  const id = record?.checkId ? null : (record?.reportId ?? receipt.data);
  const returned = isDraft(record);
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    if (returned) navigation.replace("FillForm", { clientId });
    else if (check?.passed) {
      toast.success(t("checking:stored"));
      navigation.goBack();
    } else if (check) navigation.replace("CheckDetail", { id: check.id, sent: "true" });
    else if (id) {
      toast.success(t("queued.sent"));
      navigation.replace("ReportDetail", { id });
    }
  }, [focused, returned, id, check, clientId, navigation, t]);

  if (isQueued(record)) return <Queued record={record} onDone={navigation.goBack} />;
  const showMine = {
    label: t("mine.title"),
    onPress: () => navigation.navigate("MyReports", {}, { pop: true }),
  };
  return (
    <Screen title={t("queued.title")}>
      {id || check || returned || receipt.isPending || sentCheck.isLoading ? (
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
  const { content, photos, failure } = record;
  const { state, label, ...look } = syncLook(record, useOnline());
  const { dangerNow, areaId } = factsOfContent(content);
  const areaName =
    useAreas().data?.find((area) => area.id === areaId)?.name ?? t("form.areaChosen");
  const report = { template: content.template, answers: checkContent(content).answers, areaName };
  const outlook = isRefused(record) ? t("queue:refused") : t("queue:keepsTrying");
  const progress = dangerNow && state === "sending" ? t("queue:unconfirmed") : t(`queued.${state}`);
  const failed = state === "failed";
  const done = { label: t("common:done"), onPress: onDone };
  // Where Submit was, a second tap must not dismiss the warning.
  const waiting = dangerNow ? (
    <Text variant="strong" color="danger" center style={WARNING}>
      {t("queue:tellSomeone")}
    </Text>
  ) : (
    <Button grow {...done} />
  );
  return (
    <Screen
      title={content.template.title}
      offlineMessage={t("queued.offlineStrip")}
      footer={failed ? <FailureButtons record={record} onDiscarded={onDone} /> : waiting}
    >
      {dangerNow && <DangerNotice unsent areaId={areaId} />}
      <Banner
        {...look}
        title={label}
        message={failed ? `${failureText(failure)} ${outlook}` : progress}
      />
      {state === "otherAddress" && <OtherAddressBanner />}
      {dangerNow && !failed && <Button variant="secondary" {...done} />}
      {content.confidential && <Banner tone="grey" icon="eye-off" message={t("form.nameHidden")} />}
      {isForManagement(content) && (
        <Banner tone="purple" icon="lock-closed" message={t("readers.managementOnly")} />
      )}
      <AnswerList report={report} />
      {photos.length > 0 && (
        <Section title={t("photos:label")}>
          <PhotoStrip photos={photos} />
        </Section>
      )}
    </Screen>
  );
}
