import { z } from "zod";
import { day, flag, id, text } from "./fields.js";
import { CATEGORIES } from "./model.js";
import { reportFilter } from "./reports.js";

export const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  megabytes: 100,
  unpackedMegabytes: 600,
  xlsMegabytes: 10,
  textMegabytes: 200,
  rows: 500_000,
  columns: 500,
  newAreas: 500,
};

/** What a file's columns can stand for. Only `date` is needed. */
export const IMPORT_FIELDS = ["date", "area", "text", "severity", "category", "resolved"];
export const DATE_ORDERS = ["dmy", "mdy"];
export const SEPARATORS = [",", ";"];
export const ENCODINGS = ["utf-8", "windows-1252", "utf-16le"];

export const fileQuery = z.object({
  encoding: z.enum(ENCODINGS).default("utf-8").describe("Of a CSV file"),
  sheet: text(0, 200).optional().describe("Of a workbook; by default the one with most dates"),
});

const columnName = (min) => text(min, 500).describe("A column's name");

export const importQuery = fileQuery.extend({
  ...Object.fromEntries(IMPORT_FIELDS.map((field) => [field, columnName(0).optional()])),
  date: columnName(1),
  dateOrder: z.enum(DATE_ORDERS).optional().describe("Needed when the dates fit both orders"),
  dryRun: flag.default(false).describe("Say what would happen, and store nothing"),
  importId: id.optional().describe("An id of your choice, with which to ask for the progress"),
});

const sheets = {
  sheet: z.string().nullable().describe("The sheet that was read; null for CSV"),
  sheets: z.array(z.string()),
};

export const fileColumns = z.object({
  ...sheets,
  columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
  suggested: z.partialRecord(z.enum(IMPORT_FIELDS), z.string()),
});

export const importResult = z.object({
  ...sheets,
  imported: z.number(),
  skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
  alreadyImported: z.number().describe("Rows that an earlier import brought in"),
  otherCategories: z.number().describe("Reports filed as general, with their own wording kept"),
  otherWordings: z.array(z.string()).default([]).describe("The first few of those wordings"),
  newAreas: z.array(z.string()),
  range: z
    .object({ from: day, to: day })
    .nullable()
    .default(null)
    .describe("The days of the file's first and last report"),
  preview: z.array(
    z.object({
      row: z.number(),
      day,
      area: z.string().nullable(),
      text: z.string().nullable(),
      severity: z.number().nullable(),
      category: z.enum(CATEGORIES),
    }),
  ),
});

export const importProgress = z.object({ rows: z.number(), done: z.number() });

export const exportQuery = reportFilter.pick({ areaId: true, category: true }).extend({
  from: day.optional(),
  to: day.optional(),
  separator: z.enum(SEPARATORS).default(",").describe("Where decimals take a comma, Excel wants ;"),
});
