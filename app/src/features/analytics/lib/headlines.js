import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { formatChange, formatHours, say } from "./words";

/*
 * What the overview says first. Here and in charts.js, `drill` is what the Drilldown screen takes,
 * over the range and filter on screen.
 */

export function headlinesOf(overview) {
  const { previous, hoursToRespond, unanswered } = overview;
  const headline = (figure, icon, tone, value, hints, kind) => ({
    ...{ icon, tone, value, hints },
    label: say(`figure.${figure}`),
    definition: say(`definition.${figure}`),
    drill: { figure, kind },
  });
  const compared = (figure, icon, tone, name = figure) =>
    headline(figure, icon, tone, formatNumber(overview[name]), [
      formatChange(overview[name], previous[name]),
    ]);
  const open = say("ofOpen", { count: overview.openActions });
  const response = [
    unanswered > 0 && say("unanswered", { count: unanswered }),
    formatChange(hoursToRespond.median, previous.hoursToRespond.median, formatHours),
  ];
  return {
    total: compared("total", "document-text", "brand"),
    fixed: compared("fixed", "timer", "blue", "avgDaysToClose"),
    overdue: headline(
      "overdue",
      "alert-circle",
      "red",
      formatNumber(overview.overdueActions),
      [open],
      "actions",
    ),
    serious: compared("serious", "warning", "amber"),
    responded: headline(
      "responded",
      "chatbubble-ellipses",
      "teal",
      formatHours(hoursToRespond.median),
      response.filter(Boolean),
    ),
    rejected: compared("rejected", "close-circle", "grey"),
  };
}

const usually = ({ usual }) => formatNumber(usual, usual < 3 ? 1 : 0);

const PATTERNS = {
  rising: {
    icon: "trending-up",
    tone: "brand",
    detail: (pattern, { patternsUntil, today }) =>
      say(patternsUntil === today ? "rising.detail" : "rising.detailUntil", {
        count: pattern.count,
        usual: usually(pattern),
        day: formatDay(patternsUntil),
      }),
  },
  stalled: {
    icon: "hourglass",
    tone: "red",
    detail: (pattern) =>
      ["serious", "overdue"]
        .filter((part) => pattern[part] > 0)
        .map((part) => say(`stalled.${part}`, { count: pattern[part] }))
        .join("; "),
  },
  recurring: {
    icon: "repeat",
    tone: "purple",
    detail: ({ times, summary }) => say("recurring.detail", { count: times, summary }),
  },
  silent: {
    icon: "volume-mute",
    tone: "blue",
    detail: (pattern) =>
      say("silent.detail", { count: pattern.quietDays, usual: usually(pattern) }),
  },
};

/** The patterns as sentences: the strongest of each kind, then the second of each, and so on. */
export function patternsOf(overview) {
  const seen = {};
  return overview.patterns
    .map((pattern) => {
      const { kind, category, areaId, name, records } = pattern;
      const { icon, tone, detail } = PATTERNS[kind];
      const title = say(`${kind}.title`, {
        place: areaId ? say("inArea", { name }) : say("withNoArea"),
        name,
        reports: category && say(`rising.${category}`),
      });
      seen[kind] = (seen[kind] ?? 0) + 1;
      return {
        ...{ icon, tone, title },
        id: JSON.stringify(records),
        detail: detail(pattern, overview),
        turn: seen[kind],
        drill: { ...records, title, about: kind },
      };
    })
    .sort((a, b) => a.turn - b.turn);
}

export const patternMethods = () =>
  Object.keys(PATTERNS).map((kind) => ({
    label: say(`${kind}.name`),
    definition: say(`definition.${kind}`),
  }));
