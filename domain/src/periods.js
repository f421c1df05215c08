/* A period is a calendar month, "2026-03", or a calendar year, "2026". */

const isYear = (period) => period.length === 4;
const isoDay = (...parts) => new Date(Date.UTC(...parts)).toISOString().slice(0, 10);

/** A period's first and last day. */
export function daysOfPeriod(period) {
  if (isYear(period)) return { from: `${period}-01-01`, to: `${period}-12-31` };
  const [year, month] = period.split("-").map(Number);
  return { from: `${period}-01`, to: isoDay(year, month, 0) };
}

export function previousPeriod(period) {
  const [year, month] = period.split("-").map(Number);
  return isYear(period) ? String(year - 1) : isoDay(year, month - 1, 0).slice(0, 7);
}

/** The periods that people ask for by name. */
export const namedPeriods = (today) => ({
  lastMonth: previousPeriod(today.slice(0, 7)),
  thisYear: today.slice(0, 4),
  lastYear: previousPeriod(today.slice(0, 4)),
});

/** The days of a period that have begun. */
export function daysSoFar(period, today) {
  const { from, to } = daysOfPeriod(period);
  return { from, to: to < today ? to : today };
}
