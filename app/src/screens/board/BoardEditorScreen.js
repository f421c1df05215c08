import { stateToPostAs } from "@osr/domain/board";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen, WhenLoaded } from "../../components";
import { useReportOnBoard } from "../../features/board";
import { EntryEditor } from "../../features/publishing";
import { useReport } from "../../features/reports";

export default function BoardEditorScreen({ route, navigation }) {
  const { t } = useTranslation("publishing");
  const { reportId } = route.params;
  const reportQuery = useReport(reportId);
  const boardQuery = useReportOnBoard(reportId);

  function editorFor(report, onBoard) {
    const state = stateToPostAs(report) ?? onBoard.entry?.wordedAs;
    if (state) return <EntryEditor {...{ report, state, onBoard }} onSaved={navigation.goBack} />;
    return (
      <Screen title={t("title")}>
        <EmptyState icon="megaphone" tone="grey" title={t("editor.notPossible")} />
      </Screen>
    );
  }
  return (
    <WhenLoaded title={t("title")} query={reportQuery}>
      {(report) => (
        <WhenLoaded title={t("title")} query={boardQuery}>
          {(onBoard) => editorFor(report, onBoard)}
        </WhenLoaded>
      )}
    </WhenLoaded>
  );
}
