import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { useState } from "react";
import { newId } from "../../../helpers/newId";
import { photoFiles } from "../lib/photoFiles";
import { shrinkPhoto } from "../lib/shrinkPhoto";

const failing = (problem) => () => Promise.reject(Object.assign(new Error(problem), { problem }));

async function launch(source, room) {
  // Short of memory, Android closes the app behind the camera and keeps the photo for later.
  if (source === "interrupted") return getPendingResultAsync();
  if (source === "library") {
    // The system's own picker hands over only what is chosen, so it needs no permission.
    return launchImageLibraryAsync({ allowsMultipleSelection: true, selectionLimit: room });
  }
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? launchCameraAsync().catch(failing("noCamera")) : failing("cameraDenied")();
}

async function keep(asset) {
  const clientId = newId();
  const shrunk = await shrinkPhoto(asset).catch(failing("unreadable"));
  await photoFiles.keep(clientId, shrunk).catch(failing("noRoom"));
  return { clientId };
}

/** `pick(source, room)` resolves with the photos that were kept; `problem` says why one was not. */
export function usePickPhotos() {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function pick(source, room) {
    const kept = [];
    const note = (error) => setProblem(error.problem ?? "unreadable");
    setProblem(null);
    const assets = (await launch(source, room).catch(note))?.assets ?? [];
    if (assets.length === 0) return kept;
    if (assets.length > room) setProblem("tooMany");
    setBusy(true);
    // One at a time: each takes tens of megabytes while it is open.
    for (const asset of assets.slice(0, room)) await keep(asset).then((p) => kept.push(p), note);
    setBusy(false);
    return kept;
  }

  return { pick, busy, problem };
}
