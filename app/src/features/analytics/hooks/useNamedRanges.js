import { daysSoFar, namedPeriods } from "@osr/domain/periods";
import { todayIn } from "../../../helpers/dates";
import { useMe } from "../../../hooks/useMe";

/** Last month, this year and last year by name, and the name of the one that `filter` is, if any. */
export function useNamedRanges(filter) {
  const today = todayIn(useMe().org.timezone);
  const entries = Object.entries(namedPeriods(today)).map(([name, period]) => [
    name,
    { ...daysSoFar(period, today), days: undefined },
  ]);
  const [chosen] =
    entries.find(([, { from, to }]) => from === filter?.from && to === filter.to) ?? [];
  return { ranges: Object.fromEntries(entries), chosen };
}
