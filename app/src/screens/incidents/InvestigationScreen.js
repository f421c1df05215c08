import { useTranslation } from "react-i18next";
import { InvestigationForm, WithCase } from "../../features/incidents";

export default function InvestigationScreen() {
  const { t } = useTranslation("incidents");
  return <WithCase needsEvent title={t("investigation")} Form={InvestigationForm} />;
}
