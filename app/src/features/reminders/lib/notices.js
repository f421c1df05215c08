import { i18n } from "../../../locales/i18n";

/** What the PushGateway shows for a reminder. One that is already due gets no alarm. */
export const noticeOf = ({ id, userId, templateId, templateTitle, dueAt, isDue }) => ({
  id,
  title: templateTitle,
  body: i18n.t("reminders:noticeBody"),
  at: isDue ? null : Date.parse(dueAt),
  data: { userId, templateId },
});
