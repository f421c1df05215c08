import { DateTime } from "luxon";
import { localDay } from "./history.js";

/*
 * The overview worked out the slow way, from whole rows, sharing no code with the server. Each
 * figure is `[name, kind of record, drill-down query, the records]`.
 */

const DAY = 86_400_000;
const distinct = (values) => [...new Set(values)].filter((value) => value !== null);
const shift = (day, days) => DateTime.fromISO(day, { zone: "utc" }).plus({ days }).toISODate();
const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

function percentile(values, share) {
  if (values.length === 0) return null;
  const sorted = values.toSorted((a, b) => a - b);
  const place = (sorted.length - 1) * share;
  const [low, high] = [sorted[Math.floor(place)], sorted[Math.ceil(place)]];
  return low + (high - low) * (place % 1);
}

function times(reports) {
  const closing = reports
    .filter((report) => report.resolvedAt !== null)
    .map((report) => (report.resolvedAt - report.submittedAt) / DAY);
  const responding = reports
    .filter((report) => !report.imported && report.firstResponseAt !== null)
    .map((report) => (24 * (report.firstResponseAt - report.submittedAt)) / DAY);
  return {
    mean: closing.length ? closing.reduce((a, b) => a + b) / closing.length : null,
    responding: [percentile(responding, 0.5), percentile(responding, 0.9)],
    closing: [percentile(closing, 0.5), percentile(closing, 0.9)],
  };
}

export function recount(world, user, query) {
  const { zone, now } = world;
  const today = localDay(now, zone);
  const to = query.to ?? today;
  const from = query.from ?? shift(to, -89);
  const seesArea = (areaId) =>
    (user.role !== "supervisor" || user.areaIds.includes(areaId)) &&
    (!query.areaId || query.areaId === (areaId ?? "none"));
  const seen = world.reports.filter(
    (report) => seesArea(report.areaId) && (query.category ?? report.category) === report.category,
  );
  const between = (first, last) => seen.filter(({ day }) => day >= first && day <= last);
  const ranged = between(from, to);
  const before = between(shift(from, -daysBetween(from, to) - 1), shift(from, -1));
  const open = seen.filter(({ status }) => !["resolved", "closed", "rejected"].includes(status));
  const actions = world.actions.filter(({ reportId }) => seen.some(({ id }) => id === reportId));
  const done = actions.filter(({ doneOn }) => doneOn !== null && doneOn >= from && doneOn <= to);

  const figures = [];
  const add = (name, drill, records, kind = "reports") =>
    figures.push([name, kind, drill, records]);
  const plain = (figure, list, test, key) =>
    add([figure, key].filter(Boolean).join(" "), { figure, key }, list.filter(test));

  plain("total", ranged, () => true);
  plain("rejected", ranged, (report) => report.status === "rejected");
  plain("serious", ranged, (report) => report.severity >= 4);
  plain("fixed", ranged, (report) => report.resolvedAt !== null);
  plain("responded", ranged, (report) => !report.imported && report.firstResponseAt !== null);
  plain("unanswered", ranged, (report) => report.status === "submitted" && !report.firstResponseAt);
  for (const column of ["severity", "hazardClass", "riskLevel", "cause", "fixWorked"]) {
    for (const value of distinct(ranged.map((report) => report[column]))) {
      plain(column, ranged, (report) => report[column] === value, String(value));
    }
  }
  const everFixed = ranged.filter((each) => !each.imported && (each.resolvedAt || each.round > 1));
  plain("disputed", everFixed, (report) => report.round > 1, "true");
  plain("disputed", everFixed, (report) => report.round === 1, "false");

  const monday = DateTime.fromISO(from, { zone: "utc" }).startOf("week").toISODate();
  const weeks = [];
  for (let start = monday; start <= to; start = shift(start, 7)) {
    const [first, last] = [
      start < from ? from : start,
      shift(start, 6) > to ? to : shift(start, 6),
    ];
    weeks.push(start);
    add(`week ${start}`, { figure: "total", from: first, to: last }, between(first, last));
  }

  const categories = distinct(ranged.map((report) => report.category));
  const ofCategory = (list, category) => list.filter((report) => report.category === category);
  for (const category of categories) {
    add(`category ${category}`, { figure: "total", category }, ofCategory(ranged, category));
  }
  for (const areaId of new Set(seen.map((report) => report.areaId ?? "none"))) {
    const here = (list) => list.filter((report) => (report.areaId ?? "none") === areaId);
    add(`area ${areaId}`, { figure: "total", areaId }, here(ranged));
    for (const category of categories) {
      const cell = ofCategory(here(ranged), category);
      add(`cell ${areaId} ${category}`, { figure: "total", areaId, category }, cell);
    }
    const serious = here(open).filter((report) => report.severity >= 4);
    add(`openSerious ${areaId}`, { figure: "openSerious", areaId }, serious);
  }

  const ages = { week: [-Infinity, 7], month: [8, 30], quarter: [31, 90], older: [91, Infinity] };
  for (const [key, [least, most]] of Object.entries(ages)) {
    const age = (report) => daysBetween(report.day, today);
    plain("backlog", open, (report) => age(report) >= least && age(report) <= most, key);
  }

  const latestOf = (list, who) => [...new Map(list.map((each) => [who(each), each])).values()];
  for (const key of distinct(ranged.map((report) => report.topic))) {
    const asking = ranged.filter((report) => report.topic === key);
    const asker = (report) => (report.confidential ? report.id : (report.authorId ?? report.id));
    add(`topic ${key}`, { figure: "topic", key }, latestOf(asking, asker));
  }

  const staff = {};
  for (const key of distinct(world.staff.flatMap(({ areaIds }) => areaIds)).filter(seesArea)) {
    const members = world.staff.filter(({ areaIds }) => areaIds.includes(key)).map(({ id }) => id);
    const named = ranged.filter(
      (report) => !report.confidential && members.includes(report.authorId),
    );
    const latest = latestOf(named, (report) => report.authorId);
    add(`reporters ${key}`, { figure: "reporters", key }, latest);
    const tallies = world.reminders.filter(
      ({ areaId, dueAt, day }) => areaId === key && dueAt <= now && day >= from && day <= to,
    );
    const due = tallies.flatMap(({ due: people }) => Array(people).fill());
    const answered = tallies.flatMap(({ dueAt, answered: people }) =>
      Array(people).fill({ dueAt }),
    );
    add(`answered ${key}`, { figure: "answered", key }, answered, "reminders");
    staff[key] = [members.length, due.length];
  }

  const unfinished = actions.filter(({ status }) => status === "open");
  const overdue = unfinished.filter(({ dueDate }) => dueDate < today);
  add("overdue", { figure: "overdue" }, overdue, "actions");
  for (const key of ["true", "false"]) {
    const records = done.filter((action) => String(action.doneOn <= action.firstDueDate) === key);
    add(`onTime ${key}`, { figure: "onTime", key }, records, "actions");
  }
  for (const key of distinct(done.map((action) => action.controlLevel))) {
    const records = done.filter((action) => action.controlLevel === key);
    add(`controlLevel ${key}`, { figure: "controlLevel", key }, records, "actions");
  }

  return {
    figures,
    weeks,
    staff,
    openActions: unfinished.length,
    times: times(ranged),
    before: { total: before.length, times: times(before) },
  };
}

