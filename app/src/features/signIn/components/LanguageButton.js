import { useTranslation } from "react-i18next";
import { Button } from "../../../components/basics";
import { chooseLanguage } from "../../../locales/preference";

/** Switches to the other language, for someone with no account that keeps one. */
export function LanguageButton() {
  const { t, i18n } = useTranslation("account");
  const other = i18n.language === "en" ? "es" : "en";
  return (
    <Button
      variant="plain"
      icon="language"
      label={t(`language.${other}`)}
      onPress={() => chooseLanguage(other)}
    />
  );
}
