import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Platform, Share, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { Banner, Button, Sheet, Text, toast } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { isLocalOnly, slipLink } from "../../../helpers/server";
import { useMe } from "../../../hooks/useMe";
import { useSession } from "../../../hooks/useSession";
import { useSlipPrinter } from "../hooks/useSlips";
import { stepsOf } from "../lib/printSlips";

// A browser has a share sheet only over HTTPS, and not on every system.
const hasShareSheet = () => Platform.OS !== "web" || Boolean(navigator.share);

/** One person's activation code, to scan from this screen, share or print. */
export function SlipSheet({ slip, onClose }) {
  const { t } = useTranslation("enrolment");
  const { server } = useSession();
  const { org } = useMe();
  const print = useSlipPrinter();
  const { displayName: name, activationCode: code } = slip;
  const link = slipLink(server, code);
  const until = t("slip.until", { day: formatDay(slip.expiresAt) });
  const [, step] = stepsOf(server, slip);
  const message = t("slip.message", { name, org: org.name, link, step, code, until });

  const share = () =>
    Share.share({ message }).catch((error) => error.name !== "AbortError" && toast.error(error));
  const copy = () =>
    setStringAsync(message).then(() => toast.success(t("slip.copied")), toast.error);
  const passOn = hasShareSheet()
    ? { icon: "share-social", label: t("slip.share"), onPress: share }
    : { icon: "copy", label: t("slip.copy"), onPress: copy };

  return (
    <Sheet
      title={name}
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            variant="secondary"
            icon="print"
            label={t("slip.print")}
            onPress={() => print([slip]).catch(toast.error)}
          />
          <Button grow {...passOn} />
        </>
      }
    >
      <View role="img" aria-label={t("slip.picture", { name })} style={{ alignSelf: "center" }}>
        <QRCode value={link} size={190} quietZone={16} />
      </View>
      <Text selectable variant="title" center>
        {code}
      </Text>
      <Text color="muted" center>
        {`${until} ${t("slip.onlyTheirs", { name })}`}
      </Text>
      <LocalOnlyNotice />
    </Sheet>
  );
}

export function LocalOnlyNotice() {
  const { t } = useTranslation("enrolment");
  const { server } = useSession();
  if (!isLocalOnly(server)) return null;
  return <Banner tone="amber" icon="warning" message={t("slips.localOnly", { server })} />;
}
