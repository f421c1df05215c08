import { setStringAsync } from "expo-clipboard";
import { Platform } from "react-native";
import { toast } from "../../../components/basics";
import { readLog } from "../../../helpers/log";
import { i18n } from "../../../locales/i18n";
import { APP_VERSION } from "../../../redux/version";

export async function copyLog() {
  const system = Platform.OS === "web" ? navigator.userAgent : `${Platform.OS} ${Platform.Version}`;
  const lines = [`Safety Reports ${APP_VERSION}, ${system}`, ...(await readLog().catch(() => []))];
  const copied = await setStringAsync(lines.join("\n")).catch(() => false);
  if (copied) toast.success(i18n.t("support:log.copied"));
  else toast.error(i18n.t("support:log.notCopied"));
}
