import { useEffect, useState } from "react";
import { uploadActionPhoto } from "../../api/photos";
import { photoFiles } from "../../offline/photoFiles";

/** Photos of an action's result. They stay on the device only while their form is open. */
export function useActionPhotos() {
  const [photos, setShown] = useState([]);
  const [picked] = useState(() => new Set());
  useEffect(() => () => void Promise.allSettled([...picked].map(photoFiles.remove)), [picked]);

  return {
    photos,
    setPhotos(next) {
      for (const { clientId } of next) picked.add(clientId);
      setShown(next);
    },
    /** Safe to call again after a failure. */
    async upload(actionId) {
      for (const { clientId } of photos) {
        await uploadActionPhoto(actionId, clientId, await photoFiles.read(clientId));
      }
    },
  };
}
