import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton, Row, RowGroup } from "../../../components";
import { useChecklists } from "../../forms";

/* The ways from the overview to the figures about forms, which keep its range and place. */

function useOpener({ category, ...filter }) {
  const navigation = useNavigation();
  return (screen) => () => navigation.navigate(screen, filter);
}

export function ChecksButton({ filter }) {
  const { t } = useTranslation("checks");
  const open = useOpener(filter);
  if (useChecklists().length === 0) return null;
  return <IconButton icon="clipboard-outline" label={t("title")} onPress={open("CheckFigures")} />;
}

export function FormFigureLinks({ filter }) {
  const { t } = useTranslation("checks");
  const open = useOpener(filter);
  const hasChecklists = useChecklists().length > 0;
  return (
    <RowGroup>
      {hasChecklists && (
        <Row
          icon="clipboard"
          tone="green"
          label={t("title")}
          hint={t("hint")}
          onPress={open("CheckFigures")}
        />
      )}
      <Row
        icon="list"
        tone="blue"
        label={t("answers.title")}
        hint={t("answers.hint")}
        onPress={open("AnswerFigures")}
      />
    </RowGroup>
  );
}
