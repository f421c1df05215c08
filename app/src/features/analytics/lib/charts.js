import { CATEGORIES, TOPICS } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { formatNumber } from "../../../helpers/numbers";
import { rejectionShares, secondLooksByArea } from "./rejections";
import { formatDays, formatHours, formatShare, say } from "./words";

/*
 * The overview's charts in words and numbers, for the screen and for paper. A row is
 * `{ label, hint, value, share, tone, drill }`; without `share` it has no bar.
 */

const chart = (id, rows, type = "rows") => ({
  ...{ id, type, rows },
  title: say(`figure.${id}`),
  definition: say(`definition.${id}`),
  empty: say([`empty.${id}`, "empty.other"]),
});

/** Counts as bars measured against the highest. `describe(item)` gives a row's label and drill. */
export function countRows(items, describe) {
  const peak = Math.max(0, ...items.map((item) => item.count));
  if (peak === 0) return [];
  return items.map((item) => ({
    value: formatNumber(item.count),
    share: item.count / peak,
    highest: item.count === peak,
    ...describe(item),
  }));
}

const shareRow = (label, share, drill) => ({
  ...{ label, drill },
  hint:
    share.of > 0
      ? say("outOf", { count: share.count, of: formatNumber(share.of) })
      : say("noneYet"),
  value: formatShare(share),
  share: share.of > 0 ? share.count / share.of : 0,
});

/** A chart with a row for each key of a figure. `describe(key, item)` gives its label and more. */
function breakdown(figure, items, describe, kind) {
  const rows = countRows(items, (item) => {
    const row = describe(item.key, item);
    return { ...row, drill: { figure, key: item.key, kind, title: row.label } };
  });
  return chart(figure, rows);
}

const term = (group) => (key) => ({ label: say(`domain:${group}.${key}`) });

const areaChart = (id, figure, areas, tone) =>
  chart(
    id,
    countRows(areas, ({ areaId, name }) => ({
      ...{ label: name, tone },
      drill: { figure, areaId: areaId ?? NO_AREA },
    })),
  );

function heatMap(overview) {
  const categories = CATEGORIES.filter((category) =>
    overview.byCategory.some((row) => row.category === category),
  ).map((category) => ({ category, label: say(`domain:category.${category}`) }));
  const rows = overview.byArea.map(({ areaId, name }) => {
    const cells = overview.heatMap.filter((cell) => cell.areaId === areaId);
    return {
      label: name,
      cells: categories.map(({ category, label }) => ({
        label: `${name}, ${label}`,
        count: cells.find((cell) => cell.category === category)?.count ?? 0,
        drill: { figure: "total", areaId: areaId ?? NO_AREA, category },
      })),
    };
  });
  const peak = Math.max(...overview.heatMap.map((cell) => cell.count));
  return { ...chart("heatMap", rows, "heat"), categories, peak };
}

function speed({ hoursToRespond, unanswered, daysToClose, avgDaysToClose }) {
  const row = (name, value, figure) => ({
    ...{ value, drill: { figure } },
    label: say(`speed.${name}`),
    hint: say(`speed.${name}Hint`),
  });
  return chart("speed", [
    row("response", formatHours(hoursToRespond.median), "responded"),
    row("unanswered", formatNumber(unanswered), "unanswered"),
    row("mean", formatDays(avgDaysToClose), "fixed"),
    row("median", formatDays(daysToClose.median), "fixed"),
    row("p90", formatDays(daysToClose.p90), "fixed"),
  ]);
}

function outcomes({ actionsOnTime, fixesWorked, disputes }) {
  const row = (figure, share, tone, kind) => ({
    ...shareRow(say(`figure.${figure}`), share, { figure, key: "true", kind }),
    tone,
    definition: say(`definition.${figure}`),
  });
  return chart("outcomes", [
    row("onTime", actionsOnTime, "green", "actions"),
    row("fixWorked", fixesWorked, "green"),
    row("disputed", disputes, "red"),
  ]);
}

/** Areas from the lowest share up, since those are the ones to visit. */
const participation = (figure, areas, column, kind) =>
  chart(
    figure,
    areas
      .filter((area) => area[column].of > 0)
      .map((area) => {
        const drill = { figure, key: area.areaId, kind, title: area.name };
        return { ...shareRow(area.name, area[column], drill), tone: "teal" };
      })
      .sort((a, b) => a.share - b.share),
  );

