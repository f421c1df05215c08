import { useTranslation } from "react-i18next";
import { Button, Stack, Text } from "../../../components";
import { APP_VERSION } from "../../../redux/version";
import { copyLog } from "../../crashes";

/** The foot of Settings, with what someone who gives support would ask for. */
export function SupportSection({ where }) {
  const { t } = useTranslation("support");
  return (
    <Stack gap={0}>
      <Text variant="caption" color="muted" center>
        {`${where}\n${t("version", { version: APP_VERSION })}`}
      </Text>
      <Button variant="plain" label={t("log.copy")} onPress={copyLog} />
    </Stack>
  );
}
