import { useTranslation } from "react-i18next";
import { Row, Text } from "../../../components";
import { APP_VERSION } from "../../../redux/version";
import { copyLog } from "../../crashes";

/* What someone who gives support would ask for, in Settings. */

export function ErrorLogRow() {
  const { t } = useTranslation("support");
  return <Row icon="copy" tone="grey" label={t("log.copy")} onPress={copyLog} />;
}

export function VersionLine({ where }) {
  const { t } = useTranslation("support");
  return (
    <Text variant="caption" color="muted" center>
      {`${where}\n${t("version", { version: APP_VERSION })}`}
    </Text>
  );
}
