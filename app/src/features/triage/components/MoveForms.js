import { isAboutEvent } from "@osr/domain/incidents";
import { isRejectionWatched } from "@osr/domain/second-look";
import { closing, moveReason } from "@osr/domain/triage";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, ChoiceButtons, Dialog, FormSheet, TextField } from "../../../components";
import { useForm } from "../../../hooks/useForm";
import { keptField, useKeptText } from "../../../hooks/useKeptText";
import { useMe } from "../../../hooks/useMe";
import { successorOf, wordingOf } from "../lib/outcome";

const NOTE_LOOKS = {
  reject: { icon: "close-circle", tone: "red" },
  dispute: { icon: "arrow-undo", tone: "amber" },
  second_look: { icon: "eye", tone: "purple" },
};

/** The steps that need a reason, which outlasts Cancel. */
export function NoteDialog({ report, step, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const { user } = useMe();
  const kept = useKeptText(`${report.id}:${step}`);
  const [note, keepNote] = kept;
  const form = useForm({
    schema: moveReason,
    initial: { note: "" },
    toInput: () => ({ note }),
    onSubmit: (body) => onSend(body).then(() => keepNote("")),
  });
  const promised =
    step === "reject" && report.links.some(({ relation }) => relation === "duplicate");
  const watched = step === "reject" && isRejectionWatched(user, report);
  const sentences = [
    t(`${step}.message`),
    promised && t("reject.duplicates"),
    step === "reject" && report.incident?.type === "accident" && t("events:rejectAccident"),
    watched && t("reject.watched"),
  ];
  return (
    <Dialog
      {...NOTE_LOOKS[step]}
      title={t(`${step}.title`, wordingOf(report))}
      message={sentences.filter(Boolean).join(" ")}
      note={{ ...keptField(form, "note", kept), label: t(`${step}.note`), required: true }}
      error={form.failure}
      confirmLabel={t(`${step}.confirm`)}
      busy={form.busy}
      onConfirm={form.submit}
      onClose={onClose}
    />
  );
}

function AuthorsSay({ report }) {
  const { t } = useTranslation("triage");
  if (report.confirmedAt) {
    return (
      <Banner
        tone="green"
        icon="checkmark-circle"
        title={t("close.confirmed", wordingOf(report))}
      />
    );
  }
  if (report.disputeDaysLeft === null) return null;
  return (
    <Banner
      tone="amber"
      icon="hourglass"
      title={t("close.warning", { count: report.disputeDaysLeft })}
      message={t("close.warningHint")}
    />
  );
}

function OutcomeSheet({ report, onSend, onClose }) {
  const { t } = useTranslation("triage");
  const form = useForm({
    schema: closing,
    initial: { fixWorked: report.confirmedAt ? true : null, note: "" },
    onSubmit: onSend,
  });
  const next = successorOf(report);
  const hint = next ? t("close.carriedOn", { number: next.number }) : t("close.failedHint");
  const answers = [
    { value: true, label: t("close.worked", wordingOf(report)) },
    { value: false, label: t("close.failed"), hint },
  ];
  return (
    <FormSheet
      title={t("close.title")}
      submitLabel={t("step.close")}
      dirty={Boolean(form.values.note)}
      {...{ form, onClose }}
    >
      <AuthorsSay report={report} />
      <ChoiceButtons
        stacked
        required
        label={t("close.question", wordingOf(report))}
        options={answers}
        {...form.field("fixWorked")}
      />
      <TextField multiline label={t("close.note")} {...form.field("note")} />
    </FormSheet>
  );
}

/** Closing an incident that has no finished investigation asks first. */
export function CloseSheet({ report, ...step }) {
  const { t } = useTranslation("events");
  const [asking, setAsking] = useState(isAboutEvent(report) && !report.incident?.investigatedOn);
  if (!asking) return <OutcomeSheet report={report} {...step} />;
  return (
    <Dialog
      icon="search"
      tone="amber"
      title={t("close.title")}
      message={t("close.message")}
      confirmLabel={t("close.confirm")}
      onConfirm={() => setAsking(false)}
      onClose={step.onClose}
    />
  );
}
