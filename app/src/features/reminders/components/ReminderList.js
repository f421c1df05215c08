import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Banner, Button, Row, RowGroup, Section } from "../../../components";
import { addDays, formatDay, formatInstant, todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { usePushPermission } from "../hooks/usePushPermission";
import { useNothingToReport, useReminders } from "../hooks/useReminders";

/** Home's section. It takes no room when there is nothing to say. */
export function ReminderList() {
  const { t } = useTranslation("reminders");
  const { user } = useMe();
  const { query, shown = [] } = useReminders();
  const { denied, allow, remedy } = usePushPermission();
  const silenced = denied && user.pushEnabled;
  const failed = query.isLoadingError && query.error.kind !== "offline";
  if (shown.length === 0 && !silenced && !failed) return null;
  return (
    <Section title={t("title")}>
      {shown.map((reminder) => (
        <ReminderCard key={reminder.id} reminder={reminder} />
      ))}
      {failed && (
        <Banner tone="red" icon="refresh" title={t("loadFailed")} onPress={() => query.refetch()} />
      )}
      {silenced && (
        <Banner
          tone="grey"
          icon="notifications-off"
          title={t("denied.title")}
          message={t(`denied.${remedy}`)}
          onPress={allow}
        />
      )}
    </Section>
  );
}

function ReminderCard({ reminder }) {
  const { t } = useTranslation("reminders");
  const { org } = useMe();
  const navigation = useNavigation();
  const nothingToReport = useNothingToReport();
  const { templateId, templateTitle: title, dueAt, dueDay, isDue } = reminder;
  const thisWeek = dueDay > addDays(todayIn(org.timezone), -7);
  const day = formatDay(dueDay, thisWeek ? "dddd" : t("dayPattern"));
  return (
    <RowGroup>
      <Row
        icon="alarm"
        tone="amber"
        label={t("due", { title, day })}
        hint={t(isDue ? "dueSince" : "dueFrom", { time: formatInstant(dueAt) })}
        onPress={() => navigation.navigate("FillForm", { templateId })}
      />
      <Button
        variant="plain"
        icon="checkmark"
        label={t("nothingToReport")}
        aria-label={t("nothingToReportOn", { title })}
        busy={nothingToReport.isPending}
        onPress={() => nothingToReport.mutate(reminder)}
      />
    </RowGroup>
  );
}
