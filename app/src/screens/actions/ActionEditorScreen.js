import { actionChange, newAction, suggestedDays, titleFrom } from "@osr/domain/actions";
import { useTranslation } from "react-i18next";
import { Card, FormScreen, TextField, toast, WhenLoaded } from "../../components";
import {
  ControlField,
  DueDateField,
  OwnerField,
  PurposeField,
  ReportContext,
  useAction,
  useAddAction,
  useChangeAction,
  useEditForm,
} from "../../features/actions";
import { useReport } from "../../features/reports";
import { addDays, formatDay, todayIn } from "../../helpers/dates";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useMe";

function Fields({ form, areaId, others, dueHelp, afterDate, last, autoFocus }) {
  const { t } = useTranslation("actions");
  return (
    <Card style={{ gap: 14 }}>
      <TextField
        required
        label={t("editor.title")}
        placeholder={t("editor.titleExample")}
        autoFocus={autoFocus}
        {...form.field("title")}
      />
      <OwnerField areaId={areaId} {...form.field("ownerId")} />
      <DueDateField label={t("dueDate")} help={dueHelp} {...form.field("dueDate")} />
      {afterDate}
      <ControlField others={others} {...form.field("controlLevel")} />
      <PurposeField {...form.field("purpose")} />
      <TextField multiline label={t("editor.description")} {...form.field("description")} />
      {last}
    </Card>
  );
}

function NewAction({ report, onSaved }) {
  const { t } = useTranslation("actions");
  const { user, org } = useMe();
  const add = useAddAction(report.id);
  const days = suggestedDays(report);
  const form = useForm({
    schema: newAction,
    initial: {
      title: "",
      ownerId: { id: user.id, displayName: user.displayName },
      dueDate: addDays(todayIn(org.timezone), days),
      controlLevel: null,
      purpose: null,
      description: "",
    },
    toInput: (values) => ({ ...values, ownerId: values.ownerId.id }),
    async onSubmit(body) {
      const { owner } = await add(body);
      toast.success(t("editor.assigned", { name: owner.displayName }));
      onSaved();
    },
  });
  const basis = days === 0 ? "danger" : report.severity ? "severity" : "plain";
  function takeSuggestion(said) {
    form.set("title", titleFrom(said));
    if (titleFrom(said) !== said) form.set("description", said);
  }
  return (
    <FormScreen title={t("editor.new")} form={form} submitLabel={t("editor.assign")}>
      <ReportContext report={report} meaning="suggested_fix" onUse={takeSuggestion} />
      <Fields
        autoFocus
        form={form}
        areaId={report.areaId}
        others={report.actions.filter((action) => action.round === report.round)}
        dueHelp={t(`suggested.${basis}`, { count: days, severity: report.severity })}
      />
    </FormScreen>
  );
}

function EditAction({ action, onSaved }) {
  const { t } = useTranslation("actions");
  const siblings = useReport(action.reportId).data?.actions ?? [];
  const { form, moved } = useEditForm({
    schema: actionChange,
    dateField: "dueDate",
    record: {
      title: action.title,
      ownerId: action.owner,
      dueDate: action.dueDate,
      controlLevel: action.controlLevel,
      purpose: action.purpose,
      description: action.description ?? "",
    },
    change: useChangeAction(action.id),
    onSaved,
  });
  const reason = moved && (
    <TextField
      required
      multiline
      label={t("editor.moveReason")}
      help={t("editor.firstKept", { day: formatDay(action.firstDueDate) })}
      {...form.field("reason")}
    />
  );
  return (
    <FormScreen title={t("editor.edit")} form={form} submitLabel={t("common:save")}>
      <Fields
        form={form}
        areaId={action.areaId}
        others={siblings.filter(({ id, round }) => id !== action.id && round === action.round)}
        afterDate={reason}
        last={
          !moved && (
            <TextField multiline label={t("editor.changeReason")} {...form.field("reason")} />
          )
        }
      />
    </FormScreen>
  );
}

function ForReport({ id, onSaved }) {
  const { t } = useTranslation("actions");
  return (
    <WhenLoaded title={t("editor.new")} query={useReport(id)}>
      {(report) => <NewAction report={report} onSaved={onSaved} />}
    </WhenLoaded>
  );
}

function ForAction({ id, onSaved }) {
  const { t } = useTranslation("actions");
  return (
    <WhenLoaded title={t("editor.edit")} query={useAction(id)}>
      {(action) => <EditAction action={action} onSaved={onSaved} />}
    </WhenLoaded>
  );
}

export default function ActionEditorScreen({ route, navigation }) {
  const { reportId, actionId } = route.params ?? {};
  const Editor = actionId ? ForAction : ForReport;
  return <Editor id={actionId ?? reportId} onSaved={navigation.goBack} />;
}
