import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../../hooks/useMe";
import { useOnline } from "../../../hooks/useOnline";
import { useChangeProfile } from "./useAccount";

/** Keeps the server's words, in replies and in mail, in the app's language. */
export function useLanguageSync() {
  const { i18n } = useTranslation();
  const { language } = i18n;
  const { user } = useMe();
  const client = useQueryClient();
  const online = useOnline();
  const { mutate } = useChangeProfile();

  // Not on each change of the user, or two devices in two languages would take turns for ever.
  const tellServer = useEffectEvent(() => user.language !== language && mutate({ language }));
  useEffect(() => {
    if (online) tellServer();
  }, [language, online]);

  useEffect(() => {
    const refetch = () =>
      client.invalidateQueries({ predicate: (query) => query.queryKey[0] !== "me" });
    i18n.on("languageChanged", refetch);
    return () => i18n.off("languageChanged", refetch);
  }, [client, i18n]);
}