/** The counts of an overview under the names that `recount` gives them. */
export function countsIn(overview) {
  const area = ({ areaId }) => areaId ?? "none";
  const rows = (name, list, keyOf = (row) => row.key) =>
    list.map((row) => [`${name} ${keyOf(row)}`, row.count]);
  const split = (name, { count, of }) => [
    [`${name} true`, count],
    [`${name} false`, of - count],
  ];
  return [
    ...["total", "rejected", "serious", "unanswered"].map((name) => [name, overview[name]]),
    ["fixed", overview.daysToClose.count],
    ["responded", overview.hoursToRespond.count],
    ["overdue", overview.overdueActions],
    ...rows("severity", overview.bySeverity),
    ...rows("hazardClass", overview.byHazardClass),
    ...rows("riskLevel", overview.byRiskLevel),
    ...rows("cause", overview.byCause),
    ...rows("controlLevel", overview.byControlLevel),
    ...rows("backlog", overview.backlog),
    ...rows("topic", overview.topics),
    ...rows("week", overview.perWeek, (row) => row.weekStart),
    ...rows("category", overview.byCategory, (row) => row.category),
    ...rows("area", overview.byArea, area),
    ...rows("openSerious", overview.openSerious, area),
    ...rows("cell", overview.heatMap, (row) => `${area(row)} ${row.category}`),
    ...split("fixWorked", overview.fixesWorked),
    ...split("disputed", overview.disputes),
    ...split("onTime", overview.actionsOnTime),
    ...overview.participation.flatMap(({ areaId, reporters, reminders }) => [
      [`reporters ${areaId}`, reporters.count],
      [`answered ${areaId}`, reminders.count],
    ]),
  ];
}
