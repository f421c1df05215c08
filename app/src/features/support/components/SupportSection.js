import { useTranslation } from "react-i18next";
import { Row, RowGroup, Section } from "../../../components";
import { APP_VERSION } from "../../../redux/version";
import { copyLog } from "../lib/copyLog";

export function SupportSection() {
  const { t } = useTranslation("support");
  return (
    <Section quiet title={t("version", { version: APP_VERSION })}>
      <RowGroup>
        <Row icon="copy" tone="grey" label={t("log.copy")} hint={t("log.hint")} onPress={copyLog} />
      </RowGroup>
    </Section>
  );
}
