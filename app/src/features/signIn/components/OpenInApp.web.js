import { useTranslation } from "react-i18next";
import { Button } from "../../../components/basics";
import { posterQueryIn } from "../lib/posterLink";

/** Hands a poster's link to the native app. A page cannot ask whether that is installed. */
export function OpenInApp() {
  const { t } = useTranslation("guests");
  const query = posterQueryIn(location.href);
  if (!query || !/Android|iPhone|iPad/.test(navigator.userAgent)) return null;
  query.set("server", location.origin);
  return (
    <Button
      role="link"
      href={`osr://report?${query}`}
      variant="plain"
      icon="phone-portrait-outline"
      label={t("openInApp")}
      onPress={() => {}}
    />
  );
}
