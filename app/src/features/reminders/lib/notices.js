import { i18n } from "../../../locales/i18n";
import { destinationOf } from "../../notifications";

/** What the PushGateway shows for a reminder. One that is already due gets no alarm. */
export const reminderNotice = ({ id, userId, templateId, templateTitle, dueAt, isDue }) => ({
  id,
  title: templateTitle,
  body: i18n.t("reminders:noticeBody"),
  at: isDue ? null : Date.parse(dueAt),
  data: { userId, templateId },
});

/*
 * Anyone nearby can read a lock screen. So news has no text and no number of a report, and is
 * named only if that does not say that the phone's owner wrote one.
 */
const NAMED_KINDS = ["urgent_report", "new_report", "report_escalated", "overdue"];

function titleOf({ kind }) {
  if (NAMED_KINDS.includes(kind)) return i18n.t(`notifications:kind.${kind}`);
  return i18n.t(kind === "assignment" ? "reminders:news.assignment" : "reminders:news.other");
}

export const newsNotice = (notification, userId) => ({
  id: notification.id,
  title: titleOf(notification),
  body: i18n.t("reminders:news.body"),
  data: { userId, news: destinationOf(notification) ?? { screen: "Notifications" } },
});
