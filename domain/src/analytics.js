import { z } from "zod";
import { action } from "./actions.js";
import { addProblem, day, id, instant, pageOf, pageQuery, text, rangeDays } from "./fields.js";
import { CATEGORIES } from "./model.js";
import { reportFilter, reportSummary } from "./reports.js";

export const DEFAULT_RANGE_DAYS = 90;

/** The bands of the backlog, each with the greatest age in calendar days that it holds. */
export const BACKLOG_AGES = { week: 7, month: 30, quarter: 90, older: null };

export const overviewQuery = reportFilter
  .pick({ areaId: true, siteId: true, category: true })
  .extend({
    from: day.optional(),
    to: day.optional().describe("By default today"),
    days: rangeDays.default(DEFAULT_RANGE_DAYS),
  });

export const dayRange = z.object({ from: day, to: day }).superRefine(({ from, to }, context) => {
  if (from > to) addProblem(context, { key: "analytics:from_after_to" }, ["from"]);
});

const recordsQuery = (figures) =>
  overviewQuery.extend({
    ...pageQuery.shape,
    figure: z.enum(figures),
    key: text(1, 600).optional().describe("One bar or row of the figure"),
  });

/** The figures that can be opened, by the kind of record that they count. */
const FIGURES = {
  reports: [
    "total",
    "rejected",
    "accepted",
    "serious",
    "severity",
    "hazardClass",
    "riskLevel",
    "cause",
    "fixed",
    "responded",
    "unanswered",
    "fixWorked",
    "disputed",
    "secondLook",
    "backlog",
    "openSerious",
    "stalled",
    "recurring",
    "topic",
    "reporters",
  ],
  actions: ["overdue", "onTime", "controlLevel"],
  reminders: ["answered"],
};

export const recordQueries = {
  reports: recordsQuery(FIGURES.reports),
  actions: recordsQuery(FIGURES.actions),
  reminders: recordsQuery(FIGURES.reminders),
};

const count = z.number();
const recordPage = (item) => pageOf(item).extend({ total: count });

export const recordPages = {
  reports: recordPage(reportSummary),
  actions: recordPage(action),
  reminders: recordPage(
    z.object({ scheduleId: id, title: z.string(), dueAt: instant, due: count, answered: count }),
  ),
};

const category = z.enum(CATEGORIES);
const amount = z.number().nullable();
const share = z.object({ count, of: count });
const areaCount = z.object({ areaId: id.nullable(), name: z.string(), count });
const keyCount = z.object({ key: z.string(), count });
const spread = z.object({ count, median: amount, p90: amount });

const pattern = areaCount.extend({
  kind: z.enum(["rising", "recurring", "silent", "stalled"]),
  category: category.nullable(),
  usual: z.number().optional().describe("rising, silent: reports that the past rate would give"),
  quietDays: count.optional().describe("silent: days since the last report"),
  summary: z.string().optional().describe("recurring: the problem, as last reported"),
  times: count.optional().describe("recurring: reports of it after a fix"),
  serious: count.optional().describe("stalled: serious reports open for over a week"),
  overdue: count.optional().describe("stalled: overdue actions"),
  records: z
    .record(z.string(), z.string())
    .describe("The query for /analytics/reports that lists the `count` reports behind it"),
});

const period = z.object({
  from: z.string(),
  to: z.string(),
  total: count,
  serious: count,
  rejected: count,
  avgDaysToClose: amount,
  hoursToRespond: spread,
  unanswered: count.default(0).describe("Still new and with no response, so not in hoursToRespond"),
});

export const overview = period.extend({
  today: day,
  previous: period.describe("The same number of days, just before"),
  perWeek: z.array(z.object({ weekStart: z.string(), count })),
  byCategory: z.array(z.object({ category, count })),
  byArea: z.array(areaCount),
  bySite: z
    .array(
      z.object({
        siteId: id,
        name: z.string(),
        count,
        avgDaysToClose: amount,
        openSerious: count,
        overdueActions: count,
      }),
    )
    .default([])
    .describe("Each site that has an area in view"),
  heatMap: z.array(z.object({ areaId: id.nullable(), category, count })),
  bySeverity: z.array(keyCount),
  byHazardClass: z.array(keyCount),
  byRiskLevel: z.array(keyCount),
  byCause: z.array(keyCount),
  topics: z.array(keyCount.extend({ label: z.string() })),
  daysToClose: spread,
  fixesWorked: share,
  disputes: share,
  rejections: z
    .array(
      areaCount.extend({
        secondLooks: z.object({ waiting: count, takenUp: count, upheld: count }),
      }),
    )
    .default([])
    .describe("By area: the rejected reports, and the second looks by their outcome"),
  actionsOnTime: share,
  byControlLevel: z.array(keyCount),
  overdueActions: count,
  openActions: count,
  openSerious: z.array(areaCount),
  backlog: z.array(keyCount),
  participation: z.array(
    z.object({ areaId: id, name: z.string(), reporters: share, reminders: share }),
  ),
  patternsUntil: day,
  patterns: z.array(pattern),
});
