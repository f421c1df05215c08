import { memo, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Card, IconButton, LeaveGuard, Screen, toast } from "../../../components";
import { useMe } from "../../../hooks/useMe";
import { KnownProblems } from "../../board";
import { QuestionList } from "../../forms";
import { GuestNameFields } from "../../guests";
import { PhotoPicker } from "../../photos";
import { factsOfContent } from "../../queue";
import { useAnswerErrors } from "../hooks/useAnswerErrors";
import { useDraft } from "../hooks/useDraft";
import { usePlace } from "../hooks/usePlace";
import { CheckIntro, CheckPhotos } from "./CheckParts";
import { DeleteDraftDialog } from "./DeleteDraftDialog";
import { FormButtons } from "./FormButtons";
import { GivenArea } from "./GivenArea";
import { ManagementSuggestion } from "./ManagementSuggestion";
import { NothingToReport } from "./NothingToReport";
import { Readers } from "./Readers";

const Photos = memo(PhotoPicker);

/** One draft being filled in. `onStored` and `onQueued` get its clientId. */
export function ReportForm({ start, checking, givenArea, onStored, onQueued, onLeave }) {
  const { t } = useTranslation("reporting");
  const { user } = useMe();
  const draft = useDraft(start);
  const { content, clientId, unsaved } = draft;
  const { template } = content;
  const place = usePlace(draft);
  const { errors, refusal, check } = useAnswerErrors(start, content, place.unplaced);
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
    questions.current.focus(firstInvalid);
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

  const suggests =
    !template.managementOnly && factsOfContent(content).hazardClass === "psychosocial";
  const suggestion = suggests && (
    <ManagementSuggestion
      taken={content.managementOnly}
      onTake={() => draft.setManagementOnly(true)}
    />
  );

  // They show where the eye is: on top for the area that the form began with, else by its question.
  const [firstAreaId] = useState(place.area?.id);
  const areaChanged = place.area?.id !== firstAreaId;
  const known = (
    <KnownProblems
      areaId={place.area?.id}
      brief={!areaChanged}
      onEnough={clientId ? () => setDeleting(true) : onLeave}
    />
  );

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
          checking={checking}
          busy={preparingPhotos}
          onSave={saveDraft}
          onSubmit={submit}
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
      {givenArea?.trouble && <GivenArea given={givenArea} />}
      {content.asCheck ? <CheckIntro content={content} /> : <Readers {...{ place, draft }} />}
      {!areaChanged && known}
      <Card>
        <QuestionList
          ref={questions}
          scrollRef={scroll}
          questions={place.questions}
          values={place.values}
          areaId={place.area?.id}
          onChange={place.setAnswer}
          errors={errors}
          below={{ hazard_class: suggestion }}
        >
          {areaChanged && known}
          <CheckPhotos draft={draft}>
            <Photos
              value={draft.photos}
              onChange={draft.setPhotos}
              destination={draft.photoDestination}
              onBusy={setPreparingPhotos}
            />
          </CheckPhotos>
        </QuestionList>
      </Card>
      {user.guest ? (
        <GuestNameFields content={content} onChange={draft.setSender} />
      ) : (
        <NothingToReport
          templateId={template.id}
          begun={
            Boolean(clientId) ||
            content !== start.content ||
            preparingPhotos ||
            draft.photos.length > 0
          }
          onAnswered={() => finish(draft.discard(), onLeave)}
        />
      )}
      <DeleteDraftDialog
        visible={deleting}
        onConfirm={discard}
        onClose={() => setDeleting(false)}
      />
      <LeaveGuard when={unsaved || (preparingPhotos && !done)} />
    </Screen>
  );
}
