import { useTranslation } from "react-i18next";
import { IconButton, PagedList, Screen, toast } from "../../components";
import {
  NotificationCard,
  useMarkRead,
  useNotifications,
  useUnreadCount,
} from "../../features/notifications";

export default function NotificationsScreen() {
  const { t } = useTranslation("notifications");
  const query = useNotifications();
  const unread = useUnreadCount();
  const markRead = useMarkRead();
  const markAll = unread > 0 && (
    <IconButton
      icon="checkmark-done"
      label={t("markAll")}
      busy={markRead.isPending}
      onPress={() => markRead.mutate({}, { onError: (error) => toast.error(error) })}
    />
  );
  return (
    <Screen title={t("title")} right={markAll} scroll={false}>
      <PagedList
        query={query}
        renderItem={(notification) => <NotificationCard notification={notification} />}
        empty={{ icon: "notifications", title: t("empty.title"), message: t("empty.message") }}
      />
    </Screen>
  );
}
