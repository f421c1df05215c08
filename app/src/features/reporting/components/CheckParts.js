import { failuresOf } from "@osr/domain/checklists";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner, Button, Card, Row, RowGroup, Text } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useChecklists } from "../../forms";
import { checkContent, isForManagement } from "../../queue";

const hasFailure = (content) =>
  failuresOf(content.template, checkContent(content).answers).length > 0;

/** Stands in a check where a report has its choice of readers. */
export function CheckIntro({ content }) {
  const { t } = useTranslation("checking");
  const navigation = useNavigation();
  const { displayName: name } = useMe().user;
  return (
    <Card style={{ gap: 0, paddingBottom: 4 }}>
      <Text variant="caption" color="muted">
        {t(isForManagement(content) ? "introManagement" : "intro", { name })}
      </Text>
      <Button
        variant="plain"
        icon="eye-off"
        label={t("hiddenReport")}
        onPress={() => navigation.push("FillForm", { confidential: "true" })}
      />
    </Card>
  );
}

/** Photos go on the report of a failure, so a check offers them only once something fails. */
export function CheckPhotos({ draft: { content, photos }, children }) {
  const { t } = useTranslation("checking");
  if (!content.asCheck) return children;
  const fails = hasFailure(content);
  if (!fails && photos.length === 0) return null;
  return (
    <>
      <Banner tone="amber" icon="alert-circle" message={t(fails ? "willReport" : "photosUnused")} />
      {children}
    </>
  );
}

export function MyChecksLink() {
  const { t } = useTranslation("checking");
  const navigation = useNavigation();
  const { guest } = useMe().user;
  if (useChecklists().length === 0 || guest) return null;
  const open = () => navigation.navigate("Checks", { mine: "true" });
  return (
    <RowGroup>
      <Row icon="checkmark-done" tone="green" label={t("mine")} onPress={open} />
    </RowGroup>
  );
}
