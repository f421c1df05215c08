import { useTranslation } from "react-i18next";
import { Row } from "../../../components";
import { useAreas } from "../../areas";

/** The area that a poster or an earlier report has set. */
export function GivenArea({ id }) {
  const { t } = useTranslation("reporting");
  const name = useAreas().data?.find((area) => area.id === id && area.active)?.name;
  return name ? <Row flush icon="location" label={name} hint={t("form.area")} /> : null;
}
