import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Banner, Button, Text, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { useOnline } from "../../../hooks/useOnline";

/** What to do when someone is in danger. `held` says that the report is stuck on the device. */
export function DangerNotice({ held }) {
  const { t } = useTranslation("reporting");
  const { emergencyInstruction, emergencyPhone: phone } = useMe().org;
  const online = useOnline();
  const call = () =>
    Linking.openURL(`tel:${phone.replace(/[^\d+*,]/g, "")}`).catch(() =>
      toast.error(t("danger.cannotCall", { phone })),
    );
  return (
    <Banner tone="red" icon="alert-circle" title={t("danger.title")}>
      {phone ? (
        <Button variant="danger" icon="call" label={t("danger.call", { phone })} onPress={call} />
      ) : null}
      {(held || !online) && (
        <Text variant="strong" tone="red">
          {online ? t("danger.notSent") : t("danger.offline")}
        </Text>
      )}
      <Text tone="red">{emergencyInstruction || t("danger.instruction")}</Text>
    </Banner>
  );
}
