import { useTranslation } from "react-i18next";
import { Card, Chip, Icon, IconTile, Inline, Stack, Text } from "../../../components";
import { formatInstant } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";
import { useAreaNames } from "../../areas";
import { useShiftOptions } from "../../shifts";
import { timingText } from "../lib/scheduleWords";

export function ScheduleCard({ schedule, onPress }) {
  const { t } = useTranslation("reminders");
  const { org } = useMe();
  const areaNames = useAreaNames();
  const { templateTitle, areaIds, nextDueAt, formRetired } = schedule;
  const shifts = useShiftOptions().filter(({ value }) => schedule.shiftIds?.includes(value));
  const audience = [areaNames(areaIds), shifts.map(({ label }) => label)]
    .filter((names) => names.length > 0)
    .map((names) => names.join(", "))
    .join(" · ");
  return (
    <Card onPress={onPress}>
      <Inline gap={12}>
        <IconTile name="alarm" tone={nextDueAt ? "amber" : "grey"} />
        <Stack gap={0} grow>
          <Text variant="strong">{templateTitle}</Text>
          <Text variant="caption" color="muted">
            {timingText(t, schedule, org)}
          </Text>
          <Text variant="caption" color="muted">
            {audience || t("schedules.everyone")}
          </Text>
        </Stack>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Inline>
      <Inline wrap>
        {nextDueAt ? (
          <Chip tone="green" label={t("schedules.next", { time: formatInstant(nextDueAt) })} />
        ) : (
          <Chip tone="grey" label={t(formRetired ? "schedules.formRetired" : "schedules.paused")} />
        )}
      </Inline>
    </Card>
  );
}
