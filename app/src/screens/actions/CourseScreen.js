import { courseChange } from "@osr/domain/training";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  Card,
  FormScreen,
  IconButton,
  Row,
  RowGroup,
  Section,
  TextField,
  toast,
  WhenLoaded,
} from "../../components";
import { AttendeesField, CancelButton, Facts, placeText, StateChip } from "../../features/actions";
import { printAttendance } from "../../features/letterhead";
import { useChangeCourse, useCourse } from "../../features/training";
import { formatDay } from "../../helpers/dates";
import { useForm } from "../../hooks/useForm";
import { useMe } from "../../hooks/useMe";

const attendance = courseChange.refine(({ attendeeIds }) => attendeeIds.length > 0, {
  path: ["attendeeIds"],
  params: { key: "actions:course.nobody" },
});

const factsOf = (t, course) => [
  {
    icon: "calendar-outline",
    label: t("course.date"),
    value: formatDay(course.date),
    danger: course.overdue,
  },
  { icon: "person-outline", label: t("owner"), value: course.owner.displayName },
  {
    icon: "people-outline",
    label: t("course.attended", { count: course.attendeeCount }),
    value:
      course.attendees.map((person) => person.displayName).join(", ") ||
      (course.attendeeCount > 0 && t("committee:namesWithheld")),
  },
  {
    icon: "chatbox-outline",
    label: t(course.status === "done" ? "course.note" : "cancel.reason"),
    value: course.note,
  },
];

function Attendance({ course, form }) {
  const { t } = useTranslation("actions");
  const present = form.values.attendeeIds;
  const missing = course.requesters.filter(({ id }) => !present.some((each) => each.id === id));
  return (
    <Section title={t("course.afterwards")}>
      <Card style={{ gap: 14 }}>
        <AttendeesField
          required
          label={t("course.attendees")}
          help={t("course.attendeesHelp")}
          suggested={course.requesters}
          courseId={course.id}
          {...form.field("attendeeIds")}
        />
        {missing.length > 0 && (
          <Button
            variant="secondary"
            icon="person-add"
            label={t("course.addRequesters", { count: missing.length })}
            onPress={() => form.set("attendeeIds", [...present, ...missing])}
          />
        )}
        <TextField
          multiline
          label={t("course.note")}
          help={course.canFinish ? t("course.noteHelp") : undefined}
          {...form.field("doneNote")}
        />
      </Card>
    </Section>
  );
}

/** Those who asked for the course are not listed unless chosen, since the sheet goes round the room. */
function SheetButton({ course, people }) {
  const { t } = useTranslation("letterhead");
  const { org } = useMe();
  const print = () => printAttendance({ org, course, people }).catch(toast.error);
  return <Button variant="secondary" icon="print" label={t("attendance.print")} onPress={print} />;
}

function Course({ course, navigation, onRefresh }) {
  const { t } = useTranslation("actions");
  const change = useChangeCourse(course.id);
  const form = useForm({
    schema: attendance,
    initial: { attendeeIds: course.attendees.filter((person) => person.id), doneNote: "" },
    toInput: (values) => ({ ...values, attendeeIds: values.attendeeIds.map(({ id }) => id) }),
    async onSubmit(body) {
      await change({ ...body, status: "done" });
      toast.success(t(course.canFinish ? "course.completed" : "common:saved"));
    },
  });
  const recording = course.canFinish || course.canAddAttendance;
  const submitLabel = t(course.canFinish ? "course.complete" : "course.saveAttendance");
  const edit = () => navigation.navigate("CourseEditor", { courseId: course.id });
  return (
    <FormScreen
      title={t("course.title")}
      right={
        course.canEdit && (
          <IconButton icon="create-outline" label={t("course.edit")} onPress={edit} />
        )
      }
      onRefresh={onRefresh}
      form={form}
      icon="checkmark"
      submitLabel={recording ? submitLabel : undefined}
    >
      <Facts of={course} training facts={factsOf(t, course)} />
      {course.status !== "cancelled" && (
        <SheetButton
          course={course}
          people={recording ? form.values.attendeeIds : course.attendees}
        />
      )}
      {recording && <Attendance course={course} form={form} />}
      {course.status === "open" && !course.canFinish && (
        <Banner tone="grey" message={t("course.shared")} />
      )}
      <Section title={t("course.answers", { count: course.actions.length })}>
        <RowGroup>
          {course.actions.map((action) => (
            <Row
              key={action.id}
              label={placeText(t, action)}
              right={<StateChip of={action} />}
              onPress={() => navigation.navigate("ActionDetail", { id: action.id })}
            />
          ))}
        </RowGroup>
      </Section>
      {course.canEdit && (
        <CancelButton kind="course" change={change} resolves={course.cancellingResolves} />
      )}
    </FormScreen>
  );
}

export default function CourseScreen({ route, navigation }) {
  const { t } = useTranslation("actions");
  const query = useCourse(route.params.id);
  return (
    <WhenLoaded title={t("course.title")} query={query}>
      {(course) => (
        <Course key={course.id} course={course} navigation={navigation} onRefresh={query.refetch} />
      )}
    </WhenLoaded>
  );
}
