import { z } from "zod";
import { day, flag, id, instant, person, rangeDays, text } from "./fields.js";
import { CATEGORIES, SEVERITIES } from "./model.js";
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
  keptColumns: 20,
  wordings: 500,
};

/** What a file's columns can stand for. Only `date` is needed. */
export const REPORT_FIELDS = [
  "date",
  "time",
  "area",
  "site",
  "text",
  "severity",
  "category",
  "resolved",
  "key",
];
/** These are read only with `openRows`. */
export const OPEN_WORK_FIELDS = ["status", "action", "owner", "due"];
export const IMPORT_FIELDS = [...REPORT_FIELDS, ...OPEN_WORK_FIELDS];

/** The query field that gives each date column's order. */
export const ORDER_FIELDS = { date: "dateOrder", resolved: "resolvedOrder", due: "dueOrder" };
export const DATE_ORDERS = ["dmy", "mdy"];
export const WORST_LEVELS = ["I", "highest"];
export const ROW_STATES = ["open", "closed"];
/** How long an imported action has if its row gives no due date. */
export const DAYS_TO_ACT = 30;
export const SEPARATORS = [",", ";"];
export const ENCODINGS = ["utf-8", "windows-1252", "utf-16le"];

export const fileQuery = z.object({
  encoding: z.enum(ENCODINGS).default("utf-8").describe("Of a CSV file"),
  sheet: text(0, 200).optional().describe("Of a workbook; by default the one with most dates"),
});

const columnName = (min) => text(min, 500).describe("A column's name");

function parsedJson(written) {
  try {
    return JSON.parse(written);
  } catch {
    return undefined;
  }
}
const asJson = (schema) => z.string().transform(parsedJson).pipe(schema);

/** What a wording in each of these columns can be matched to. */
const WORD_VALUES = {
  severity: z.literal(SEVERITIES).nullable(),
  category: z.enum(CATEGORIES),
  area: text(1, 200).nullable(),
  status: z.enum(ROW_STATES),
  owner: id.nullable(),
};
export const WORD_FIELDS = Object.keys(WORD_VALUES);

const each = (names, schemaOf) => Object.fromEntries(names.map((name) => [name, schemaOf(name)]));

export const reviewQuery = fileQuery.extend({
  ...each(IMPORT_FIELDS, () => columnName(0).optional()),
  date: columnName(1),
  ...each(Object.values(ORDER_FIELDS), () =>
    z.enum(DATE_ORDERS).optional().describe("Needed when the column's dates do not settle it"),
  ),
  worstLevel: z.enum(WORST_LEVELS).optional().describe("Of Roman numerals with no V"),
  words: asJson(
    z.object(each(WORD_FIELDS, (field) => z.record(z.string(), WORD_VALUES[field]).optional())),
  )
    .optional()
    .describe('As JSON, what wordings stand for: {"severity": {"Major": 4}}'),
  openRows: flag.default(false).describe("Bring in the rows that are not closed as open reports"),
  keep: asJson(z.array(columnName(1)).max(IMPORT_LIMITS.keptColumns))
    .optional()
    .describe("As a JSON list, further columns to keep as details"),
});

export const importQuery = reviewQuery.extend({
  dryRun: flag.default(false).describe("Say what would happen, and store nothing"),
  importId: id.optional().describe("An id of your choice, with which to ask for the progress"),
  fileName: text(0, 255).optional().describe("To show in the list of imports"),
});

const sheets = {
  sheet: z.string().nullable().describe("The sheet that was read; null for CSV"),
  sheets: z.array(z.string()),
};

export const fileColumns = z.object({
  ...sheets,
  columns: z.array(z.object({ name: z.string(), samples: z.array(z.string()) })),
  suggested: z.partialRecord(z.enum(IMPORT_FIELDS), z.string()),
  notice: z.string().nullable().describe("Says so if the sheet has no dates"),
});

const dateColumn = z.object({
  field: z.enum(Object.keys(ORDER_FIELDS)),
  column: z.string(),
  order: z.enum(DATE_ORDERS).nullable().describe("Null while it must be asked"),
  question: z.string().nullable(),
  example: z.object({ written: z.string(), dmy: day.nullable(), mdy: day.nullable() }),
});
const dates = z.array(dateColumn).describe("The columns whose dates depend on an order");

const wording = z.object({
  word: z.string(),
  count: z.number(),
  value: z.union([z.string(), z.number()]).nullable(),
  name: z.string().nullable().describe("Of the area or the person"),
  known: z.boolean().describe("False if `value` is only what an unknown wording gets"),
});

export const importReview = z.object({
  dates,
  openEnded: z.boolean().describe("Whether the severities are Roman numerals with no V"),
  words: z.partialRecord(z.enum(WORD_FIELDS), z.array(wording)),
});

const moment = z.object({ day, time: z.string().nullable() });

const previewRow = moment.extend({
  row: z.number(),
  updates: z.number().nullable().describe("The number of the report that this row changes"),
  key: z.string().nullable(),
  area: z.string().nullable(),
  text: z.string().nullable(),
  severity: z.number().nullable(),
  category: z.enum(CATEGORIES),
  status: z.enum(["submitted", "action_planned", "closed"]),
  resolved: moment.nullable(),
  action: z.object({ title: z.string(), owner: z.string(), dueDate: day }).nullable(),
  details: z.array(z.object({ label: z.string(), text: z.string() })),
});

export const importResult = z.object({
  ...sheets,
  importId: id.nullable().describe("Null in a dry run"),
  imported: z.number(),
  updated: z.number().describe("Reports of earlier imports that this file changes"),
  skipped: z.array(z.object({ row: z.number(), reason: z.string() })),
  alreadyImported: z.number().describe("Rows that match a report and change nothing"),
  workedOn: z
    .number()
    .describe("Of those, rows that differ from a report that people have worked on"),
  open: z.number().describe("New or changed reports that are open"),
  actionsWithoutOwner: z.number().describe("Actions that go to the person importing"),
  actionsWithoutDate: z.number().describe(`Actions that are due in ${DAYS_TO_ACT} days`),
  otherCategories: z.number().describe("Reports filed as general, with their own wording kept"),
  otherWordings: z.array(z.string()).describe("The first few of those wordings"),
  newAreas: z.array(z.string()),
  dates,
  range: z
    .object({ from: day, to: day })
    .nullable()
    .describe("The days of the file's first and last report"),
  avgDaysToClose: z.number().nullable().describe("Over the file's rows with a closing date"),
  preview: z.array(previewRow),
});

export const importProgress = z.object({ rows: z.number(), done: z.number() });

export const pastImport = z.object({
  id,
  at: instant,
  by: person.nullable().describe("Null if an earlier release made the import"),
  fileName: z.string().nullable(),
  imported: z.number(),
  updated: z.number(),
  skipped: z.number().nullable(),
  finished: z.boolean(),
});

/** The formats of every export, with their media types. */
export const EXPORT_TYPES = {
  csv: "text/csv",
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
};

export const exportQuery = reportFilter
  .pick({ areaId: true, siteId: true, category: true })
  .extend({
    from: day.optional(),
    to: day.optional(),
    days: rangeDays.optional(),
    separator: z
      .enum(SEPARATORS)
      .default(",")
      .describe("Where decimals take a comma, Excel wants ;"),
  });
