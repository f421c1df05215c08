import dayjs from "dayjs";
import "dayjs/locale/es";
import { i18n } from "../locales/i18n";
import { madeOnce } from "./madeOnce";

// A calendar day (YYYY-MM-DD) is read as local midnight and so keeps its date in any zone.
const local = (dayOrInstant) => dayjs(dayOrInstant).locale(i18n.language);

/** "6 Jan 2027", or any dayjs `pattern`. Takes a calendar day or an instant. */
export const formatDay = (day, pattern = "D MMM YYYY") => local(day).format(pattern);

/** "6 Jan, 08:12", with the year when it is not this one. In the device's zone. */
export function formatInstant(instant) {
  const moment = local(instant);
  return moment.format(moment.isSame(dayjs(), "year") ? "D MMM, HH:mm" : "D MMM YYYY, HH:mm");
}

/** "12 min", "3 h" or "2 days" since `instant`. */
export function formatElapsed(instant) {
  const minutes = dayjs().diff(instant, "minute");
  if (minutes < 1) return i18n.t("elapsed.now");
  if (minutes < 60) return i18n.t("elapsed.minutes", { count: minutes });
  const hours = Math.floor(minutes / 60);
  if (hours < 24) return i18n.t("elapsed.hours", { count: hours });
  return i18n.t("elapsed.days", { count: Math.floor(hours / 24) });
}

export const daysBetween = (earlier, later) => dayjs(later).diff(earlier, "day");

export const addDays = (day, days) => dayjs(day).add(days, "day").format("YYYY-MM-DD");

const dayFormatIn = madeOnce(
  (timeZone) =>
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    }),
);

/** An instant's calendar day in an IANA zone. */
export function dayIn(instant, timeZone) {
  const [month, day, year] = dayFormatIn(timeZone).format(new Date(instant)).match(/\d+/g);
  return `${year}-${month}-${day}`;
}

export const todayIn = (timeZone) => dayIn(Date.now(), timeZone);
