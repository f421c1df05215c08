import { useTranslation } from "react-i18next";
import { Banner, toast } from "../../../components";
import { useOnline } from "../../../hooks/useOnline";
import { PhotoStrip } from "../../photos";
import { useLocalReports, useOutbox } from "../hooks/useOutbox";
import { isSynced, queuedPhotos } from "../lib/records";
import { failureText } from "../lib/syncLook";
import { RetryButton } from "./RetryButton";

/**
 * The photos of a sent report, or of an action, that are still on this device, if there are any.
 * `onlyQueued` leaves out those that the action's own picker is showing.
 */
export function UnsentPhotos({ reportId, actionId, onlyQueued }) {
  const { t } = useTranslation("reporting");
  const { removePhoto, releasePhotos } = useOutbox();
  const online = useOnline();
  const record = useLocalReports().records.find(
    (each) => isSynced(each) && each.reportId === reportId && each.actionId === actionId,
  );
  const photos = (record && (onlyQueued ? queuedPhotos(record) : record.photos)) ?? [];
  if (photos.length === 0) return null;

  const { clientId, number, title } = record;
  const { failure } = photos.find((photo) => photo.failure) ?? {};
  const heldBack = !failure && photos.some((photo) => photo.held);
  const remove = (photo) => removePhoto(clientId, photo).catch(toast.error);
  const send = {
    label: t("photos.send"),
    onPress: () => releasePhotos(clientId).catch(toast.error),
  };
  const progress = heldBack ? t("photos.held") : t(online ? "sync.sending" : "sync.offline");
  const count = photos.length;
  return (
    <Banner
      tone={failure ? "red" : "amber"}
      icon="images"
      title={
        actionId ? t("photos.ofAction", { count, title }) : t("photos.ofReport", { count, number })
      }
      message={failure ? failureText(failure) : progress}
      action={heldBack && send}
    >
      <PhotoStrip photos={photos} onRemove={failure || heldBack ? remove : undefined} />
      {failure && <RetryButton variant="secondary" clientId={clientId} />}
    </Banner>
  );
}
