import { SENT_STATUSES } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { isHistory } from "@osr/domain/status";
import { recordReportChanges, describeFacts } from "../facts/facts.js";
import { addToTotals } from "../db/insert.js";
import { findTemplateVersion } from "../templates/versions.js";
import { inboxKeyOf } from "./order.js";
import { describeStems, recordStems } from "./stems.js";
import { learnWords } from "./vocabulary.js";
import { indexedWordsOf } from "./words.js";

/*
 * This file lists all the data that is worked out from reports alone. The store keeps it in step
 * with each write, and the rebuild and `osr check` work it out afresh with the same functions.
 */

async function wordsOf(db, report) {
  const { orgId, templateId, templateVersion } = report;
  const form = await findTemplateVersion(db, orgId, templateId, templateVersion);
  return indexedWordsOf(report, form?.questions ?? []);
}

/**
 * Works out the columns that follow from a report's other columns. If the answers are the same as
 * in `before`, their words are not worked out again.
 */
export const derivedColumns = async (db, report, before) => ({
  inboxKey: inboxKeyOf(report),
  words: report.answers === before?.answers ? before.words : await wordsOf(db, report),
});

/** A table that counts reports by status. `keysOf` gives the rows in which a report counts. */
function totals(table, name, keysOf) {
  const stepsOf = (report, amount) =>
    report && !isHistory(report)
      ? keysOf(report).map((key) => ({ key, column: report.status, amount }))
      : [];
  function record({ db }, changes) {
    const steps = changes.flatMap(({ before, after }) => [
      ...stepsOf(before, -1),
      ...stepsOf(after, 1),
    ]);
    return addToTotals(db, table, SENT_STATUSES, steps);
  }
  const describeRow = (row) => SENT_STATUSES.some((status) => row[status]) && JSON.stringify(row);
  return { table, name, record, describeRow };
}

/**
 * A report counts twice: in a row for its own area and handler, and in one that has this key for
 * both. So the whole organisation's counts add up no more rows than one area's.
 */
export const EVERY = "every";

const filingOf = (report, areaKey = report.areaId ?? NO_AREA) => ({
  orgId: report.orgId,
  areaKey,
  category: report.category,
  severity: report.severity ?? 0,
  managementOnly: report.managementOnly,
  templateId: report.templateId,
});

/**
 * `record({ db, org }, changes)` writes to the table. `describeRow(row)` returns a text by which
 * `osr check` compares rows, or nothing for a row that counts as absent, such as one of zeros.
 * `keepsMore` allows rows that no report accounts for.
 */
export const DERIVED_TABLES = [
  totals("reportCounts", "totals by area", (report) => [filingOf(report), filingOf(report, EVERY)]),
  totals("heldCounts", "totals by handler", (report) =>
    report.handlerId
      ? [
          { handlerId: report.handlerId, ...filingOf(report) },
          { handlerId: EVERY, ...filingOf(report, EVERY) },
        ]
      : [],
  ),
  totals("authorCounts", "totals by author", ({ authorId }) => (authorId ? [{ authorId }] : [])),
  {
    table: "reportFacts",
    name: "analytics facts",
    record: recordReportChanges,
    describeRow: describeFacts,
  },
  {
    table: "reportStems",
    name: "stems of summaries",
    record: recordStems,
    describeRow: describeStems,
  },
  {
    table: "vocabulary",
    name: "search vocabulary",
    record: learnWords,
    describeRow: ({ orgId, word }) => `${orgId} ${word}`,
    keepsMore: true,
  },
];

/** Each change is a report as it was `before` (null if it is new) and as it is `after` (null if removed). */
export async function recordDerived(tx, changes) {
  for (const { record } of DERIVED_TABLES) await record(tx, changes);
}
