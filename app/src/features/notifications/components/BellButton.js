import { MOST_UNREAD } from "@osr/domain/notifications";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components";
import { useUnreadCount } from "../hooks/useNotifications";

export function BellButton({ color }) {
  const { t } = useTranslation("notifications");
  const navigation = useNavigation();
  const count = useUnreadCount();
  const counted = t(count < MOST_UNREAD ? "bell" : "bellFull", { count });
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? counted : t("title")}
      badge={count}
      color={color}
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
