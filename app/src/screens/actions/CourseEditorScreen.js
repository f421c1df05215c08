import { titleFrom } from "@osr/domain/actions";
import { courseChange, newCourse } from "@osr/domain/training";
import { useTranslation } from "react-i18next";
import {
  Card,
  EmptyState,
  FieldError,
  FormScreen,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
  TextField,
  toast,
  WhenLoaded,
} from "../../components";
import { toggled } from "../../components/Chip";
import {
  DueDateField,
  OwnerField,
  placeText,
  topicText,
  useEditForm,
} from "../../features/actions";
import { answerText } from "../../features/forms";
import { useChangeCourse, useCourse, usePlanCourse, useRequests } from "../../features/training";
import { addDays, formatDay, todayIn } from "../../helpers/dates";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useMe";

const DAYS_AHEAD = 7;

const requestText = (t, { number, areaName, submittedAt, topicLabel, summary, asked = [] }) =>
  [
    `${placeText(t, { reportNumber: number, areaName })} · ${formatDay(submittedAt)}`,
    summary !== topicLabel && !asked.some(({ value }) => value === summary) && summary,
    ...asked.map(({ kind, meaning, label, value }) => {
      const name = meaning ? t(`forms:meaning.${meaning}`) : label;
      return `${name}${/[?:]$/.test(name) ? "" : ":"} ${answerText({ kind }, value)}`;
    }),
  ]
    .filter(Boolean)
    .join("\n");

function NewCourse({ topic, requests, navigation }) {
  const { t } = useTranslation("actions");
  const { user, org } = useMe();
  const plan = usePlanCourse();
  // The form holds the reports that are left out, so the list can change while it is open.
  const chosenOf = (leftOut) => requests.map(({ id }) => id).filter((id) => !leftOut.includes(id));
  const form = useForm({
    schema: newCourse,
    initial: {
      title: topic ? titleFrom(topicText(t, { topic, label: requests[0]?.topicLabel })) : "",
      date: addDays(todayIn(org.timezone), DAYS_AHEAD),
      ownerId: { id: user.id, displayName: user.displayName },
      reportIds: [],
    },
    toInput: (values) => ({
      ...values,
      ownerId: values.ownerId.id,
      reportIds: chosenOf(values.reportIds),
    }),
    async onSubmit(body) {
      const { id } = await plan(body);
      toast.success(t("course.planned"));
      navigation.replace("Course", { id });
    },
  });
  const leftOut = form.values.reportIds;
  const chosen = chosenOf(leftOut);
  return (
    <FormScreen title={t("training.plan")} form={form} submitLabel={t("course.plan")}>
      <Card style={{ gap: 14 }}>
        <TextField required label={t("course.name")} {...form.field("title")} />
        <DueDateField label={t("course.date")} {...form.field("date")} />
        <OwnerField {...form.field("ownerId")} />
      </Card>
      <Section title={t("course.answers", { count: chosen.length })}>
        <Text variant="caption" color="muted">
          {t("course.answersHint")}
        </Text>
        <FieldError message={form.errors.reportIds && t("course.chooseOne")} />
        <RowGroup>
          {requests.map((request) => (
            <SwitchRow
              key={request.id}
              label={request.author?.displayName ?? t("triage:flag.imported")}
              hint={requestText(t, request)}
              value={chosen.includes(request.id)}
              onChange={() => form.set("reportIds", toggled(leftOut, request.id))}
            />
          ))}
        </RowGroup>
      </Section>
    </FormScreen>
  );
}

function EditCourse({ course, navigation }) {
  const { t } = useTranslation("actions");
  const { form, moved } = useEditForm({
    schema: courseChange,
    dateField: "date",
    record: { date: course.date, ownerId: course.owner },
    change: useChangeCourse(course.id),
    onSaved: navigation.goBack,
  });
  return (
    <FormScreen title={t("course.edit")} form={form} submitLabel={t("common:save")}>
      <Card style={{ gap: 14 }}>
        <Text variant="title">{course.title}</Text>
        <DueDateField label={t("course.date")} {...form.field("date")} />
        {moved && (
          <TextField required multiline label={t("editor.moveReason")} {...form.field("reason")} />
        )}
        <OwnerField {...form.field("ownerId")} />
      </Card>
    </FormScreen>
  );
}

function AllAnswered({ navigation }) {
  const { t } = useTranslation("actions");
  const showPlanned = () => navigation.popTo("Training", { view: "open" });
  return (
    <Screen title={t("training.plan")}>
      <EmptyState
        icon="school"
        tone="blue"
        title={t("course.allAnswered")}
        action={{ label: t("course.seePlanned"), onPress: showPlanned }}
      />
    </Screen>
  );
}

function ForTopic({ topic = "", navigation }) {
  const { t } = useTranslation("actions");
  return (
    <WhenLoaded title={t("training.plan")} query={useRequests(topic)}>
      {(requests) =>
        requests.length > 0 ? (
          <NewCourse {...{ topic, requests, navigation }} />
        ) : (
          <AllAnswered navigation={navigation} />
        )
      }
    </WhenLoaded>
  );
}

function ForCourse({ courseId, navigation }) {
  const { t } = useTranslation("actions");
  return (
    <WhenLoaded title={t("course.edit")} query={useCourse(courseId)}>
      {(course) => <EditCourse course={course} navigation={navigation} />}
    </WhenLoaded>
  );
}

export default function CourseEditorScreen({ route, navigation }) {
  const Editor = route.params?.courseId ? ForCourse : ForTopic;
  return <Editor {...route.params} navigation={navigation} />;
}
