import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { i18n } from "../../../locales/i18n";

/** A text of this area. A `count` also comes formatted, as `n`. */
export const say = (key, values = {}) =>
  i18n.t(key, { ns: "analytics", n: formatNumber(values.count), ...values });

export function formatRange({ from, to }) {
  if (from === to) return formatDay(to);
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDay(from, sameYear ? "D MMM" : undefined)} – ${formatDay(to)}`;
}

export const formatDays = (days) =>
  days === null ? formatNumber(null) : say("unit.days", { count: Math.round(days * 10) / 10 });

export function formatHours(hours) {
  if (hours === null) return formatNumber(null);
  if (hours < 1) return say("unit.minutes", { count: Math.round(hours * 60) });
  return hours < 48 ? say("unit.hours", { count: hours }) : formatDays(hours / 24);
}

/** Rounding never turns "nearly all" into 100%, nor "a few" into 0%. */
export function formatShare({ count, of }) {
  if (of === 0) return formatNumber(null);
  const [least, most] = [count > 0 ? 1 : 0, count < of ? 99 : 100];
  return `${Math.min(most, Math.max(least, Math.round((100 * count) / of)))}%`;
}

/** A long amount goes without the words, for which a phone's card has no room. */
export function formatChange(now, before, format = formatNumber) {
  if (now === null || before === null) return say("change.unknown");
  const amount = format(Math.abs(now - before));
  if (amount === format(0)) return say("change.none");
  const [arrow, words] = now > before ? ["▲", "change.up"] : ["▼", "change.down"];
  return `${arrow}\u00A0${amount.length > 3 ? amount : say(words, { amount })}`;
}
