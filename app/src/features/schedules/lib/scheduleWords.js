import { addDays, formatDay } from "../../../helpers/dates";

const A_SUNDAY = "2023-12-31";

export const weekdayName = (weekday) => formatDay(addDays(A_SUNDAY, weekday), "dddd");

export const hourName = (hour) => `${String(hour).padStart(2, "0")}:00`;

/** "Every Friday at 09:00", with the zone when it is not the organisation's. */
export function timingText(t, { rule, weekday, dayOfMonth, hourLocal, timezone }, org) {
  const text = t(`schedules.timing.${rule}`, {
    day: weekday ? weekdayName(weekday) : dayOfMonth,
    hour: hourName(hourLocal),
  });
  return timezone === org.timezone ? text : `${text} (${timezone})`;
}
