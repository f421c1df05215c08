import { useState } from "react";
import { keepImage, pickImages } from "../lib/picking";

/** `pick(source, room)` resolves with the photos that were kept; `problem` says why one was not. */
export function usePickPhotos(describeDestination) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function pick(source, room) {
    const kept = [];
    const note = (error) => setProblem(error.problem ?? "unreadable");
    setProblem(null);
    const assets = (await pickImages(source, room, describeDestination).catch(note))?.assets ?? [];
    if (assets.length === 0) return kept;
    if (assets.length > room) setProblem("tooMany");
    setBusy(true);
    // One at a time: each takes tens of megabytes while it is open.
    for (const asset of assets.slice(0, room))
      await keepImage(asset).then((p) => kept.push(p), note);
    setBusy(false);
    return kept;
  }

  return { pick, busy, problem };
}
