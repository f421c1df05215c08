import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";

/** Stands under the hazard's class once it is psychosocial, which is often about the supervisor. */
export function ManagementSuggestion({ taken, onTake }) {
  const { t } = useTranslation("reporting");
  const words = taken
    ? { message: t("readers.managementOnly") }
    : {
        message: t("readers.suggestion"),
        action: { label: t("readers.takeSuggestion"), onPress: onTake },
      };
  return <Banner tone="purple" icon="lock-closed" {...words} />;
}