const ALARMING = { 5: "red", 4: "amber", I: "red", II: "amber", older: "red", quarter: "amber" };

function subjects(overview) {
  const graded = (describe) => (key) => ({ ...describe(key), tone: ALARMING[key] ?? "grey" });
  const severity = (key) => ({ label: `${key} ${say(`domain:severity.${key}`)}` });
  const risk = (key) => ({ label: `${key} · ${say(`domain:riskLevel.${key}`)}` });
  const topic = (key, { label }) => ({
    // A topic that someone typed has no translation, and may hold i18next's own separators.
    label: TOPICS.includes(key) ? say(`domain:topic.${key}`) : label,
  });
  return [
    breakdown("severity", overview.bySeverity, graded(severity)),
    breakdown("riskLevel", overview.byRiskLevel, graded(risk)),
    breakdown("hazardClass", overview.byHazardClass, term("hazardClass")),
    breakdown("cause", overview.byCause, term("cause")),
    breakdown("topic", overview.topics, topic),
  ];
}

/** Only charts with something in them: second looks are out of a supervisor's sight. */
function rejections(overview) {
  const rejected = rejectionShares(overview).map(({ name, share, drill }) => ({
    ...shareRow(name, share, drill),
    tone: "grey",
  }));
  const secondLooks = secondLooksByArea(overview).map((row) => ({
    ...row,
    value: formatNumber(row.count),
  }));
  return [chart("rejectedByArea", rejected), chart("secondLook", secondLooks)].filter(
    ({ rows }) => rows.length > 0,
  );
}

/** The sites side by side, once there are two in view. */
function siteCharts({ bySite = [] }) {
  if (bySite.length < 2) return [];
  const compare = (field, drill, tone, format = formatNumber) => {
    const peak = Math.max(...bySite.map((site) => site[field]));
    return {
      ...{ id: field, type: "rows" },
      title: say(`siteSetup:compare.${field}`),
      definition: say(`siteSetup:compare.${field}Definition`),
      rows: bySite.map((site) => ({
        ...{ label: site.name, tone, value: format(site[field]) },
        share: peak > 0 ? site[field] / peak : 0,
        drill: { ...drill, siteId: site.siteId },
      })),
    };
  };
  return [
    compare("count", { figure: "total" }),
    compare("openSerious", { figure: "openSerious" }, "red"),
    compare("overdueActions", { figure: "overdue", kind: "actions" }, "amber"),
    compare("avgDaysToClose", { figure: "fixed" }, "blue", formatDays),
  ];
}

/** The sections below the patterns. With no report in range, only what stands open today. */
export function sectionsOf(overview) {
  const section = (id, charts) => ({ id, title: say(`section.${id}`), charts });
  const openSerious = areaChart("openSerious", "openSerious", overview.openSerious, "red");
  const backlog = breakdown("backlog", overview.backlog, (key) => ({
    label: say(`age.${key}`),
    tone: ALARMING[key] ?? "grey",
  }));
  if (overview.total === 0) {
    const charts = [openSerious, backlog].filter(({ rows }) => rows.length > 0);
    return charts.length > 0 ? [section("open", charts)] : [];
  }
  const categories = countRows(overview.byCategory, ({ category }) => ({
    label: say(`domain:category.${category}`),
    drill: { figure: "total", category },
  }));
  return [
    section("trend", [
      { id: "trend", type: "trend", definition: say("definition.trend"), overview },
      chart("byCategory", categories),
    ]),
    { id: "sites", title: say("siteSetup:compare.title"), charts: siteCharts(overview) },
    section("where", [
      openSerious,
      areaChart("byArea", "total", overview.byArea),
      heatMap(overview),
    ]),
    section("what", subjects(overview)),
    section("response", [
      speed(overview),
      outcomes(overview),
      backlog,
      breakdown("controlLevel", overview.byControlLevel, term("controlLevel"), "actions"),
    ]),
    section("rejections", rejections(overview)),
    section("who", [
      participation("reporters", overview.participation, "reporters"),
      participation("answered", overview.participation, "reminders", "reminders"),
    ]),
  ].filter(({ charts }) => charts.length > 0);
}
