import { newId } from "../../../helpers/newId";
import { takingTurns } from "../../../helpers/takingTurns";
import { isDraft, isRefused } from "./records";

/**
 * Writes what one open form holds, a `draft` of `{ content, photos }`, to the outbox. `resumed` is
 * the record that the form was opened from, if any. Each method resolves with the record's clientId.
 */
export function createDraftWriter(outbox, resumed) {
  const inTurn = takingTurns();
  let { clientId, revision } = resumed ?? { clientId: newId(), revision: 0 };
  let written = resumed;
  let closed = false;

  const isWritten = ({ content, photos }) =>
    content === written?.content && photos === written.photos;

  async function write(draft, queueing) {
    const { content, photos } = draft;
    const savedAt = new Date().toISOString();
    const next = { clientId, content, photos, revision: revision + 1, savedAt, syncState: "local" };
    if (queueing) Object.assign(next, { syncState: "pending", submittedAt: savedAt, tries: 0 });

    let taken = false;
    await outbox.change(clientId, (stored) => {
      if (stored ? stored.revision === revision : revision === 0) return next;
      // Another tab submitted this very draft. Under the same clientId it stays one report; if
      // the record has left the device, so have its photos.
      if (isWritten(draft) && !isDraft(stored)) return stored ?? { ...next, photos: [] };
      taken = true;
      return stored;
    });
    if (taken) {
      // Another tab has changed it, and so has this one: both are kept.
      [clientId, revision] = [newId(), 0];
      return write(draft, queueing);
    }
    revision = next.revision;
    written = draft;
  }

  const whileOpen = (work) =>
    inTurn(async () => {
      if (!closed) await work();
      return clientId;
    });

  return {
    save: (draft) => whileOpen(() => isWritten(draft) || write(draft, false)),
    submit: (draft) =>
      whileOpen(async () => {
        await write(draft, true);
        closed = true;
      }),
    discard: () =>
      whileOpen(async () => {
        await deleteDraft(outbox, clientId);
        closed = true;
      }),
  };
}

/** Only a draft can be deleted, or a report that the server has refused. */
export const deleteDraft = (outbox, clientId) =>
  outbox.change(clientId, (stored) =>
    stored && !isDraft(stored) && !isRefused(stored) ? stored : null,
  );
