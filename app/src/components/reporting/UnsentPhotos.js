import { useTranslation } from "react-i18next";
import { Banner, toast } from "..";
import { useLocalReports, useOutbox } from "../../hooks/reporting/useOutbox";
import { useOnline } from "../../hooks/useOnline";
import { withoutPhoto } from "../../offline/records";
import { PhotoStrip } from "../photos/PhotoStrip";
import { RetryButton } from "./RetryButton";
import { failureText } from "./syncLook";

/** The photos of a sent report that are still on this device, if there are any. */
export function UnsentPhotos({ reportId }) {
  const { t } = useTranslation("reporting");
  const { outbox } = useOutbox();
  const online = useOnline();
  const record = useLocalReports().records.find((each) => each.reportId === reportId);
  if (!record) return null;

  const { clientId, number, photos } = record;
  const { failure } = photos.find((photo) => photo.failure) ?? {};
  const remove = (photo) =>
    outbox
      .change(clientId, (stored) => stored && withoutPhoto(stored, photo.clientId))
      .catch(toast.error);
  const progress = online ? t("sync.sending") : t("sync.offline");
  return (
    <Banner
      tone={failure ? "red" : "amber"}
      icon="images"
      title={t("unsentPhotos", { count: photos.length, number })}
      message={failure ? failureText(failure) : progress}
    >
      <PhotoStrip photos={photos} onRemove={failure && remove} />
      {failure && <RetryButton variant="secondary" clientId={clientId} />}
    </Banner>
  );
}
