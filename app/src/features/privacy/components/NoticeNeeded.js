import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { useNotice } from "../../consent";
import { useTemplates } from "../../forms";

/** Tells an admin that a sensitive form is waiting for the privacy notice. */
export function NoticeNeeded() {
  const { t } = useTranslation("privacy");
  const navigation = useNavigation();
  const enabled = useTemplates().data?.some(({ sensitive }) => sensitive) ?? false;
  const notice = useNotice({ enabled }).data;
  if (!enabled || notice?.version !== 0) return null;
  return (
    <Banner
      tone="amber"
      icon="shield-checkmark"
      title={t("needed.title")}
      message={t("needed.message")}
      onPress={() => navigation.navigate("NoticeEditor")}
    />
  );
}
