import { formatNumber } from "../../../helpers/numbers";
import { i18n } from "../../../locales/i18n";

const DIGITS = { frequency: 2, severity: 2 };

/** An indicator's value with its unit, or a dash. */
export function indicatorText(name, value) {
  const number = formatNumber(value, DIGITS[name] ?? 1);
  return value === null ? number : i18n.t(`indicators:value.${name}`, { number });
}

export const targetText = (name, target) =>
  i18n.t(name === "actionsOnTime" ? "indicators:atLeast" : "indicators:atMost", {
    value: indicatorText(name, target),
  });
