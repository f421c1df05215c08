import { useTranslation } from "react-i18next";
import { EventForm, WithCase } from "../../features/incidents";

export default function EventRecordScreen() {
  const { t } = useTranslation("incidents");
  return <WithCase title={t("events:title")} Form={EventForm} />;
}
