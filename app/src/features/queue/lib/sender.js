import { ApiError } from "../../../api/errors";
import { createLane } from "./lane";
import {
  afterPhotoError,
  afterReportError,
  afterReportSent,
  queuedPhotos,
  submissionOf,
  withoutPhoto,
} from "./records";

const isPending = (record) => record?.syncState === "pending";
// What has failed least goes first, so that one bad item cannot block the rest.
const byTries = (a, b) => (a.tries ?? 0) - (b.tries ?? 0);
const byAge = (a, b) => Date.parse(a.submittedAt) - Date.parse(b.submittedAt);

/** What a lane needs to know of an item that an error took from `before` to `after`. */
const outcomeOf = (before, after) => ({
  settled: !after || Boolean(after.failure),
  tries: after?.tries > (before.tries ?? 0) ? after.tries : 0,
});

/**
 * Empties an outbox through `api`, in two lanes, so that a slow photo never holds up a report.
 * `clock` must not jump when the device's date is changed.
 */
export function createSender({ outbox, api, onReportsSent, clock = () => performance.now() }) {
  const records = () => outbox.getState().records;
  // Another tab may have got further since this one last looked.
  const reread = (clientId) => outbox.change(clientId, (stored) => stored);

  function nextReport() {
    const [record] = records()
      .filter(isPending)
      .sort((a, b) => byTries(a, b) || byAge(a, b));
    if (!record) return null;
    const { clientId, revision } = record;
    const isSame = (stored) => isPending(stored) && stored.revision === revision;
    return {
      async send() {
        if (!isSame(await reread(clientId))) return;
        const report = await api.sendReport(submissionOf(record));
        await outbox.change(clientId, (stored) =>
          stored?.revision === revision ? afterReportSent(stored, report) : stored,
        );
      },
      async fail(error) {
        const after = await outbox.change(clientId, (stored) =>
          isSame(stored) ? afterReportError(stored, error) : stored,
        );
        return outcomeOf(record, isPending(after) ? after : null);
      },
    };
  }

  function nextPhoto() {
    const [photo] = records()
      .flatMap((record) => queuedPhotos(record).map((each) => ({ ...each, record })))
      .filter(({ failure }) => !failure)
      .sort(byTries);
    if (!photo) return null;
    const { clientId, record } = photo;
    const within = (stored) => stored?.photos.find((each) => each.clientId === clientId);
    const changeRecord = (decide) =>
      outbox.change(record.clientId, (stored) => (within(stored) ? decide(stored) : stored));
    return {
      async send() {
        if (!within(await reread(record.clientId))) return;
        const bytes = await outbox.files.read(clientId).catch((cause) => {
          throw new ApiError("unknown", { cause });
        });
        if (!bytes) throw new ApiError("missing");
        await api.sendPhoto(record, clientId, bytes);
        await changeRecord((stored) => withoutPhoto(stored, clientId));
      },
      async fail(error) {
        const after = await changeRecord((stored) => afterPhotoError(stored, clientId, error));
        return outcomeOf(photo, within(after));
      },
    };
  }

  return {
    reports: createLane({ nextJob: nextReport, clock, onSent: onReportsSent }),
    photos: createLane({ nextJob: nextPhoto, clock }),
  };
}
