import { actionChange } from "@osr/domain/actions";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Card,
  FormScreen,
  IconButton,
  Row,
  RowGroup,
  Section,
  Text,
  TextField,
  toast,
  WhenLoaded,
} from "../../components";
import {
  CancelButton,
  dueText,
  Facts,
  placeText,
  useAction,
  useChangeAction,
} from "../../features/actions";
import { useMarkSeen } from "../../features/notifications";
import { PhotoPicker, PhotoStrip } from "../../features/photos";
import { UnsentPhotos, useActionPhotos } from "../../features/queue";
import { formatDay, formatInstant } from "../../helpers/dates";
import { useForm } from "../../hooks/useForm";
import { keptField, useKeptText } from "../../hooks/useKeptText";
import { useMe } from "../../hooks/useMe";

function factsOf(t, action, timezone) {
  const { status, dueDate, firstDueDate, controlLevel, doneAt } = action;
  const due = status === "open" ? dueText(t, dueDate, timezone) : formatDay(dueDate);
  return [
    { icon: "person-outline", label: t("owner"), value: action.owner.displayName },
    {
      icon: "calendar-outline",
      label: t("dueDate"),
      value: !action.onTheSpot && due,
      danger: action.overdue,
    },
    {
      icon: "time-outline",
      label: t("detail.firstDue"),
      value: firstDueDate !== dueDate && formatDay(firstDueDate),
    },
    {
      icon: "shield-checkmark-outline",
      label: t("control.label"),
      value: controlLevel && t(`domain:controlLevel.${controlLevel}`),
    },
    {
      icon: "flag-outline",
      label: t("purpose.label"),
      value: action.purpose && t(`domain:purpose.${action.purpose}`),
    },
    {
      icon: "checkmark-circle-outline",
      label: t(action.onTheSpot && !action.noFix ? "spot.title" : "detail.doneAt"),
      value: doneAt && formatInstant(doneAt),
    },
    {
      icon: "chatbox-outline",
      label: t(action.noFix ? "noFix.note" : "detail.note"),
      value: action.doneNote,
    },
    { icon: "chatbox-outline", label: t("cancel.reason"), value: action.cancelReason },
  ];
}

function Links({ action, navigation }) {
  const { t } = useTranslation("actions");
  // Going back to a screen that is already open keeps the way back short.
  const open = (name, id) => navigation.navigate(name, { id }, { pop: true });
  return (
    <RowGroup>
      <Row
        icon="document-text"
        tone="blue"
        label={t("detail.report", { place: placeText(t, action) })}
        hint={action.reportSummary ?? t("detail.reportHidden")}
        onPress={action.seesReport ? () => open("ReportDetail", action.reportId) : undefined}
      />
      {action.courseId && action.worksOn && (
        <Row
          icon="school"
          tone="purple"
          label={t("detail.course")}
          hint={t("detail.courseHint")}
          onPress={() => open("Course", action.courseId)}
        />
      )}
    </RowGroup>
  );
}

/** A note that can no longer be saved, since the action has ended or gone to someone else. */
function UnsavedNote({ kept: [note, keepNote] }) {
  const { t } = useTranslation("actions");
  if (!note.trim()) return null;
  return (
    <Banner
      tone="amber"
      title={t("detail.overtaken")}
      message={t("detail.overtakenHint")}
      action={{ label: t("detail.discardNote"), onPress: () => keepNote("") }}
    >
      <Text selectable>{note}</Text>
    </Banner>
  );
}

function Action({ action, kept, navigation, onRefresh, onLeave }) {
  const { t } = useTranslation("actions");
  const { org } = useMe();
  useMarkSeen({ reportId: action.reportId, actionId: action.id });
  const change = useChangeAction(action.id);
  const photos = useActionPhotos(action);
  const [preparing, setPreparing] = useState(false);
  const [note, keepNote] = kept;
  const form = useForm({
    schema: actionChange,
    initial: { doneNote: "" },
    toInput: () => ({ doneNote: note }),
    async onSubmit({ doneNote }) {
      await photos.send();
      await change({ status: "done", doneNote });
      keepNote("");
      toast.success(t("detail.finished"));
      onLeave();
    },
  });
  const edit = () => navigation.navigate("ActionEditor", { actionId: action.id });
  // After a lost reply the action turns done by itself, with this very note.
  const overtaken = !action.canFinish && note.trim() !== action.doneNote;
  return (
    <FormScreen
      title={t("detail.title")}
      right={
        action.canEdit && (
          <IconButton icon="create-outline" label={t("editor.edit")} onPress={edit} />
        )
      }
      onRefresh={onRefresh}
      form={{ ...form, busy: form.busy || preparing }}
      unsaved={false}
      icon="checkmark"
      submitLabel={action.canFinish ? t("detail.finish") : undefined}
    >
      {action.canEdit && action.ownerLeft && (
        <Banner tone="amber" title={t("ownerLeft")} message={t("detail.reassign")} onPress={edit} />
      )}
      {overtaken && <UnsavedNote kept={kept} />}
      <Facts
        of={action}
        training={Boolean(action.courseId)}
        facts={factsOf(t, action, org.timezone)}
      >
        {action.description ? <Text selectable>{action.description}</Text> : null}
      </Facts>
      <PhotoStrip photos={action.photos} />
      <UnsentPhotos actionId={action.id} onlyQueued={action.canFinish} />
      <Links action={action} navigation={navigation} />
      {action.canFinish && (
        <Section title={t("detail.whenDone")}>
          <Card style={{ gap: 14 }}>
            <TextField multiline label={t("detail.note")} {...keptField(form, "doneNote", kept)} />
            <PhotoPicker label={t("detail.photos")} {...photos.picker} onBusy={setPreparing} />
          </Card>
        </Section>
      )}
      {action.canEdit && (
        <CancelButton
          kind="action"
          change={change}
          resolves={Boolean(action.cancellingResolves)}
          onReplace={() => navigation.navigate("ActionEditor", { reportId: action.reportId })}
        />
      )}
    </FormScreen>
  );
}

/** One action, as a screen or beside the list. `onLeave` is called once it is done. */
export function ActionView({ id, navigation, onLeave }) {
  const { t } = useTranslation("actions");
  const query = useAction(id);
  const kept = useKeptText(`${id}:done`);
  const withdrawn = query.error?.kind === "refused";
  return (
    <WhenLoaded
      title={t("detail.title")}
      query={query}
      aside={withdrawn && <UnsavedNote kept={kept} />}
    >
      {(action) => <Action {...{ action, kept, navigation, onLeave }} onRefresh={query.refetch} />}
    </WhenLoaded>
  );
}

export default function ActionDetailScreen({ route, navigation }) {
  const { id } = route.params;
  return <ActionView key={id} id={id} navigation={navigation} onLeave={navigation.goBack} />;
}
