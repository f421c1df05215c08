import { useTranslation } from "react-i18next";
import { Card, CategoryTile, PagedList, Row, Screen, Segments } from "../../components";
import { StateChip, StateTile, topicText } from "../../features/actions";
import { useCourses, useNeeds } from "../../features/training";
import { formatDay } from "../../helpers/dates";

const VIEWS = ["needs", "open", "done"];

const CardRow = ({ tone, ...row }) => (
  <Card tone={tone} style={{ padding: 0 }}>
    <Row {...row} />
  </Card>
);

const emptyOf = (t, view) => ({
  icon: "school",
  tone: "blue",
  title: t(`training.empty.${view}`),
  message: t(`training.emptyHint.${view}`),
});

function Needs({ header, navigation }) {
  const { t } = useTranslation("actions");
  return (
    <PagedList
      query={useNeeds()}
      header={header}
      keyOf={(need) => need.topic ?? ""}
      empty={emptyOf(t, "needs")}
      renderItem={(need) => (
        <CardRow
          left={<CategoryTile category="training_need" />}
          label={topicText(t, need)}
          hint={t("training.asked", { count: need.count, day: formatDay(need.waitingSince) })}
          onPress={() => navigation.navigate("CourseEditor", { topic: need.topic ?? "" })}
        />
      )}
    />
  );
}

function Courses({ status, header, navigation }) {
  const { t } = useTranslation("actions");
  const who = ({ status, owner, attendeeCount }) =>
    status === "done"
      ? t(attendeeCount > 0 ? "course.attended" : "course.noAttendance", { count: attendeeCount })
      : owner.displayName;
  return (
    <PagedList
      query={useCourses(status)}
      header={header}
      empty={emptyOf(t, status)}
      renderItem={(course) => (
        <CardRow
          tone={course.overdue ? "red" : undefined}
          left={<StateTile of={course} training />}
          label={course.title}
          hint={`${formatDay(course.date)} · ${who(course)}`}
          right={course.overdue && <StateChip of={course} />}
          onPress={() => navigation.navigate("Course", { id: course.id })}
        />
      )}
    />
  );
}

export default function TrainingScreen({ route, navigation }) {
  const { t } = useTranslation("actions");
  const view = VIEWS.find((name) => name === route.params?.view) ?? "needs";
  const header = (
    <Segments
      label={t("training.title")}
      options={VIEWS.map((value) => ({ value, label: t(`training.view.${value}`) }))}
      value={view}
      onChange={(value) => navigation.setParams({ view: value })}
    />
  );
  const List = view === "needs" ? Needs : Courses;
  return (
    <Screen title={t("training.title")} scroll={false}>
      <List status={view} header={header} navigation={navigation} />
    </Screen>
  );
}
