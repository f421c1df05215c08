import { LIMITS } from "@osr/domain/model";
import { useTranslation } from "react-i18next";
import { toast } from "../../../components";
import { withHeldPhotos } from "../lib/records";
import { useLocalReports, useOutbox } from "./useOutbox";

/**
 * Photos of an action's result, kept on the device from the moment that they are picked.
 * `picker` is a PhotoPicker's props, and `send()` hands its photos to the queue.
 */
export function useActionPhotos(action) {
  const { t } = useTranslation("photos");
  const { outbox, releasePhotos } = useOutbox();
  const record = useLocalReports().records.find(({ actionId }) => actionId === action.id);
  const onDevice = record?.photos ?? [];
  const heldPhotos = onDevice.filter((photo) => photo.held);
  const taken = action.photos.length + onDevice.length - heldPhotos.length;
  const hold = (photos) =>
    outbox
      .change(action.id, (stored) => withHeldPhotos(stored, action, photos))
      .catch(() => toast.error(t("problem.noRoom")));
  const destination = () => ({ action: { id: action.id, title: action.title } });
  return {
    picker: { value: heldPhotos, onChange: hold, destination, max: LIMITS.photos - taken },
    send: () => releasePhotos(action.id),
  };
}
