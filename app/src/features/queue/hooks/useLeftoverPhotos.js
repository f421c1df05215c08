import { LIMITS } from "@osr/domain/model";
import { useEffect } from "react";
import { toast } from "../../../components";
import { durableStorage } from "../../../helpers/durableStorage";
import { logError } from "../../../helpers/log";
import { upgradeStorage } from "../../../helpers/upgradeStorage";
import { useSession } from "../../../hooks/useSession";
import { i18n } from "../../../locales/i18n";
import { photoFiles, recoverPhotos } from "../../photos";
import { isDraft, withHeldPhotos } from "../lib/records";
import { sweepPhotos } from "../lib/sweepPhotos";
import { useOutbox } from "./useOutbox";

async function returnToDestination(outbox, userId) {
  const recovered = await recoverPhotos(userId);
  if (!recovered) return;
  const { action, draftId } = recovered.destination;
  const added = (photos) => [...photos, ...recovered.photos].slice(0, LIMITS.photos);
  const toAction = (stored) =>
    withHeldPhotos(stored, action, added(stored?.photos.filter(({ held }) => held) ?? []));
  const toDraft = (stored) =>
    isDraft(stored)
      ? { ...stored, photos: added(stored.photos), revision: stored.revision + 1 }
      : stored;
  const kept = await outbox.change(action?.id ?? draftId, action ? toAction : toDraft);
  if (kept) toast.info(i18n.t(action ? "queue:recovered.action" : "queue:recovered.draft"));
}

/** Deals with the photos that the app left behind when it was last closed. */
export function useLeftoverPhotos() {
  const { outbox } = useOutbox();
  const { userId } = useSession();
  useEffect(() => {
    returnToDestination(outbox, userId).catch((error) => logError("recovering a photo", error));
    // The upgrade comes first. Otherwise the photos of a record that is still in the old storage
    // would look unused.
    upgradeStorage()
      .then(() => sweepPhotos({ storage: durableStorage, files: photoFiles }))
      .catch((error) => logError("removing unused photos", error));
  }, [outbox, userId]);
}
