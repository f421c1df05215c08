import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import { createDraftWriter, useOutbox, withAnswer, withNameHidden } from "../../queue";
import { carryOver } from "../lib/carryOver";

const SAVE_AFTER_MS = 400;

/**
 * The draft in an open form, saved as it changes. `start` is a stored draft, or the
 * `{ content, photos }` of a new one, which is stored only once it has been touched. If a new one's
 * `start` changes, what was entered is carried over to it.
 * `save`, `submit` and `discard` resolve with the clientId, or with null if storage refused.
 */
export function useDraft(start) {
  const { outbox, sendNow } = useOutbox();
  const [writer] = useState(() => createDraftWriter(outbox, start.clientId ? start : null));
  const [draft, setDraft] = useState(start);
  const [clientId, setClientId] = useState(start.clientId);
  const [unsaved, setUnsaved] = useState(false);

  const [base, setBase] = useState(start);
  if (start !== base) {
    setBase(start);
    const content = carryOver(draft.content, base.content, start.content);
    setDraft(draft === base ? start : { ...draft, content });
  }

  async function store(writing) {
    const stored = await writing.catch(() => null);
    setUnsaved(!stored);
    return stored;
  }

  async function save() {
    const stored = await store(writer.save(draft));
    if (stored) setClientId(stored);
    return stored;
  }

  const saveChanges = useEffectEvent(() => draft !== start && save());
  useEffect(() => {
    const timer = setTimeout(() => saveChanges(), SAVE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [draft]);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", () => saveChanges());
    return () => {
      subscription?.remove();
      saveChanges();
    };
  }, []);

  // It keeps its identity, so that typing does not redraw the photo picker.
  const latestSave = useRef(save);
  useEffect(() => void (latestSave.current = save));
  const photoDestination = useCallback(async () => {
    const draftId = await latestSave.current();
    return draftId && { draftId };
  }, []);

  const [setters] = useState(() => {
    const edit = (change) => setDraft((old) => ({ ...old, content: change(old.content) }));
    return {
      setAnswer: (id, value) => edit((content) => withAnswer(content, id, value)),
      setArea: (areaId) => edit((content) => ({ ...content, areaId })),
      setConfidential: (hidden) => edit((content) => withNameHidden(content, hidden)),
      setManagementOnly: (managementOnly) => edit((content) => ({ ...content, managementOnly })),
      setSender: (fields) => edit((content) => ({ ...content, ...fields })),
      setPhotos: (photos) => setDraft((old) => ({ ...old, photos })),
    };
  });

  return {
    ...setters,
    content: draft.content,
    photos: draft.photos,
    clientId,
    unsaved,
    photoDestination,
    save,
    discard: () => store(writer.discard()),
    async submit() {
      const queued = await store(writer.submit(draft));
      if (queued) sendNow();
      return queued;
    },
  };
}
