import { printTheme } from "../../../assets/theme";
import { formatDay } from "../../../helpers/dates";
import { formatNumber } from "../../../helpers/numbers";
import { html, printDocument } from "../../../helpers/print";
import { sectionsOf } from "./charts";
import { AXIS_FONT, heatOf, layOutTrend, trackWidth, trendPaint } from "./geometry";
import { headlinesOf, patternMethods, patternsOf } from "./headlines";
import { formatRange, say } from "./words";

const { colors, tones } = printTheme;
const TREND = { width: 660, height: 180 };
// A list longer than this takes the page's width, in two columns, and may run over a page break.
const LONG_LIST = 14;

const CSS = `
  body { font-size: 9pt; line-height: 1.35; }
  p { margin: 0; }
  h2 { padding-bottom: 3pt; border-bottom: 1.5pt solid ${colors.accent}; }
  h3 { margin: 0; font-size: 10.5pt; break-after: avoid; }
  small { display: block; font-size: 8pt; line-height: 1.3; color: ${colors.muted}; }
  .figures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt; margin-top: 10pt; }
  .figure { padding: 7pt 9pt; border: 1px solid ${colors.border}; border-radius: 8pt; }
  .figure b { margin-right: 4pt; font-size: 17pt; }
  .pattern { margin-bottom: 5pt; padding: 5pt 9pt; border-radius: 6pt; break-inside: avoid; }
  .charts { display: flex; flex-wrap: wrap; gap: 10pt 4%; }
  .chart { width: 48%; break-inside: avoid; }
  .chart > small { margin-bottom: 4pt; break-after: avoid; }
  .wide { width: 100%; }
  .long { width: 100%; break-inside: auto; }
  .long .rows { columns: 2; column-gap: 4%; }
  .row { padding: 2pt 0; break-inside: avoid; }
  .row p { display: flex; justify-content: space-between; gap: 8pt; }
  .row svg + small { margin-top: 2pt; }
  .row b { white-space: nowrap; }
  svg { display: block; }
  .heat { table-layout: fixed; }
  .heat th, .heat td { padding: 3pt; border: 1.5pt solid ${colors.card}; text-align: center; font-size: 8.5pt; }
  .heat tr > :first-child { width: 28%; text-align: left; font-weight: normal; }
  .methods { break-inside: avoid; font-size: 8pt; line-height: 1.3; }
  .methods p { margin-bottom: 3pt; }
`;

const label = ({ x, y, text }, anchor = "middle") =>
  html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;

function trendChart({ overview, definition }) {
  const { bars, grid, left, title, note, summary } = layOutTrend(
    overview,
    TREND.width,
    TREND.height,
  );
  const line = ({ y, text }) =>
    html`<path
        d="M${left} ${y}H${TREND.width}"
        stroke="${colors.border}"
      />${label({ x: left - 8, y: y + 4, text }, "end")}`;
  const column = (bar) => {
    const { x, y, width, height } = bar.box;
    const { fill, fillOpacity, stroke } = trendPaint(bar, colors);
    return html`<rect
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        rx="3"
        fill="${fill}"
        fill-opacity="${fillOpacity}"
        stroke="${stroke}"
      />${bar.value && label(bar.value)}${bar.date && label(bar.date)}`;
  };
  return html`<div class="chart wide">
    <h3>${title}</h3>
    <small>${definition} ${note} ${summary}</small>
    <svg
      viewBox="0 0 ${TREND.width} ${TREND.height}"
      role="img"
      aria-label="${summary}"
      font-size="${AXIS_FONT - 1}"
      fill="${colors.muted}"
    >
      ${grid.map(line)}${bars.map(column)}
    </svg>
  </div>`;
}

function heatChart({ title, definition, categories, rows, peak }) {
  const cell = ({ count }) => {
    const { opacity, ink } = heatOf(count, peak);
    const alpha = Math.round(255 * opacity)
      .toString(16)
      .padStart(2, "0");
    return html`<td style="background: ${colors.accent}${alpha}; color: ${colors[ink]}">
      ${formatNumber(count)}
    </td>`;
  };
  return html`<div class="chart ${rows.length > LONG_LIST ? "long" : "wide"}">
    <h3>${title}</h3>
    <small>${definition}</small>
    <table class="heat">
      <thead>
        <tr>
          <td></td>
          ${categories.map((column) => html`<th>${column.label}</th>`)}
        </tr>
      </thead>
      ${rows.map(
        (row) =>
          html`<tr>
            <th scope="row">${row.label}</th>
            ${row.cells.map(cell)}
          </tr>`,
      )}
    </table>
  </div>`;
}

const track = ({ share, tone }) =>
  html`<svg width="100%" height="5" aria-hidden="true">
    <rect width="100%" height="5" rx="2.5" fill="${colors.track}" />
    <rect
      width="${trackWidth(share)}"
      height="5"
      rx="2.5"
      fill="${tone ? tones[tone].solid : colors.accent}"
    />
  </svg>`;

function rowsChart({ title, definition, rows, empty }) {
  const line = (row) => {
    const barred = row.share !== undefined;
    const hint = barred && row.hint && html`<span class="muted"> · ${row.hint}</span>`;
    return html`<div class="row">
      <p><span>${row.label}${hint}</span><b>${row.value}</b></p>
      ${barred && track(row)}
      <small>${barred ? row.definition : row.hint}</small>
    </div>`;
  };
  return html`<div class="chart ${rows.length > LONG_LIST && "long"}">
    <h3>${title}</h3>
    <small>${definition}</small>
    <div class="rows">${rows.length > 0 ? rows.map(line) : empty}</div>
  </div>`;
}

const CHARTS = { trend: trendChart, heat: heatChart, rows: rowsChart };

const figure = ({ label: name, value, hints, definition }) =>
  html`<div class="figure">
    <h3>${name}</h3>
    <p><b>${value}</b> ${hints.join(" · ")}</p>
    <small>${definition}</small>
  </div>`;

const pattern = ({ title, detail, tone }) =>
  html`<p class="pattern" style="background: ${tones[tone].fill}"><b>${title}.</b> ${detail}</p>`;

const section = ({ title, charts }) =>
  html`<h2>${title}</h2>
    <div class="charts">${charts.map((chart) => CHARTS[chart.type](chart))}</div>`;

/** The overview for the safety committee. `scope` says which areas and categories it covers. */
export function printOverview({ overview, orgName, scope }) {
  const title = say("print.title", { name: orgName });
  const patterns = patternsOf(overview);
  const body = html`<h1>${title}</h1>
    <p><b>${formatRange(overview)}</b> · ${scope}</p>
    <small
      >${say("comparedWith", { dates: formatRange(overview.previous) })}
      ${say("print.made", { day: formatDay(overview.today) })}</small
    >
    <div class="figures">${Object.values(headlinesOf(overview)).map(figure)}</div>
    <h2>${say("section.patterns")}</h2>
    ${patterns.length > 0 ? patterns.map(pattern) : html`<p>${say("noPatterns")}</p>`}
    ${overview.total === 0 && html`<h2>${say("notEnough")}</h2>`}
    ${sectionsOf(overview).map(section)}
    <div class="methods">
      <h2>${say("section.methods")}</h2>
      ${patternMethods().map((each) => html`<p><b>${each.label}.</b> ${each.definition}</p>`)}
    </div>`;
  return printDocument({ document: "overview", title, body, css: CSS });
}
