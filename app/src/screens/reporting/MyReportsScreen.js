import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, PagedList, Screen, toast } from "../../components";
import {
  hasFailed,
  isDraft,
  isSynced,
  OtherAddressBanner,
  RetryButton,
  UnsentPhotos,
  useLocalReports,
  useOutbox,
} from "../../features/queue";
import {
  DeleteDraftDialog,
  LocalReportCard,
  MyChecksLink,
  StatusButton,
  StatusSegments,
  useMyReports,
} from "../../features/reporting";
import { ReportCard } from "../../features/reports";

const keyOf = (item) => item.clientId ?? item.id;

export default function MyReportsScreen({ route, navigation }) {
  const { t } = useTranslation("reporting");
  const { deleteDraft } = useOutbox();
  const { records, unreadable } = useLocalReports();
  const { filter, query, items } = useMyReports(route.params?.show);
  const [deleting, setDeleting] = useState(null);
  const show = (name) => navigation.setParams({ show: name });

  const open = useCallback(
    ({ id, clientId, ...record }) =>
      id
        ? navigation.navigate("ReportDetail", { id })
        : navigation.navigate(isDraft(record) ? "FillForm" : "QueuedReport", { clientId }),
    [navigation],
  );
  const renderCard = useCallback(
    (item) =>
      item.id ? (
        <ReportCard report={item} onPress={open} />
      ) : (
        <LocalReportCard record={item} onOpen={open} onDelete={setDeleting} />
      ),
    [open],
  );
  function confirmDelete() {
    setDeleting(null);
    deleteDraft(deleting.clientId).then(() => toast.success(t("draft.deleted")), toast.error);
  }

  const header = (
    <>
      <StatusSegments value={filter} onChange={show} />
      <MyChecksLink />
      <OtherAddressBanner />
      {unreadable && <Banner tone="red" icon="alert-circle" message={t("mine.unreadable")} />}
      {records.filter(hasFailed).length > 1 && <RetryButton variant="secondary" />}
      {records.filter(isSynced).map(({ clientId, reportId, actionId }) => (
        <UnsentPhotos key={clientId} {...{ reportId, actionId }} />
      ))}
    </>
  );
  const empty =
    filter === "all"
      ? {
          icon: "document-text",
          title: t("mine.empty"),
          action: { label: t("home.send"), onPress: () => navigation.navigate("FillForm") },
        }
      : {
          title: t("mine.noMatch"),
          action: { label: t("mine.showAll"), onPress: () => show("all") },
        };

  return (
    <Screen
      title={t("mine.title")}
      right={<StatusButton value={filter} onChange={show} />}
      scroll={false}
    >
      <PagedList {...{ query, items, keyOf, header, empty }} renderItem={renderCard} />
      <DeleteDraftDialog
        visible={Boolean(deleting)}
        onConfirm={confirmDelete}
        onClose={() => setDeleting(null)}
      />
    </Screen>
  );
}
