import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Banner, Button, Row, RowGroup, Section } from "../../../components";
import { daysBetween, formatDay, formatInstant, todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { usePushPermission } from "../hooks/usePushPermission";
import { useNothingToReport, useReminders } from "../hooks/useReminders";

/** Home's section. It shows one reminder until asked for more, so that the forms stay in view. */
export function ReminderList() {
  const { t } = useTranslation("reminders");
  const { user } = useMe();
  const { query, shown = [] } = useReminders();
  const { denied, allow, remedy } = usePushPermission();
  const silenced = denied && user.pushEnabled;
  const failed = query.isLoadingError && query.error.kind !== "offline";
  const [expanded, setExpanded] = useState(false);
  if (shown.length === 0 && !silenced && !failed) return null;
  const toggle = shown.length > 1 && (
    <Button
      variant="plain"
      label={expanded ? t("showFewer") : t("showAll", { count: shown.length })}
      aria-expanded={expanded}
      onPress={() => setExpanded(!expanded)}
    />
  );
  return (
    <Section title={t("title")} action={toggle}>
      {(expanded ? shown : shown.slice(0, 1)).map((reminder) => (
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
  const nothingToReport = useNothingToReport(reminder.templateId);
  const { off } = nothingToReport;
  const { templateId, templateTitle: title, dueAt, dueDay, isDue } = reminder;
  // A weekday alone would read as the coming one.
  const daysLate = isDue ? daysBetween(dueDay, todayIn(org.timezone)) : 0;
  const label =
    daysLate > 0
      ? t("late", { title, count: daysLate })
      : t("due", { title, day: formatDay(dueDay, "dddd") });
  return (
    <RowGroup>
      <Row
        icon="alarm"
        tone="amber"
        label={label}
        hint={t(isDue ? "dueSince" : "dueFrom", { time: formatInstant(dueAt) })}
        onPress={() => navigation.navigate("FillForm", { templateId })}
      />
      <Button
        variant="plain"
        icon={off ? "moon" : "checkmark"}
        label={off ? t("checking:off.label") : t("nothingToReport")}
        aria-label={t(off ? "checking:off.labelOn" : "nothingToReportOn", { title })}
        busy={nothingToReport.isPending}
        onPress={() => nothingToReport.mutate(reminder)}
      />
    </RowGroup>
  );
}
