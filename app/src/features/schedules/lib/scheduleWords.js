import { addDays, formatDay } from "../../../helpers/dates";

const A_SUNDAY = "2023-12-31";

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const weekdayName = (weekday) => formatDay(addDays(A_SUNDAY, weekday), "dddd");

const capitalised = (words) => words[0].toUpperCase() + words.slice(1);

export const weekdayOptions = () =>
  EVERY_DAY.map((value) => ({ value, label: capitalised(weekdayName(value)) }));

/** "Monday to Friday" for three or more days in a row, and otherwise each day. */
function daysText(t, weekdays) {
  const names = weekdays.map(weekdayName);
  const inARow = names.length > 2 && weekdays.at(-1) - weekdays[0] === names.length - 1;
  const span = t("siteSetup:schedule.span", { first: names[0], last: names.at(-1) });
  return capitalised(inARow ? span : names.join(", "));
}

export const hourName = (hour) => `${String(hour).padStart(2, "0")}:00`;

/** "Every Friday at 09:00", with the zone when it is not the organisation's. */
export function timingText(t, schedule, org) {
  const { rule, weekday, weekdays, skipHolidays, dayOfMonth, timezone } = schedule;
  const hour = hourName(schedule.hourLocal);
  const when =
    weekdays && weekdays.length < EVERY_DAY.length
      ? t("siteSetup:schedule.someDays", { days: daysText(t, weekdays), hour })
      : t(`schedules.timing.${rule}`, { day: weekday ? weekdayName(weekday) : dayOfMonth, hour });
  const text = skipHolidays ? t("siteSetup:schedule.exceptHolidays", { when }) : when;
  return timezone === org.timezone ? text : `${text} (${timezone})`;
}
