import { scaleBand, scaleLinear } from "d3-scale";
import { addDays, formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { formatRange, say } from "./words";

/* The arithmetic of the charts, shared by the screen and the printed overview. */

export const AXIS_FONT = 12;
const MARGIN = { top: 18, bottom: 24 };
const NARROWEST_BAR = 17;
const WEEKS_A_BAR = [1, 2, 4, 13, 26, 52];
const DATE_WIDTH = 84;

/** Whole weeks gathered into at most `most` bars, counted back from the last week. */
function gatherWeeks({ perWeek, from, to }, most) {
  const least = perWeek.length / most;
  const size = WEEKS_A_BAR.find((weeks) => weeks >= least) ?? 52 * Math.ceil(least / 52);
  const bars = [];
  for (let end = perWeek.length; end > 0; end -= size) {
    const weeks = perWeek.slice(Math.max(0, end - size), end);
    const [first, last] = [weeks[0].weekStart, addDays(weeks.at(-1).weekStart, 6)];
    const range = { from: first < from ? from : first, to: last > to ? to : last };
    bars.unshift({
      range,
      label: formatRange(range),
      count: weeks.reduce((total, week) => total + week.count, 0),
      partial: weeks.length < size || first < from || last > to,
    });
  }
  return { size, bars };
}

/** Bars, grid lines and date labels of the trend, in a box of that size, with text `scale` times its usual size. */
export function layOutTrend(overview, width, height, scale = 1) {
  const textWidth = (text) => text.length * AXIS_FONT * scale * 0.62;
  const { size, bars } = gatherWeeks(overview, Math.max(1, (width - 36) / NARROWEST_BAR));
  const peak = Math.max(...bars.map((bar) => bar.count));
  const base = height - MARGIN.bottom * scale;
  const y = scaleLinear([0, Math.max(peak, 1)], [base, MARGIN.top * scale]).nice(3);
  const grid = y
    .ticks(3)
    .filter(Number.isInteger)
    .map((count) => ({ y: y(count), text: formatNumber(count) }));
  const left = textWidth(grid.at(-1).text) + 10;
  const x = scaleBand(bars.keys(), [left, width]);
  const slot = x.step();
  const barWidth = Math.min(slot * 0.72, 44);
  const labelsFit = textWidth(formatNumber(peak)) < slot;
  const within = (middle, text) =>
    Math.min(width - textWidth(text) / 2, Math.max(textWidth(text) / 2, middle));
  const every = Math.ceil((DATE_WIDTH * scale) / slot);
  const pattern = overview.perWeek.length > 30 && size > 1 ? "MMM YYYY" : "D MMM";
  const highest = bars.findLast((bar) => bar.count === peak);
  const placed = bars.map((bar, index) => {
    const middle = x(index) + slot / 2;
    const date = formatDay(bar.range.from, pattern);
    const value = formatNumber(bar.count);
    return {
      ...bar,
      highest: bar === highest,
      slot: { left: x(index), width: slot },
      box: {
        x: middle - barWidth / 2,
        y: y(bar.count),
        width: barWidth,
        height: base - y(bar.count),
      },
      value: bar.count > 0 &&
        (labelsFit || bar === highest) && {
          x: within(middle, value),
          y: y(bar.count) - 5,
          text: value,
        },
      date: (bars.length - 1 - index) % every === 0 && {
        x: within(middle, date),
        y: height - 5 * scale,
        text: date,
      },
    };
  });
  return {
    ...{ left, grid },
    bars: placed,
    title: say("trend.title", { count: size }),
    note: bars.some((bar) => bar.partial && bar.count > 0) ? say("trend.partial") : "",
    summary: say("trend.summary", { count: peak, dates: highest.label }),
  };
}

/** How a bar of the trend is painted, in a theme's colours. A partial one is hollow, since no shade is pale in both themes. */
export const trendPaint = (bar, colors) => ({
  fill: bar.highest ? colors.primary : colors.accent,
  fillOpacity: bar.partial ? 0 : 1,
  stroke: bar.highest ? colors.primary : colors.accent,
});

/** The share of its track that a row's bar fills; anything above nothing stays visible. */
export const trackWidth = (share) => `${share > 0 ? Math.max(2, 100 * share) : 0}%`;

const HEAT = [0.14, 0.32, 0.56, 1];

/** A heat map cell's opacity and the theme colour of its number. */
export function heatOf(count, peak) {
  const opacity = count === 0 ? 0 : HEAT[Math.ceil((HEAT.length * count) / peak) - 1];
  return { opacity, ink: { 0: "muted", 1: "onGradient" }[opacity] ?? "text" };
}
