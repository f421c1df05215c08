import { useTranslation } from "react-i18next";
import { Banner } from "../../../components";
import { useOnline } from "../../../hooks/useOnline";
import { useSession } from "../../../hooks/useSession";
import { useLocalReports } from "../hooks/useOutbox";
import { isDraft, isQueued, isSynced, isUntoldDanger } from "../lib/records";
import { OtherAddressBanner } from "./OtherAddressBanner";

const needsHelp = ({ syncState, fieldErrors }) => syncState === "failed" || Boolean(fieldErrors);

/**
 * The most pressing thing that is still on this device, or else that it is offline.
 * `onOpenDraft` gets the clientId of a draft that is the only one.
 */
export function UnsentBanner(props) {
  return (
    <>
      <MostPressing {...props} />
      <OtherAddressBanner />
    </>
  );
}

function MostPressing({ canReport, onShowAll, onOpenDraft }) {
  const { t } = useTranslation("reporting");
  const { records } = useLocalReports();
  const online = useOnline();
  const { server } = useSession();
  const dangers = records.filter(isUntoldDanger);
  const stuck = records.filter(needsHelp);
  const waiting = records.filter((record) => isQueued(record) && record.server === server);
  const photos = records.filter(isSynced).flatMap((record) => record.photos);
  const drafts = records.filter(isDraft);
  const about = (name, items) => ({
    title: t(`home.${name}`, { count: items.length }),
    onPress:
      items.length === 1 && isDraft(items[0]) ? () => onOpenDraft(items[0].clientId) : onShowAll,
  });
  const alarming = { tone: "red", icon: "alert-circle", message: t("home.stuckHint") };

  if (dangers.length > 0) {
    return (
      <Banner {...alarming} {...about("danger", dangers)} message={t("queue:nobodyToldHint")} />
    );
  }
  if (stuck.length > 0) return <Banner {...alarming} {...about("stuck", stuck)} />;
  if (photos.some(({ failure }) => failure)) {
    return <Banner {...alarming} {...about("photos", photos)} />;
  }
  if (waiting.length > 0) {
    const message = t(online ? "sync.sending" : "sync.offline");
    return (
      <Banner tone="amber" icon="cloud-upload" message={message} {...about("waiting", waiting)} />
    );
  }
  if (photos.length > 0) return <Banner tone="amber" icon="images" {...about("photos", photos)} />;
  const offline = online ? null : t(canReport ? "home.offline" : "common:offlineStrip");
  if (drafts.length > 0) {
    return <Banner tone="grey" icon="create" message={offline} {...about("drafts", drafts)} />;
  }
  return offline && <Banner tone="grey" icon="cloud-offline" message={offline} />;
}
