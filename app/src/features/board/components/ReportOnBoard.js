import { stateToPostAs } from "@osr/domain/board";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useReportOnBoard } from "../hooks/useBoard";

/** What only a handler learns of an entry. */
const handlersNotes = (t, { entry, agreement }) => [
  entry.voices > 0 && t("board:voices", { count: entry.voices }),
  ["waiting", "declined"].includes(agreement) && t(`board:held.${agreement}`),
  entry.state === "fixed" && entry.wordedAs === "planned" && t("board:stillAPlan"),
];

function EntryRow({ report, onBoard }) {
  const { t } = useTranslation("board");
  const navigation = useNavigation();
  const { guest } = useMe().user;
  const { id, state, title } = onBoard.entry;
  const notes = [title, ...(report.handled ? handlersNotes(t, onBoard) : [])];
  return (
    <Row
      icon="megaphone"
      tone={state === "fixed" ? "green" : "purple"}
      label={t(state === "ended" ? "offBoard" : "onBoard")}
      hint={notes.filter(Boolean).join("\n")}
      onPress={guest ? undefined : () => navigation.navigate("BoardEntry", { id })}
    />
  );
}

function Standing({ report }) {
  const { t } = useTranslation("board");
  const navigation = useNavigation();
  const onBoard = useReportOnBoard(report.id).data;
  const state = report.handled && stateToPostAs(report);
  if (onBoard?.entry) {
    return (
      <RowGroup>
        <EntryRow {...{ report, onBoard }} />
      </RowGroup>
    );
  }
  if (!state) return null;
  return (
    <RowGroup>
      <Row
        icon="megaphone"
        tone={state === "fixed" ? "green" : "grey"}
        label={t(`post.${state}`)}
        hint={t(`heading.${state}`)}
        onPress={() => navigation.navigate("BoardEditor", { reportId: report.id })}
      />
    </RowGroup>
  );
}

/** On a report: its entry, or for a handler the offer to post one. */
export function ReportOnBoard({ report }) {
  if (report.managementOnly || !(report.handled || report.mine)) return null;
  return <Standing report={report} />;
}
