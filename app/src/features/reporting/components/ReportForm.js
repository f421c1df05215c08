import { memo, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Card,
  IconButton,
  LeaveGuard,
  Screen,
  Stack,
  SwitchRow,
  Text,
  toast,
} from "../../../components";
import { QuestionList } from "../../forms";
import { PhotoPicker } from "../../photos";
import { asksForArea } from "../../queue";
import { useAnswerErrors } from "../hooks/useAnswerErrors";
import { useDraft } from "../hooks/useDraft";
import { DeleteDraftDialog } from "./DeleteDraftDialog";
import { FormButtons } from "./FormButtons";
import { GivenArea } from "./GivenArea";

const Photos = memo(PhotoPicker);

/** One draft being filled in. `onStored` and `onQueued` get its clientId. */
export function ReportForm({ start, onStored, onQueued, onLeave }) {
  const { t } = useTranslation("reporting");
  const draft = useDraft(start);
  const { content, clientId, unsaved } = draft;
  const { template, values, confidential } = content;
  const { errors, refusal, check } = useAnswerErrors(start, content);
  const [preparingPhotos, setPreparingPhotos] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const [done, setDone] = useState(null);
  const scroll = useRef(null);
  const questions = useRef(null);

  useEffect(() => void (clientId && onStored(clientId)), [clientId, onStored]);
  // Leaving waits for a render, by which the guard below knows that the draft is stored.
  useEffect(() => done?.(), [done]);

  async function finish(writing, then) {
    const stored = await writing;
    if (stored) setDone((earlier) => earlier ?? (() => void then(stored)));
    else toast.error(t("form.notStored"));
  }
  function submit() {
    const firstInvalid = check();
    if (!firstInvalid) return finish(draft.submit(), onQueued);
    questions.current.focus(firstInvalid, (y) => scroll.current?.scrollTo({ y, animated: false }));
  }
  const leaveSaying = (message) => () => {
    toast.success(message);
    onLeave();
  };
  const saveDraft = () => finish(draft.save(), leaveSaying(t("draft.saved")));
  function discard() {
    setDeleting(false);
    finish(draft.discard(), leaveSaying(t("draft.deleted")));
  }

  return (
    <Screen
      title={template.title}
      right={
        clientId && (
          <IconButton
            icon="trash-outline"
            label={t("draft.delete")}
            onPress={() => setDeleting(true)}
          />
        )
      }
      offlineMessage={unsaved ? t("form.offlineUnsaved") : t("form.offline")}
      scrollRef={scroll}
      footer={
        <FormButtons
          draft={draft}
          busy={preparingPhotos}
          onSave={saveDraft}
          onSubmit={submit}
          onNothingFound={() => finish(draft.discard(), onLeave)}
        />
      }
    >
      {unsaved && (
        <Banner
          tone="red"
          icon="alert-circle"
          title={t("form.notStored")}
          message={t("form.freeSpace")}
        />
      )}
      {start.fieldErrors && (
        <Banner
          tone="amber"
          icon="return-up-back"
          title={t("form.returned")}
          message={refusal ?? t("form.correct")}
        />
      )}
      {content.followUpOfId && <Banner tone="blue" icon="link" message={t("form.followUp")} />}
      <Card style={{ gap: 18 }}>
        {content.areaId && !asksForArea(content) && <GivenArea id={content.areaId} />}
        <QuestionList
          ref={questions}
          questions={template.questions}
          onChange={draft.setAnswer}
          {...{ values, errors }}
        >
          <Photos value={draft.photos} onChange={draft.setPhotos} onBusy={setPreparingPhotos} />
          <HideName
            areaTakenOff={Boolean(content.homeArea)}
            value={confidential}
            onChange={draft.setConfidential}
          />
        </QuestionList>
      </Card>
      <DeleteDraftDialog
        visible={deleting}
        onConfirm={discard}
        onClose={() => setDeleting(false)}
      />
      <LeaveGuard when={unsaved || (preparingPhotos && !done)} />
    </Screen>
  );
}

function HideName({ areaTakenOff, ...toggle }) {
  const { t } = useTranslation("reporting");
  const hidden = areaTakenOff ? "form.areaTakenOff" : "form.nameHidden";
  return (
    <Stack gap={0}>
      <SwitchRow flush icon="eye-off" tone="grey" label={t("form.hideName")} {...toggle} />
      <Text variant="caption" color="muted" aria-live="polite">
        {t(toggle.value ? hidden : "form.nameShown")}
      </Text>
    </Stack>
  );
}
