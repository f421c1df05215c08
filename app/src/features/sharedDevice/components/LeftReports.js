import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { logError } from "../../../helpers/log";
import { useSession } from "../../../hooks/useSession";
import { useIsShared, useLeftReports } from "../hooks/useSharedDevice";
import { forgetTurn } from "../lib/turn";

/** Shows nothing. It sends what earlier users left, whoever is signed in, and clears their turn. */
export function LeftReportsSender() {
  const { signedIn } = useSession();
  useLeftReports();
  useEffect(() => {
    if (!signedIn) forgetTurn().catch((error) => logError("ending a turn", error));
  }, [signedIn]);
  return null;
}

/** For the sign-in screen. It never says whose reports are waiting. */
export function SharedDeviceNotice() {
  const { t } = useTranslation("guests");
  const shared = useIsShared().data;
  const count = useLeftReports();
  if (count > 0) {
    return (
      <Banner
        tone="amber"
        icon="cloud-upload"
        title={t("shared.waiting", { count })}
        message={t("shared.waitingHelp")}
      />
    );
  }
  return shared ? <Banner tone="blue" icon="tablet-portrait" message={t("shared.notice")} /> : null;
}
