import { apiWithToken } from "../../../api/client";
import { durableStorage } from "../../../helpers/durableStorage";
import { storagePrefix } from "../../../helpers/storage";
import { photoFiles, uploadPhoto } from "../../photos";
import { submitReport } from "../api/submissions";
import { createOutbox } from "./outbox";
import { isQueued, isRefused, queuedPhotos } from "./records";
import { createSender } from "./sender";

const canStillGo = (record) =>
  isQueued(record) ? !isRefused(record) : queuedPhotos(record).some((photo) => !isRefused(photo));

/**
 * Empties an outbox under a token, for someone who has signed out or whose app is closed. Gives a
 * function that sends what it can, and resolves with how many reports the token may yet send.
 */
export function createPassSender({ server, userId, token }) {
  const prefix = storagePrefix({ userId });
  const outbox = createOutbox({ server, prefix, storage: durableStorage, files: photoFiles });
  const client = apiWithToken(server, token);
  let ended = false;

  // A pass that has ended is no fault of the report, which waits for its author's next sign-in.
  function noteEnd(error) {
    if (error.kind !== "unauthorized" && error.code !== "deactivated") throw error;
    ended = true;
    throw Object.assign(error, { kind: "unauthorized" });
  }
  const { reports, photos } = createSender({
    outbox,
    api: {
      sendReport: (submission) => submitReport(submission, client).catch(noteEnd),
      sendPhoto: (...photo) => uploadPhoto(...photo, client).catch(noteEnd),
    },
  });

  return async function sendAll() {
    await outbox.load();
    await reports.run();
    await photos.run();
    const { records, unreadable } = outbox.getState();
    if (unreadable) throw new Error("The outbox could not be read");
    return ended ? 0 : records.filter((one) => one.server === server && canStillGo(one)).length;
  };
}
