import { can } from "@osr/domain/access";
import { useTranslation } from "react-i18next";
import { Button, EmptyState, QueryState, Screen } from "../../components";
import { useTemplates } from "../../features/forms";
import { ScheduleCard, useSchedules } from "../../features/schedules";
import { useMe } from "../../hooks/useMe";

export default function SchedulesScreen({ navigation }) {
  const { t } = useTranslation("reminders");
  const { user } = useMe();
  const schedules = useSchedules();
  const noForms = useTemplates().data?.length === 0;
  const edit = (id) => navigation.navigate("ScheduleEditor", id && { id });

  const toForms = {
    label: t("schedules.toForms"),
    onPress: () => navigation.navigate("Templates"),
  };
  const empty = (
    <EmptyState
      icon="alarm"
      title={t("schedules.empty")}
      message={t(noForms ? "schedules.needsForm" : "schedules.emptyHint")}
      action={noForms && can(user, "manageForms") && toForms}
    />
  );
  const cardOf = (schedule) => (
    <ScheduleCard key={schedule.id} schedule={schedule} onPress={() => edit(schedule.id)} />
  );

  return (
    <Screen
      title={t("schedules.title")}
      onRefresh={schedules.refetch}
      footer={
        !noForms && <Button grow icon="add" label={t("schedules.add")} onPress={() => edit()} />
      }
    >
      <QueryState query={schedules}>
        {(list) => (list.length > 0 ? list.map(cardOf) : empty)}
      </QueryState>
    </Screen>
  );
}
