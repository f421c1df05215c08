import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "../../../components";

export function IndicatorsLink({ siteId }) {
  const { t } = useTranslation("indicators");
  const navigation = useNavigation();
  const open = () => navigation.navigate("Indicators", siteId && { siteId });
  return (
    <RowGroup>
      <Row icon="speedometer" tone="red" label={t("title")} hint={t("hint")} onPress={open} />
    </RowGroup>
  );
}
