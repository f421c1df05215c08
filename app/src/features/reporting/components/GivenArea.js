import { useTranslation } from "react-i18next";
import { Banner, Row } from "../../../components";

/** The area that a poster or an earlier report names, as `useFormStart` found it. */
export function GivenArea({ given }) {
  const { t } = useTranslation("reporting");
  if (!given) return null;
  if (!given.trouble) {
    return (
      <Row flush icon="location" label={given.name ?? t("form.areaChosen")} hint={t("form.area")} />
    );
  }
  const message = t(`givenArea.${given.trouble}`, { name: given.name });
  return <Banner tone="amber" icon="location" message={message} />;
}
