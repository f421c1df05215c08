import { daysOfPeriod } from "@osr/domain/periods";
import { formatDay } from "../../../helpers/dates";
import { i18n } from "../../../locales/i18n";

export const say = (key, values) => i18n.t(key, { ns: "committee", ...values });

export const isMonth = (period) => period.includes("-");

/** "March 2026" or "2026". */
export const periodName = (period) =>
  isMonth(period) ? formatDay(daysOfPeriod(period).from, say("monthPattern")) : period;
