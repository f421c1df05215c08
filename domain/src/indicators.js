import { z } from "zod";
import { day, id, pageOf, pageQuery } from "./fields.js";
import { eventFacts } from "./incidents.js";

export const ACCIDENT_INDICATORS = ["frequency", "severity", "fatalShare"];
export const WORK_INDICATORS = ["daysToClose", "actionsOnTime", "firstResponse"];
export const INDICATORS = [...ACCIDENT_INDICATORS, ...WORK_INDICATORS];

const eachIndicator = (valueOf) =>
  Object.fromEntries(INDICATORS.map((name) => [name, valueOf(name)]));

export const NO_TARGETS = eachIndicator(() => null);

/**
 * "met", "missed" or null for each indicator. Silence earns nothing: a target for accidents is not
 * met by a period without a single report, nor while a reported injury has yet to be recorded.
 */
export function verdictsOf(figures, targets) {
  const unproven = figures.unrecorded > 0 || figures.reports + figures.accidents === 0;
  return eachIndicator((name) => {
    const [value, target] = [figures[name] ?? null, targets[name]];
    if (value === null || target === null) return null;
    if (name === "actionsOnTime" ? value < target : value > target) return "missed";
    return unproven && ACCIDENT_INDICATORS.includes(name) ? null : "met";
  });
}

const PERCENTAGES = ["fatalShare", "actionsOnTime"];

export const targets = z.object(
  eachIndicator((name) =>
    z
      .number()
      .min(0)
      .max(PERCENTAGES.includes(name) ? 100 : 10_000)
      .nullable(),
  ),
);

/** A target that is left out stays, and null removes one. */
export const targetsChange = targets.partial();

const month = z.string().regex(/^(19[7-9]|20\d)\d-(0[1-9]|1[0-2])$/);
const year = z.coerce.number().int().min(1971).max(2099);

export const monthParams = z.object({ month });

export const headcountInput = z.object({
  workers: z.int().min(1).max(10_000_000).nullable().describe("Null removes the month's headcount"),
  siteId: id.nullish(),
});

export const headcountsByMonth = z.record(month, headcountInput.shape.workers);

export const indicatorQuery = z.object({
  year: year.optional().describe("By default this year"),
  siteId: id.optional(),
});

export const headcounts = pageOf(z.object({ month, workers: z.number() }));

const amount = z.number().nullable();

export const periodFigures = z.object({
  from: z.string(),
  to: z.string(),
  accidents: z.number(),
  fatal: z.number(),
  lostDays: z.number(),
  chargedDays: z.number(),
  workers: amount,
  reports: z.number().describe("Reports of any kind that were sent"),
  unrecorded: z.number().describe("Reports of an injury whose event is not yet recorded"),
  ...eachIndicator(() => amount),
  verdicts: z.object(eachIndicator(() => z.enum(["met", "missed"]).nullable())),
});

const yearOfFigures = periodFigures.extend({
  year: z.number(),
  months: z.array(periodFigures.extend({ month })),
});

export const indicators = yearOfFigures.extend({
  today: day,
  partial: z.boolean().describe("The caller reads only some of the areas, so no headcount applies"),
  targets,
  previous: yearOfFigures,
});

export const accidentQuery = pageQuery.extend({
  from: day,
  to: day,
  siteId: id.optional(),
  figure: z
    .enum(["accidents", "fatal", "days", "unrecorded"])
    .default("accidents")
    .describe("`days` lists the accidents with lost or charged days in the range"),
});

/** A report that the caller may not read still counts, but comes with no id, number or area. */
export const accidentPage = pageOf(
  z.object({
    place: z.number().describe("Its place in the list, from 0"),
    reportId: id.nullable(),
    number: z.number().nullable(),
    areaName: z.string().nullable(),
    on: day.describe("The day of the event, or of the report if none is recorded"),
    event: eventFacts.nullable(),
    daysInRange: z.number(),
  }),
).extend({ total: z.number() });
