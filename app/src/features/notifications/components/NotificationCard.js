import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles, radius } from "../../../assets/theme";
import { Card, IconTile, Inline, Stack, Text } from "../../../components";
import { statusLook } from "../../../constants/appearance";
import { formatDay, formatInstant } from "../../../helpers/dates";
import { placeText } from "../../actions";
import { useMarkRead } from "../hooks/useNotifications";
import { destinationOf, isAboutEntry } from "../lib/destination";

const LOOKS = {
  new_report: statusLook.submitted,
  urgent_report: { tone: "red", icon: "warning" },
  unattended_report: { tone: "amber", icon: "help-circle" },
  rerouted: { tone: "blue", icon: "swap-horizontal" },
  handed_on: { tone: "blue", icon: "hand-right" },
  handler_left: { tone: "amber", icon: "help-circle" },
  on_behalf: { tone: "blue", icon: "create" },
  comment: { tone: "teal", icon: "chatbubble" },
  dispute: { tone: "red", icon: "arrow-undo" },
  confirmation: { tone: "green", icon: "thumbs-up" },
  fix_failed: { tone: "amber", icon: "refresh-circle" },
  duplicate: { tone: "teal", icon: "copy" },
  original_resolved: statusLook.resolved,
  original_reopened: { tone: "amber", icon: "refresh-circle" },
  original_rejected: { tone: "amber", icon: "close-circle" },
  original_no_fix: { tone: "amber", icon: "checkmark-done" },
  no_fix: { tone: "teal", icon: "checkmark-done" },
  report_escalated: { tone: "red", icon: "hourglass" },
  supervisor_rejected: { tone: "amber", icon: "close-circle" },
  supervisor_marked_duplicate: { tone: "amber", icon: "copy" },
  second_look: { tone: "purple", icon: "eye" },
  internal_note: { tone: "amber", icon: "lock-closed" },
  pass_on_asked: { tone: "purple", icon: "help-circle" },
  pass_on_agreed: { tone: "purple", icon: "lock-open" },
  pass_on_declined: { tone: "purple", icon: "lock-closed" },
  photo_request: { tone: "amber", icon: "images" },
  board_fixed: statusLook.resolved,
  board_reopened: { tone: "amber", icon: "refresh-circle" },
  board_ended: { tone: "amber", icon: "close-circle" },
  board_removed: { tone: "grey", icon: "megaphone" },
  insurers_due_soon: { tone: "amber", icon: "alarm" },
  insurers_overdue: { tone: "red", icon: "alarm" },
  insurers_escalated: { tone: "red", icon: "hourglass" },
  investigation_due_soon: { tone: "amber", icon: "alarm" },
  investigation_overdue: { tone: "red", icon: "alarm" },
  investigation_escalated: { tone: "red", icon: "hourglass" },
  assignment: statusLook.action_planned,
  action_changed: { tone: "purple", icon: "create" },
  action_cancelled: { tone: "grey", icon: "close" },
  action_withdrawn: { tone: "grey", icon: "swap-horizontal" },
  due_soon: { tone: "amber", icon: "alarm" },
  overdue: { tone: "red", icon: "alarm" },
  action_escalated: { tone: "red", icon: "hourglass" },
};

/** What was changed in an action, and why. */
const changeText = (t, { changed = [], reason }, day) =>
  [
    changed.map((field) => t(`changed.${field}`, { day })).join(" · "),
    reason && t("reason", { reason }),
  ]
    .filter(Boolean)
    .join("\n");

/** Opens what it is about, which also marks it as read. An action that was taken away is only marked. */
export const NotificationCard = memo(function NotificationCard({ notification }) {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const navigation = useNavigation();
  const { kind, status, dueDate, read } = notification;
  const { icon, tone } = LOOKS[kind] ?? statusLook[status];
  const markRead = useMarkRead();
  const day = dueDate && formatDay(dueDate, "D MMM");
  const title = kind === "status" ? t(`status.${status}`) : t(`kind.${kind}`, { day });
  const change = changeText(t, notification, day);
  const followed = isAboutEntry(notification);
  function open() {
    const destination = destinationOf(notification);
    if (followed || !destination) markRead.mutate({ id: notification.id });
    if (destination) navigation.navigate(destination.screen, destination.params);
  }
  const place = followed ? notification.areaName : placeText(t, notification);
  return (
    <Card onPress={open}>
      <Inline gap={10} align="flex-start">
        <IconTile name={icon} tone={read ? "grey" : tone} />
        <Stack grow gap={2}>
          <Text variant={read ? "body" : "strong"}>{title}</Text>
          <Text variant="caption" numberOfLines={2}>
            {notification.subject}
          </Text>
          {change ? <Text variant="caption">{change}</Text> : null}
          <Text variant="caption" color="muted">
            {[place, formatInstant(notification.at)].filter(Boolean).join(" · ")}
          </Text>
        </Stack>
        {!read && <View accessible role="img" aria-label={t("unread")} style={styles.dot} />}
      </Inline>
    </Card>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
