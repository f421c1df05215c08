import { useTranslation } from "react-i18next";
import { NoticeForm, WithCase } from "../../features/incidents";

export default function InsurerNoticeScreen() {
  const { t } = useTranslation("incidents");
  return <WithCase needsEvent title={t("events:clock.insurers")} Form={NoticeForm} />;
}
