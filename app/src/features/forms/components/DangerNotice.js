import { dialLink } from "@osr/domain/phone";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Banner, Button, Text, toast } from "../../../components";
import { useOnline } from "../../../hooks/useOnline";
import { useEmergency } from "../../areas";

/**
 * Says what to do when someone is in danger in this area. `unsent` means that the report is still
 * on the device, and `arrived` that the server has it.
 */
export function DangerNotice({ areaId, unsent, arrived }) {
  const { t } = useTranslation("reporting");
  const { emergencyInstruction, emergencyPhone: phone } = useEmergency(areaId);
  const online = useOnline();
  const link = phone && dialLink(phone);
  const call = () =>
    Linking.openURL(link).catch(() => toast.error(t("danger.cannotCall", { phone })));
  return (
    <Banner tone="red" icon="alert-circle" title={t("danger.title")}>
      {link ? (
        <Button variant="danger" icon="call" label={t("danger.call", { phone })} onPress={call} />
      ) : null}
      {(unsent || (!online && !arrived)) && (
        <Text variant="strong" tone="red">
          {online ? t("danger.notSent") : t("danger.offline")}
        </Text>
      )}
      <Text tone="red">{emergencyInstruction || t("danger.instruction")}</Text>
    </Banner>
  );
}
