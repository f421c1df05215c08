import { createLane } from "./lane";
import {
  afterPhotoError,
  afterReportError,
  afterReportSent,
  isQueued,
  isRefused,
  isUntoldDanger,
  MOST_TRIES,
  queuedPhotos,
  submissionOf,
  withoutPhoto,
} from "./records";

const FIRST_REST_MS = 30_000;
const LONGEST_REST_MS = 15 * 60_000;

// What has failed least goes first, so that one bad item cannot block the rest.
const byTries = (a, b) => (a.tries ?? 0) - (b.tries ?? 0);
const byDanger = (a, b) => isUntoldDanger(b) - isUntoldDanger(a);
const byAge = (a, b) => Date.parse(a.submittedAt) - Date.parse(b.submittedAt);

const fileError = (kind) => Object.assign(new Error(kind), { kind });

/**
 * Empties an outbox through `api`, in two lanes, so that a slow photo never holds up a report.
 * Like the outbox it needs neither React nor a window, so that background work can run it too.
 * `clock` must not jump when the device's date is changed.
 */
export function createSender({ outbox, api, onReportsSent, clock = () => performance.now() }) {
  const records = () => outbox.getState().records.filter(({ server }) => server === outbox.server);
  // Another tab may have got further since this one last looked.
  const reread = (clientId) => outbox.change(clientId, (stored) => stored);

  // Holds the time at which each item that has used up its tries gets another. After a restart of
  // the app, each gets one at once.
  const restingUntil = new Map();
  const isDue = (item) => !isRefused(item) && (restingUntil.get(item.clientId) ?? 0) <= clock();
  // A dropped upload uses no try, but must still let the next photo have its turn.
  const uploadsBegun = new Map();
  const byUploads = (a, b) =>
    (uploadsBegun.get(a.clientId) ?? 0) - (uploadsBegun.get(b.clientId) ?? 0);

  /** What a lane needs to know of an item that an error took from `before` to `after`. */
  function outcomeOf(before, after, { urgent } = {}) {
    const usedTry = after?.tries > (before.tries ?? 0);
    if (usedTry && after.failure) {
      const rest = FIRST_REST_MS * (urgent ? 1 : 2 ** (after.tries - MOST_TRIES));
      restingUntil.set(after.clientId, clock() + Math.min(rest, LONGEST_REST_MS));
    }
    return { settled: !after || !isDue(after), tries: usedTry ? after.tries : 0 };
  }

  function nextReport() {
    const [record] = records()
      .filter((each) => isQueued(each) && isDue(each))
      .sort((a, b) => byTries(a, b) || byDanger(a, b) || byAge(a, b));
    if (!record) return null;
    const { clientId, revision } = record;
    const isSame = (stored) =>
      isQueued(stored) && !isRefused(stored) && stored.revision === revision;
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
        return outcomeOf(record, isQueued(after) ? after : null, {
          urgent: isUntoldDanger(record),
        });
      },
    };
  }

  function nextPhoto() {
    const [photo] = records()
      .flatMap((record) => queuedPhotos(record).map((each) => ({ ...each, record })))
      .filter(isDue)
      .sort((a, b) => byUploads(a, b) || byTries(a, b));
    if (!photo) return null;
    const { clientId, record } = photo;
    const within = (stored) => stored?.photos.find((each) => each.clientId === clientId);
    const changeRecord = (decide) =>
      outbox.change(record.clientId, (stored) => (within(stored) ? decide(stored) : stored));
    return {
      async send() {
        if (!within(await reread(record.clientId))) return;
        uploadsBegun.set(clientId, (uploadsBegun.get(clientId) ?? 0) + 1);
        const bytes = await outbox.files.read(clientId).catch(() => {
          throw fileError("unknown");
        });
        if (!bytes) throw fileError("missing");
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
    /** Makes whatever has used up its tries due for another. */
    endRests: () => restingUntil.clear(),
  };
}
