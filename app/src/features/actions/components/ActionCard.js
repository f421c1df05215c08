import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Card, Chip, Inline, Stack, Text } from "../../../components";
import { formatDay } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { dueText, placeText } from "../lib/wording";
import { StateChip, StateTile } from "./ActionState";

export function whenText(t, action, timezone) {
  if (action.status === "open") return dueText(t, action.dueDate, timezone);
  if (action.status === "cancelled") return null;
  return action.onTheSpot && !action.noFix ? t("spot.title") : formatDay(action.doneAt);
}

/** Opens the action. `inReport` leaves out which report it belongs to, and shows how it ended. */
export const ActionCard = memo(function ActionCard({ action, inReport, photoCount }) {
  const { t } = useTranslation("actions");
  const navigation = useNavigation();
  const { org, user } = useMe();
  const { controlLevel, overdue } = action;
  const context = inReport
    ? controlLevel && t(`domain:controlLevel.${controlLevel}`)
    : placeText(t, action);
  const ending = inReport && (action.doneNote ?? action.cancelReason);
  return (
    <Card
      tone={overdue ? "red" : undefined}
      onPress={
        user.guest ? undefined : () => navigation.navigate("ActionDetail", { id: action.id })
      }
    >
      <Inline gap={10}>
        <StateTile of={action} training={Boolean(action.courseId)} />
        <Stack grow gap={0}>
          <Text variant="strong">{action.title}</Text>
          <Text variant="caption" color="muted">
            {[
              context,
              action.owner.displayName,
              photoCount && t("photos:count", { count: photoCount }),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </Stack>
      </Inline>
      {ending ? <Text numberOfLines={3}>{ending}</Text> : null}
      <Inline wrap gap={6}>
        <StateChip of={action} />
        {action.status === "open" && action.ownerLeft && (
          <Chip tone="amber" label={t("ownerLeft")} />
        )}
        <Text variant="caption" color={overdue ? "danger" : "muted"} style={{ marginLeft: "auto" }}>
          {whenText(t, action, org.timezone)}
        </Text>
      </Inline>
    </Card>
  );
});
