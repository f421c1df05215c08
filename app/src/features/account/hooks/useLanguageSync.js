import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../../hooks/useMe";
import { useOnline } from "../../../hooks/useOnline";
import { followAccountLanguage, isLanguageUnsaved } from "../../../locales/preference";
import { useChangeProfile } from "./useAccount";

/** Saves a language chosen on this device to the account, and otherwise follows the account's. */
export function useLanguageSync() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const saved = useMe().user.language;
  const client = useQueryClient();
  const online = useOnline();
  const { mutate } = useChangeProfile();

  useEffect(() => {
    const isNews = saved === null || (isLanguageUnsaved() && saved !== language);
    if (!isNews) followAccountLanguage(saved);
    else if (online) mutate({ language });
  }, [saved, language, online, mutate]);

  useEffect(() => {
    const refetch = () =>
      client.invalidateQueries({ predicate: (query) => query.queryKey[0] !== "me" });
    i18n.on("languageChanged", refetch);
    return () => i18n.off("languageChanged", refetch);
  }, [client, i18n]);
}
