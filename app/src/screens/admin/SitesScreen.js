import { useTranslation } from "react-i18next";
import { Screen } from "../../components";
import { ShiftList, SiteList } from "../../features/sites";

export default function SitesScreen() {
  const { t } = useTranslation("admin");
  return (
    <Screen title={t("link.Sites.label")}>
      <SiteList />
      <ShiftList />
    </Screen>
  );
}
