import { useTranslation } from "react-i18next";
import { Banner } from "..";
import { useLocalReports } from "../../hooks/reporting/useOutbox";
import { useOnline } from "../../hooks/useOnline";
import { hasFailed, isDraft } from "../../offline/records";

const needsHelp = (record) => hasFailed(record) || Boolean(record.fieldErrors);

/** The most pressing thing that is still on this device, or else that it is offline. */
export function UnsentBanner({ onPress }) {
  const { t } = useTranslation("reporting");
  const { records } = useLocalReports();
  const online = useOnline();
  const stuck = records.filter(needsHelp).length;
  const drafts = records.filter(isDraft).length;
  const waiting = records.length - drafts;

  if (stuck > 0) {
    const words = { title: t("home.stuck", { count: stuck }), message: t("home.stuckHint") };
    return <Banner tone="red" icon="alert-circle" {...words} onPress={onPress} />;
  }
  if (waiting > 0) {
    const title = t("home.waiting", { count: waiting });
    const message = online ? t("sync.sending") : t("sync.offline");
    return <Banner tone="amber" icon="cloud-upload" {...{ title, message, onPress }} />;
  }
  if (!online) return <Banner tone="grey" icon="cloud-offline" message={t("home.offline")} />;
  if (drafts === 0) return null;
  return (
    <Banner
      tone="grey"
      icon="create"
      title={t("home.drafts", { count: drafts })}
      onPress={onPress}
    />
  );
}
