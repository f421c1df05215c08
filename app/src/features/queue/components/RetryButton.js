import { useTranslation } from "react-i18next";
import { Button, toast } from "../../../components";
import { useOutbox } from "../hooks/useOutbox";

/** Sends a failed report or its photos again; with no `clientId`, all that failed. */
export function RetryButton({ clientId, ...button }) {
  const { t } = useTranslation("reporting");
  const { retry } = useOutbox();
  return (
    <Button
      icon="refresh"
      label={clientId ? t("retry") : t("retryAll")}
      onPress={() => retry(clientId).catch(() => toast.error(t("form.freeSpace")))}
      {...button}
    />
  );
}
