import { SENT_STATUSES } from "@osr/domain/model";
import { NO_AREA } from "@osr/domain/reports";
import { isHistory } from "@osr/domain/status";
import { recordReportChanges, describeFacts } from "../facts/facts.js";
import { addToTotals } from "../db/insert.js";
import { findTemplateVersion } from "../templates/versions.js";
import { inboxKeyOf } from "./order.js";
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

/** A table that counts reports by status. `keyOf` gives the row in which a report counts, if any. */
function totals(table, name, keyOf) {
  const step = (report, amount) =>
    report && !isHistory(report) && { key: keyOf(report), column: report.status, amount };
  function record({ db }, changes) {
    const steps = changes.flatMap(({ before, after }) => [step(before, -1), step(after, 1)]);
    const counted = steps.filter((one) => one?.key);
    return addToTotals(db, table, SENT_STATUSES, counted);
  }
  const describeRow = (row) => SENT_STATUSES.some((status) => row[status]) && JSON.stringify(row);
  return { table, name, record, describeRow };
}

const filingOf = (report) => ({
  orgId: report.orgId,
  areaKey: report.areaId ?? NO_AREA,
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
  totals("reportCounts", "totals by area", filingOf),
  totals(
    "heldCounts",
    "totals by handler",
    (report) => report.handlerId && { ...filingOf(report), handlerId: report.handlerId },
  ),
  totals("authorCounts", "totals by author", ({ authorId }) => authorId && { authorId }),
  {
    table: "reportFacts",
    name: "analytics facts",
    record: recordReportChanges,
    describeRow: describeFacts,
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
